import { createEntry } from '../../libs/search/entries.js';
import { packLibrary, toAssetText } from '../../scripts/library/pack.js';

const defineEntry = (name, hexes, fields) => ({
  ...createEntry(name, hexes.split(' ')),
  ...fields
});

export const SAMPLE_ENTRIES = [
  defineEntry('Ocean', '#005493', { moods: ['calm'], synonyms: ['sea'], quality: 0.1 }),
  defineEntry('Ocean Spray', '#1E6FA8', { moods: ['fresh'], quality: 0.2 }),
  defineEntry('Ocean Voyage', '#1F5F99 #7FB8DC', { moods: ['calm'], theme: 'ocean', quality: 1 }),
  defineEntry('Oceanic', '#105090', { quality: 1 }),
  defineEntry('Harbor Lights', '#0A4A85 #FFD27F #FFFFFF', { synonyms: ['ocean'], quality: 1 }),
  defineEntry('Café Crème', '#C79685', { moods: ['cozy'], industries: ['food'] }),
  defineEntry('Dragon’s Blood', '#B84048', { moods: ['bold'], styles: ['dark'] }),
  defineEntry('Storm Grey', '#717486', { moods: ['calm'], styles: ['dark'] }),
  defineEntry('Gray Wolf', '#939191', { moods: ['calm'], styles: ['muted'] }),
  defineEntry('Façade', '#8A7B5A'),
  defineEntry('Ballet Slipper', '#FACADD'),
  defineEntry('20,000 Leagues', '#191970'),
  defineEntry('Ink', '#010101'),
  defineEntry('Spring Green', '#00FF7F'),
  defineEntry('Arcade', '#220033 #00FF88'),
  defineEntry('Seafoam', '#93E9BE'),
  defineEntry('Wild Berry', '#8B2F5C'),
  defineEntry('Lavender', '#B56EDC', { moods: ['dreamy'], synonyms: ['floral'] }),
  defineEntry('Lavender Rows', '#A97FD1 #5B7F4A', { moods: ['dreamy'] }),
  defineEntry('Wisteria', '#A87DC2', { moods: ['calm'] }),
  defineEntry('Daffodil', '#FFE33D', { moods: ['cheerful'], synonyms: ['floral'] })
];

/** The asset text of a small library whose entries each exercise one search rule. */
export const packSampleLibrary = () => toAssetText(packLibrary(SAMPLE_ENTRIES));
