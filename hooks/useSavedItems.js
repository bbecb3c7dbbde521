import { indexSavedItems, planToggleSaved } from '../libs/records/index.js';
import useRecords, { workspace } from './useRecords.js';

export const toggleSaved = (entryId) => workspace().edit(planToggleSaved(entryId));

export const useIsSaved = (entryId) =>
  useRecords(({ savedItems }, userId) => indexSavedItems(savedItems, userId).byEntry.has(entryId));

export default function useSavedItems() {
  return useRecords(({ savedItems }, userId) => indexSavedItems(savedItems, userId).items);
}
