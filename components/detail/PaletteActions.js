import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../constants/limits.js';
import { ROUTES } from '../../constants/routes.js';
import useCopy from '../../hooks/useCopy.js';
import { applyRenameToDraft } from '../../hooks/useDraft.js';
import { flash } from '../../hooks/useFlash.js';
import { duplicatePalette, removePalette, savePalette } from '../../hooks/usePalettes.js';
import useWrite from '../../hooks/useWrite.js';
import { hexesOf } from '../../libs/palette/index.js';
import ConfirmDialog from '../ConfirmDialog.js';
import ListRow from '../ListRow.js';
import NameDialog from '../NameDialog.js';

/** What can be done with a saved palette as a whole. */
export default function PaletteActions({ palette }) {
  const { id, ownerId, title, slots } = palette;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copy = useCopy();
  const write = useWrite();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  async function saveTitle(nextTitle) {
    applyRenameToDraft(palette, await savePalette({ id, title: nextTitle }));
  }

  async function duplicate() {
    const twin = await duplicatePalette(id);
    navigation.replace(ROUTES.detail, { paletteId: twin.id });
    flash(t('detail.duplicated'));
  }

  async function remove() {
    await removePalette(id);
    navigation.goBack();
    flash(t('detail.remove.done'));
  }

  const row = (key, icon, onPress, props) => (
    <ListRow icon={icon} title={t(`detail.${key}`)} trailing={null} onPress={onPress} {...props} />
  );

  return (
    <>
      {row('copyHexes', 'copy-outline', () =>
        copy(hexesOf(slots).join(', '), t('detail.hexValues'))
      )}
      {row('rename', 'create-outline', () => setDialog('rename'))}
      {row('duplicate', 'duplicate-outline', () => write(duplicate))}
      {row('remove.action', 'trash-outline', () => setDialog('remove'), { tone: 'danger' })}
      <NameDialog
        visible={dialog === 'rename'}
        title={t('detail.renameTitle')}
        label={t('editor.save.title')}
        confirmLabel={t('common.save')}
        initial={title}
        max={MAX_TITLE_LENGTH}
        onSubmit={saveTitle}
        onClose={close}
      />
      <ConfirmDialog
        destructive
        visible={dialog === 'remove'}
        title={t('detail.remove.title', { title })}
        message={t(ownerId ? 'detail.remove.accountMessage' : 'detail.remove.guestMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => write(remove)}
        onClose={close}
      />
    </>
  );
}
