import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import ColorStrip from '../ColorStrip.js';
import Panel from '../Panel.js';
import StillLife, { STILL_LIFE_HEXES } from './StillLife.js';

/** What the Extract tab shows before its first photo. */
export default function Invitation() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Panel flush style={styles.card}>
      <View aria-hidden style={styles.picture}>
        <View style={StyleSheet.absoluteFill}>
          <StillLife />
        </View>
      </View>
      <View style={styles.words}>
        <ColorStrip hexes={STILL_LIFE_HEXES} height={40} rounded style={styles.strip} />
        <AppText role="heading" variant="title">
          {t('extract.invitation.title')}
        </AppText>
        <AppText tone="muted">{t('extract.invitation.message')}</AppText>
      </View>
    </Panel>
  );
}

const useStyles = themed(({ space }) => ({
  card: { flexGrow: 1 },
  picture: { flexGrow: 1, minHeight: 120 },
  words: { gap: space.xs, padding: space.lg },
  strip: { marginBottom: space.sm }
}));
