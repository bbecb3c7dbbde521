import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAccount from '../../hooks/useAccount.js';
import useCollections from '../../hooks/useCollections.js';
import useSubjectActions from '../../hooks/useSubjectActions.js';
import useWrite from '../../hooks/useWrite.js';
import AddToCollectionSheet from '../collections/AddToCollectionSheet.js';
import ListRow from '../ListRow.js';

/** Collections hold the user's own palettes, so a library or linked palette is first saved as one. */
export default function AddToCollectionRow({ subject }) {
  const { t } = useTranslation();
  const write = useWrite();
  const { user } = useAccount();
  const { saveAsOwn } = useSubjectActions(subject);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const paletteId = subject.palette?.id;
  const needsCopy = Boolean(user) && !paletteId;
  const names = useCollections()
    .filter(({ paletteIds }) => paletteIds.includes(paletteId))
    .map(({ name }) => name);

  function openSheet() {
    setSheetOpen(true);
    if (needsCopy) write(saveAsOwn);
  }

  return (
    <>
      <ListRow
        icon="folder-open-outline"
        title={t('detail.addToCollection')}
        detail={names.length > 0 && t('detail.inCollections', { names: names.join(', ') })}
        trailing={null}
        onPress={openSheet}
      />
      {isSheetOpen && !needsCopy && (
        <AddToCollectionSheet paletteId={paletteId} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}
