import { useTranslation } from 'react-i18next';
import { MAX_COLLECTION_NAME_LENGTH } from '../../constants/limits.js';
import { addCollection } from '../../hooks/useCollections.js';
import NameDialog from '../NameDialog.js';

export default function NewCollectionDialog({ onCreated, ...props }) {
  const { t } = useTranslation();
  return (
    <NameDialog
      title={t('collections.new')}
      label={t('collections.name')}
      confirmLabel={t('collections.create')}
      max={MAX_COLLECTION_NAME_LENGTH}
      onSubmit={(name) => addCollection(name).then(onCreated)}
      {...props}
    />
  );
}
