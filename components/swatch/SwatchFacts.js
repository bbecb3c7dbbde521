import HarmonyGrid from './HarmonyGrid.js';
import ScaleLadder from './ScaleLadder.js';
import SwatchHeader from './SwatchHeader.js';
import ValueRows from './ValueRows.js';

export default function SwatchFacts({ hex, name }) {
  return (
    <>
      <SwatchHeader hex={hex} name={name} />
      <ValueRows hex={hex} />
      <HarmonyGrid hex={hex} name={name} />
      <ScaleLadder hex={hex} />
    </>
  );
}
