import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import Screen from '../components/Screen.js';
import SwatchFacts from '../components/swatch/SwatchFacts.js';
import useSlotNames from '../hooks/useSlotNames.js';
import useStartFromColor from '../hooks/useStartFromColor.js';
import { themed } from '../hooks/useTheme.js';
import { inkFor } from '../libs/color/index.js';

export default function SwatchScreen({ route: { params } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hex } = params;
  const [name] = useSlotNames(useMemo(() => [params], [params]));
  const start = useStartFromColor();
  const ink = inkFor(hex);

  return (
    <Screen
      footer={<Button label={t('detail.startFromColor')} onPress={() => start({ hex, name })} />}
    >
      <View style={[styles.swatch, { backgroundColor: hex }]}>
        <AppText role="heading" variant="display" color={ink}>
          {name || hex}
        </AppText>
        {!!name && (
          <AppText variant="strong" color={ink}>
            {hex}
          </AppText>
        )}
      </View>
      <SwatchFacts hex={hex} name={name} />
    </Screen>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  swatch: {
    minHeight: 168,
    justifyContent: 'flex-end',
    gap: space.xxs,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: radius.control
  }
}));
