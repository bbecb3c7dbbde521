import { useMemo } from 'react';
import { create } from 'zustand';
import { companionFor, hexesOf } from '../libs/palette/index.js';
import { cycleRole, createPaint } from '../libs/roles/index.js';
import { services } from './services.js';

const AUTOMATIC = {};

// The roles that the user cycled since launch, keyed by the palette's comma-joined colors.
const useChosenRoles = create(() => ({}));

/** Assigns the colors of `slots` to scene roles. */
export default function useRoles(slots) {
  const colors = hexesOf(slots).join();
  const chosen = useChosenRoles((rolesByColors) => rolesByColors[colors] ?? AUTOMATIC);
  const setChosenRoles = (roles) => useChosenRoles.setState({ [colors]: roles });

  const paint = useMemo(() => {
    const hexes = colors.split(',');
    return createPaint(hexes.length > 1 ? hexes : [colors, companionFor(colors)], chosen);
  }, [colors, chosen]);

  function cycle(role) {
    services().haptics.tick();
    setChosenRoles(cycleRole(paint.hexes, chosen, role));
  }

  return {
    paint,
    cycle,
    reset: () => setChosenRoles(AUTOMATIC),
    isChanged: Object.keys(chosen).length > 0
  };
}
