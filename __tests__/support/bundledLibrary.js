import { readFileSync } from 'node:fs';
import { openLibrary } from '../../libs/search/index.js';

// Relative to the repository root, the working directory of both Jest and Playwright.
export const readLibraryAsset = () => readFileSync('assets/library/library.smaltdb');

export const openBundledLibrary = () => openLibrary(JSON.parse(readLibraryAsset().toString()));

export const listEntries = (library) =>
  Array.from({ length: library.size }, (_, index) => library.entryAt(index));
