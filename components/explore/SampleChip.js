import { useMemo } from 'react';
import useLibrary from '../../hooks/useLibrary.js';
import Chip from '../Chip.js';
import ColorDots from './ColorDots.js';

const SAMPLE_COLORS = 3;

/** A chip for a tag of a `kind`, or else for a word, beside the palette that fits it best. */
export default function SampleChip({ kind, word, ...props }) {
  const { library } = useLibrary();
  const sample = useMemo(() => {
    const query = kind ? { [kind]: [word] } : { text: word };
    return library?.find({ ...query, colorCount: SAMPLE_COLORS }).nextPage(1)[0];
  }, [kind, library, word]);
  return <Chip leading={sample && <ColorDots hexes={sample.hexes} />} {...props} />;
}
