import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes.js';
import { themed } from '../../hooks/useTheme.js';
import Button from '../Button.js';
import ListRow from '../ListRow.js';
import Panel from '../Panel.js';
import CollectionPreview from './CollectionPreview.js';
import NewCollectionDialog from './NewCollectionDialog.js';

// More would push the palettes off the first screen.
const SHOWN_AT_FIRST = 4;

export default function CollectionsPanel({ collections }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [isCreating, setCreating] = useState(false);
  const [showsAll, setShowsAll] = useState(false);

  return (
    <Panel flush>
      {collections.length === 0 && (
        <ListRow
          leading={<CollectionPreview paletteIds={[]} />}
          title={t('collections.none.title')}
          detail={t('collections.none.message')}
        />
      )}
      {collections
        .slice(0, showsAll ? undefined : SHOWN_AT_FIRST)
        .map(({ id, name, paletteIds }) => (
          <ListRow
            key={id}
            leading={<CollectionPreview paletteIds={paletteIds} />}
            title={name}
            detail={t('collections.count', { count: paletteIds.length })}
            onPress={() => navigation.navigate(ROUTES.collection, { collectionId: id })}
          />
        ))}
      {collections.length > SHOWN_AT_FIRST && (
        <Button
          compact
          variant="plain"
          label={
            showsAll
              ? t('collections.showFewer')
              : t('collections.showAll', { count: collections.length })
          }
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      <Button
        variant="plain"
        icon="add"
        label={t('collections.new')}
        onPress={() => setCreating(true)}
        style={styles.create}
      />
      <NewCollectionDialog
        visible={isCreating}
        onCreated={() => setShowsAll(true)}
        onClose={() => setCreating(false)}
      />
    </Panel>
  );
}

const useStyles = themed(({ colors }) => ({
  create: { borderRadius: 0, borderTopWidth: 1, borderTopColor: colors.sunken }
}));
