import { deletion, firstVersion } from './edits.js';
import { put } from './rows.js';
import { visibleIn } from './views.js';

/** Two devices can each save one entry, so unsaving removes every record of it. */
export const planToggleSaved = (libraryEntryId) => (tables, author) => {
  const saved = visibleIn(tables.savedItems, author.userId).filter(
    (item) => item.libraryEntryId === libraryEntryId
  );
  if (saved.length > 0) return saved.map((item) => deletion('savedItems', item, author));
  const { createdAt, ...item } = firstVersion({ libraryEntryId }, author);
  return [put('savedItems', { ...item, savedAt: createdAt })];
};
