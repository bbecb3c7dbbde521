import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ButtonPair from '../handoff/ButtonPair.js';
import Icon from '../Icon.js';
import ListRow from '../ListRow.js';
import { fileIconFor } from './fileIcon.js';

function KeptStatus({ name }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('exports.keptNamed', { name })} style={styles.status}>
      <Icon name="cloud-done-outline" size={20} tone="success" />
      <AppText variant="strong" tone="success">
        {t('exports.kept')}
      </AppText>
    </View>
  );
}

/** One format of an artwork. Without `onKeep` it can only be shared. */
export default function ArtworkFormat({ format, task, isKept, onShare, onKeep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = format.label;
  return (
    <View style={styles.format}>
      <ListRow
        icon={fileIconFor(format.mimeType)}
        title={name}
        detail={format.detail}
        style={styles.row}
      />
      <ButtonPair>
        {isKept && <KeptStatus name={name} />}
        {onKeep && !isKept && (
          <Button
            compact
            variant="secondary"
            icon="cloud-upload-outline"
            label={t('exports.keep')}
            aria-label={t('exports.keepNamed', { name })}
            busy={task.isRunning('keep', format.id)}
            onPress={onKeep}
          />
        )}
        <Button
          compact
          icon="share-outline"
          label={t('exports.share')}
          aria-label={t('exports.shareNamed', { name })}
          busy={task.isRunning('share', format.id)}
          onPress={onShare}
        />
      </ButtonPair>
    </View>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  format: {
    padding: space.md,
    paddingTop: 0,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control
  },
  row: { paddingHorizontal: 0 },
  status: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm
  }
}));
