import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COLLECTION_NAME_LENGTH } from '../../constants/limits.js';
import { removeCollection, renameCollection } from '../../hooks/useCollections.js';
import { flash } from '../../hooks/useFlash.js';
import useWrite from '../../hooks/useWrite.js';
import ConfirmDialog from '../ConfirmDialog.js';
import IconButton from '../IconButton.js';
import NameDialog from '../NameDialog.js';

/** Puts a collection's name, Rename and Delete in the header, and holds their dialogs. */
export default function CollectionActions({ collection: { id, name } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: name,
      headerRight: () => (
        <>
          <IconButton
            icon="create-outline"
            tone="onHeader"
            label={t('collections.rename')}
            onPress={() => setDialog('rename')}
          />
          <IconButton
            icon="trash-outline"
            tone="onHeader"
            label={t('collections.remove.action')}
            onPress={() => setDialog('remove')}
          />
        </>
      )
    });
  }, [name, navigation, t]);

  async function remove() {
    await removeCollection(id);
    navigation.goBack();
    flash(t('collections.remove.done'));
  }

  return (
    <>
      <NameDialog
        visible={dialog === 'rename'}
        title={t('collections.rename')}
        label={t('collections.name')}
        confirmLabel={t('common.save')}
        initial={name}
        max={MAX_COLLECTION_NAME_LENGTH}
        onSubmit={(next) => renameCollection(id, next)}
        onClose={close}
      />
      <ConfirmDialog
        destructive
        visible={dialog === 'remove'}
        title={t('collections.remove.title', { name })}
        message={t('collections.remove.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => write(remove)}
        onClose={close}
      />
    </>
  );
}
