import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { splitFileName } from '../../hooks/useExportTask.js';
import useTheme, { themed } from '../../hooks/useTheme.js';
import IconButton from '../IconButton.js';
import ListRow from '../ListRow.js';
import Panel from '../Panel.js';
import { fileIconFor } from './fileIcon.js';
import { sizeText } from './sizeText.js';

export default function KeptExportRow({ kept, isSharing, onShare, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const name = kept.fileName;
  const { stem, extension } = splitFileName(name);
  return (
    <Panel flush>
      <ListRow
        icon={fileIconFor(kept.mimeType)}
        title={stem.replace(/-/g, ' ')}
        detail={t('exports.list.detail', {
          type: extension.toUpperCase(),
          size: sizeText(t, kept.size),
          date: new Date(kept.createdAt)
        })}
        style={styles.row}
        trailing={
          <View style={styles.actions}>
            {isSharing ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.accent}
                style={styles.busy}
              />
            ) : (
              <IconButton
                icon="share-outline"
                tone="accent"
                label={t('exports.shareNamed', { name })}
                onPress={onShare}
              />
            )}
            <IconButton
              icon="trash-outline"
              tone="muted"
              label={t('exports.list.removeNamed', { name })}
              onPress={onRemove}
            />
          </View>
        }
      />
    </Panel>
  );
}

const useStyles = themed(({ size, space }) => ({
  row: { paddingRight: space.xs },
  actions: { flexDirection: 'row', marginLeft: -space.sm },
  busy: { width: size.touch }
}));
