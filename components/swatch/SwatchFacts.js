import HarmonyGrid from './HarmonyGrid.js';
import ScaleLadder from './ScaleLadder.js';
import ValueRows from './ValueRows.js';

export default function SwatchFacts({ hex, name }) {
  return (
    <>
      <ValueRows hex={hex} />
      <HarmonyGrid hex={hex} name={name} />
      <ScaleLadder hex={hex} />
    </>
  );
}
