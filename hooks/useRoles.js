import { useMemo, useState } from 'react';
import { companionFor, hexesOf } from '../libs/palette/index.js';
import { cycleRole, createPaint } from '../libs/roles/index.js';
import { services } from './services.js';

const AUTOMATIC = {};

/** The palette dealt out to scene roles. The user's choices last as long as its colors do. */
export default function useRoles(slots) {
  const colors = hexesOf(slots).join();
  const [choice, setChoice] = useState(null);
  const chosen = choice?.colors === colors ? choice.roles : AUTOMATIC;

  const paint = useMemo(() => {
    const hexes = colors.split(',');
    return createPaint(hexes.length > 1 ? hexes : [colors, companionFor(colors)], chosen);
  }, [colors, chosen]);

  function cycle(role) {
    services().haptics.tick();
    setChoice({ colors, roles: cycleRole(paint.hexes, chosen, role) });
  }

  return { paint, cycle, reset: () => setChoice(null), isChanged: Object.keys(chosen).length > 0 };
}
