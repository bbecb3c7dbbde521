import {
  listCollections,
  planMembership,
  planNewCollection,
  planRemoval,
  planRename
} from '../libs/records/index.js';
import useRecords, { workspace } from './useRecords.js';

export const addCollection = (name) => workspace().edit(planNewCollection(name));

export const renameCollection = (id, name) => workspace().edit(planRename(id, name));

export const removeCollection = (id) => workspace().edit(planRemoval('collections', id));

export const setInCollection = (collectionId, paletteId, isIn) =>
  workspace().edit(planMembership(collectionId, paletteId, isIn));

export const useCollection = (id) => useCollections().find((collection) => collection.id === id);

export default function useCollections() {
  return useRecords(({ collections, palettes }, userId) =>
    listCollections(collections, palettes, userId)
  );
}
