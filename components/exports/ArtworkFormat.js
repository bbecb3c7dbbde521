import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import Button from '../Button.js';
import ButtonPair from '../handoff/ButtonPair.js';
import ListRow from '../ListRow.js';
import { fileIconFor } from './fileIcon.js';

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
        {onKeep && (
          <Button
            compact
            variant="secondary"
            icon={isKept ? 'cloud-done-outline' : 'cloud-upload-outline'}
            label={t(isKept ? 'exports.kept' : 'exports.keep')}
            aria-label={t(isKept ? 'exports.keptNamed' : 'exports.keepNamed', { name })}
            disabled={isKept}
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

const useStyles = themed(({ colors, radius, space }) => ({
  format: {
    padding: space.md,
    paddingTop: 0,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control
  },
  row: { paddingHorizontal: 0 }
}));
