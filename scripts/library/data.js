import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';

export const dataUrl = (path) => new URL(`data/${path}`, import.meta.url);

// The failsafe schema reads every value as text; otherwise 1E5322 would be a number.
export const readData = (path) =>
  parse(readFileSync(dataUrl(path), 'utf8'), { schema: 'failsafe' });

export const readDataFolder = (folder) =>
  readdirSync(dataUrl(folder))
    .sort()
    .map((file) => readData(`${folder}/${file}`));

/** The data files write a list of words as one line. */
export const spaced = (line) => line?.split(/\s+/).filter(Boolean) ?? [];

/** And a list of phrases as one line with commas. */
export const commaSeparated = (line) => line?.split(',').map((phrase) => phrase.trim()) ?? [];
