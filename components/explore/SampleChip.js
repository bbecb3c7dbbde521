import { useDeferredValue, useMemo } from 'react';
import useLibrary from '../../hooks/useLibrary.js';
import useTheme from '../../hooks/useTheme.js';
import Chip from '../Chip.js';
import ColorDots from './ColorDots.js';

const SAMPLE_COLOR_COUNT = 3;

function SampleDots({ kind, word }) {
  const { colors } = useTheme();
  // Null in the first render, so that a sheet of chips opens before their searches run.
  const library = useDeferredValue(useLibrary().library, null);
  const sample = useMemo(() => {
    const query = kind ? { [kind]: [word] } : { text: word };
    return library?.search({ ...query, colorCount: SAMPLE_COLOR_COUNT, limit: 1 }).matches[0];
  }, [kind, library, word]);
  return <ColorDots hexes={sample?.hexes ?? Array(SAMPLE_COLOR_COUNT).fill(colors.sunken)} />;
}

/** A chip for a tag of `kind`, or for a keyword, with the colors of its best-fitting palette. */
export default function SampleChip({ kind, word, ...props }) {
  return <Chip leading={<SampleDots kind={kind} word={word} />} {...props} />;
}
