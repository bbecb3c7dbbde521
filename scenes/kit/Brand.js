import { useContext } from 'react';
import Label, { ALIGN } from './Label.js';
import { LetteringContext } from './contexts.js';

/** The palette's title, as large as it fits in `[x, y, width, height]`, up to `size`. */
export default function Brand(props) {
  const { at, size, face = 'round', align = 'start', valign = 'middle', upper, ...look } = props;
  const [x, y, width, height] = at;
  const { fitTitle } = useContext(LetteringContext);
  const fit = fitTitle(face, Boolean(upper), look.tracking ?? 0, width, height, size);
  return (
    <Label
      {...look}
      isLogotype
      at={[x + width * ALIGN[align], y + (height - fit.height) * ALIGN[valign] + fit.ascent]}
      text={fit.lines.join('\n')}
      size={fit.size}
      leading={fit.leading}
      face={face}
      align={align}
    />
  );
}
