import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import ListRow from '../ListRow.js';
import { FORMAT_GROUPS } from './formats.js';

export default function FormatList({ onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return Object.entries(FORMAT_GROUPS).map(([group, formats]) => (
    <View key={group}>
      <AppText role="heading" variant="label" tone="muted" style={styles.heading}>
        {t(`handoff.sheet.groups.${group}`)}
      </AppText>
      {formats.map((format) => (
        <ListRow
          key={format.id}
          icon={format.icon}
          title={t(`handoff.formats.${format.id}.title`)}
          detail={t(`handoff.formats.${format.id}.detail`)}
          trailing={
            format.kind === 'bytes' ? (
              <Icon name="share-outline" size={18} tone="muted" />
            ) : undefined
          }
          onPress={() => onChoose(format)}
          style={styles.row}
        />
      ))}
    </View>
  ));
}

const useStyles = themed(({ space }) => ({
  heading: { paddingTop: space.xs },
  row: { marginHorizontal: -space.lg, paddingVertical: space.sm }
}));
