import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { flash } from '../../hooks/useFlash.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import ConfirmDialog from '../ConfirmDialog.js';
import ImportRow from './ImportRow.js';

/** The stored imports. `emptyState` is rendered when `records` is empty. */
export default function ImportList({ records, emptyState, locked, onOpen, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [recordToRemove, setRecordToRemove] = useState(null);

  function confirmRemoval() {
    setRecordToRemove(null);
    onRemove(recordToRemove.id).then(
      () => flash(t('recolor.imports.removed')),
      () => flash(t('recolor.imports.removeFailed'), { tone: 'error' })
    );
  }

  const heading = (
    <AppText role="heading" variant="heading">
      {t('recolor.imports.title')}
    </AppText>
  );

  return (
    <>
      <FlatList
        data={records}
        renderItem={({ item }) => (
          <ImportRow
            record={item}
            locked={locked}
            onOpen={() => onOpen(item)}
            onRemove={() => setRecordToRemove(item)}
          />
        )}
        ListHeaderComponent={records.length > 0 ? heading : null}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.list}
      />
      <ConfirmDialog
        destructive
        visible={recordToRemove !== null}
        title={t('recolor.imports.removeTitle')}
        message={t('recolor.imports.removeMessage', { name: recordToRemove?.fileName })}
        confirmLabel={t('recolor.imports.remove')}
        onConfirm={confirmRemoval}
        onClose={() => setRecordToRemove(null)}
      />
    </>
  );
}

const useStyles = themed(({ size, space }) => ({
  list: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.lg
  }
}));
