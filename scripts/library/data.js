import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';

export const getDataUrl = (path) => new URL(`data/${path}`, import.meta.url);

// The failsafe schema reads every value as text; otherwise 1E5322 would be a number.
export const readData = (path) =>
  parse(readFileSync(getDataUrl(path), 'utf8'), { schema: 'failsafe' });

export const readDataDirectory = (directory) =>
  readdirSync(getDataUrl(directory))
    .sort()
    .map((file) => readData(`${directory}/${file}`));

/** The data files write a list of words as one line. */
export const splitWords = (line) => line?.split(/\s+/).filter(Boolean) ?? [];

/** And a list of phrases as one line with commas. */
export const splitPhrases = (line) => line?.split(',').map((phrase) => phrase.trim()) ?? [];
