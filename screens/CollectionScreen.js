import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button.js';
import AddPalettesSheet from '../components/collections/AddPalettesSheet.js';
import CollectionActions from '../components/collections/CollectionActions.js';
import OwnPaletteTile from '../components/collections/OwnPaletteTile.js';
import TileList from '../components/collections/TileList.js';
import EmptyState from '../components/EmptyState.js';
import IconButton from '../components/IconButton.js';
import NewPaletteButton from '../components/NewPaletteButton.js';
import Screen from '../components/Screen.js';
import SyncBanner from '../components/SyncBanner.js';
import { setInCollection, useCollection } from '../hooks/useCollections.js';
import { flash } from '../hooks/useFlash.js';
import usePalettes from '../hooks/usePalettes.js';
import useWrite from '../hooks/useWrite.js';

export default function CollectionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const write = useWrite();
  const collection = useCollection(route.params.collectionId);
  const palettes = usePalettes();
  const [isAdding, setAdding] = useState(false);
  const members = useMemo(() => {
    const ids = new Set(collection?.paletteIds);
    return palettes.filter(({ id }) => ids.has(id));
  }, [collection, palettes]);

  if (!collection) {
    const action = { label: t('common.missing.action'), onPress: () => navigation.goBack() };
    return (
      <Screen>
        <EmptyState icon="folder-open-outline" title={t('collections.gone')} action={action} />
      </Screen>
    );
  }

  async function takeOut({ id }) {
    await setInCollection(collection.id, id, false);
    flash(t('collections.takenOut'));
  }

  const renderTile = (palette) => (
    <OwnPaletteTile
      palette={palette}
      action={
        <IconButton
          icon="remove-circle-outline"
          tone="muted"
          label={t('collections.takeOut', { title: palette.title })}
          onPress={() => write(() => takeOut(palette))}
        />
      }
    />
  );

  return (
    <Screen scroll={false}>
      <TileList
        items={members}
        renderTile={renderTile}
        header={
          <>
            <SyncBanner />
            <Button
              variant="secondary"
              icon="albums-outline"
              label={t('collections.addPalettes')}
              onPress={() => setAdding(true)}
            />
          </>
        }
        empty={
          <EmptyState
            icon="folder-open-outline"
            title={t('collections.empty.title')}
            message={t('collections.empty.message')}
          />
        }
      />
      <NewPaletteButton />
      <CollectionActions collection={collection} />
      {isAdding && <AddPalettesSheet collection={collection} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
