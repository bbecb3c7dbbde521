import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { flash } from '../../hooks/useFlash.js';
import useKeptExports from '../../hooks/useKeptExports.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import ConfirmDialog from '../ConfirmDialog.js';
import EmptyState from '../EmptyState.js';
import Loading from '../Loading.js';
import Screen from '../Screen.js';
import FailureNotice, { reasonFor } from './FailureNotice.js';
import KeptExportRow from './KeptExportRow.js';
import { sizeText } from './sizeText.js';

function NothingToList({ error, isLoading, retry }) {
  const { t } = useTranslation();
  if (isLoading) return <Loading />;
  return error ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('exports.failed.list')}
      message={reasonFor(t, error)}
      action={retry}
    />
  ) : (
    <EmptyState
      icon="images-outline"
      title={t('exports.list.emptyTitle')}
      message={t('exports.list.emptyMessage')}
    />
  );
}

export default function KeptExportList() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { list, error, isLoading, task, reload, share, remove } = useKeptExports();
  const [doomed, setDoomed] = useState(null);
  const retry = { label: t('common.retry'), onPress: reload };
  const footer = task.failure && <FailureNotice failure={task.failure} />;

  async function confirmRemoval() {
    if (await remove(doomed)) flash(t('exports.list.removed'));
    setDoomed(null);
  }

  if (!list?.exports.length) {
    return (
      <Screen footer={footer}>
        <NothingToList error={error} isLoading={isLoading} retry={retry} />
      </Screen>
    );
  }

  return (
    <Screen scroll={false} footer={footer}>
      <FlatList
        data={list.exports}
        refreshing={isLoading}
        onRefresh={reload}
        contentContainerStyle={styles.column}
        ListHeaderComponent={
          error ? (
            <FailureNotice failure={{ action: 'list', error }} action={retry} />
          ) : (
            <AppText variant="label" tone="muted">
              {t('exports.list.usage', {
                used: sizeText(t, list.usedBytes),
                total: sizeText(t, list.maxTotalBytes)
              })}
            </AppText>
          )
        }
        renderItem={({ item }) => (
          <KeptExportRow
            kept={item}
            isSharing={task.isRunning('share', item.id)}
            onShare={() => share(item)}
            onRemove={() => setDoomed(item)}
          />
        )}
      />
      <ConfirmDialog
        destructive
        visible={!!doomed}
        title={t('exports.list.removeTitle')}
        message={t('exports.list.removeMessage', { name: doomed?.fileName })}
        confirmLabel={t('common.delete')}
        busy={task.isRunning('remove', doomed?.id)}
        onConfirm={confirmRemoval}
        onClose={() => setDoomed(null)}
      />
    </Screen>
  );
}

const useStyles = themed(({ size, space }) => ({
  column: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.lg
  }
}));
