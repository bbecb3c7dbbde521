export { planMembership, planNewCollection, planRename } from './collections.js';
export { isConflictCopy } from './copies.js';
export { planRemoval } from './edits.js';
export { KINDS } from './kinds.js';
export { planAdoption, planRelease, planRetry } from './ownership.js';
export { planDuplicate, planSave } from './palettes.js';
export { countUnreadableRecords, purge, put } from './rows.js';
export { planToggleSaved } from './savedItems.js';
export { createRecordStore } from './store.js';
export {
  countUnsent,
  indexSavedItems,
  isVisible,
  listCollections,
  listPalettes,
  recordsOf
} from './views.js';
