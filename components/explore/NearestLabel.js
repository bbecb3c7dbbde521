import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import ColorDots from './ColorDots.js';

/** Says which color the tiles below are ranked by, in its normal form. */
export default function NearestLabel({ hex, variant }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <ColorDots hexes={[hex]} />
      <AppText role="heading" variant={variant} style={styles.words}>
        {t('explore.nearest', { hex })}
      </AppText>
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  label: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 }
}));
