import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAccount from '../../hooks/useAccount.js';
import useCollections, { setInCollection } from '../../hooks/useCollections.js';
import Button from '../Button.js';
import EmptyState from '../EmptyState.js';
import Sheet from '../Sheet.js';
import CollectionPreview from './CollectionPreview.js';
import MembershipRow from './MembershipRow.js';
import NewCollectionDialog from './NewCollectionDialog.js';
import SignInPrompt from './SignInPrompt.js';

/** Chooses the collections that one palette is in. */
export default function AddToCollectionSheet({ paletteId, onClose }) {
  const { t } = useTranslation();
  const { user, offersUpload } = useAccount();
  const collections = useCollections();
  const [isCreating, setCreating] = useState(false);
  // After a first sign-in, the upload offer is answered first.
  const sheet = { visible: !offersUpload, title: t('detail.addToCollection'), onClose };

  if (!user) {
    return (
      <Sheet {...sheet}>
        <SignInPrompt />
      </Sheet>
    );
  }

  return (
    <Sheet {...sheet} flush footer={<Button label={t('common.done')} onPress={onClose} />}>
      {collections.length === 0 && (
        <EmptyState title={t('collections.none.title')} message={t('collections.none.message')} />
      )}
      {collections.map((collection) => (
        <MembershipRow
          key={collection.id}
          collection={collection}
          paletteId={paletteId}
          leading={<CollectionPreview paletteIds={collection.paletteIds} />}
          title={collection.name}
          detail={t('collections.count', { count: collection.paletteIds.length })}
        />
      ))}
      <Button
        variant="plain"
        icon="add"
        label={t('collections.new')}
        onPress={() => setCreating(true)}
      />
      <NewCollectionDialog
        visible={isCreating}
        onCreated={({ id }) => setInCollection(id, paletteId, true)}
        onClose={() => setCreating(false)}
      />
    </Sheet>
  );
}
