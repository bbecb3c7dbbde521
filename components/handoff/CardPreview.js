import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import ClientCard from './ClientCard.js';

export default function CardPreview({ title, slots, plan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      tabIndex={0}
      role="img"
      aria-label={t('handoff.card.label', { title })}
      style={styles.frame}
    >
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ aspectRatio: plan.pixels.width / plan.pixels.height }}
      >
        {width > 0 && <ClientCard title={title} slots={slots} plan={plan} width={width} />}
      </View>
    </View>
  );
}

const useStyles = themed(({ colors, radius }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control
  }
}));
