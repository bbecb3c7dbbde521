import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const LOOKS = {
  local: { icon: 'phone-portrait-outline', tone: 'muted' },
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  synced: { icon: 'cloud-done-outline', tone: 'muted' },
  failed: { icon: 'alert-circle', tone: 'danger' }
};

/** Where a record stands with the cloud. `iconOnly` suits a tile, where the title needs the room. */
export default function SyncBadge({ record, iconOnly }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone } = LOOKS[record.syncState];
  const label = t(`sync.states.${record.syncState}`);
  return (
    <View accessible role="img" aria-label={label} style={styles.badge}>
      <Icon name={icon} size={iconOnly ? 18 : 15} tone={tone} />
      {!iconOnly && (
        <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  badge: { flexDirection: 'row', alignItems: 'center', gap: space.xs }
}));
