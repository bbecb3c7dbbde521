import { useContext } from 'react';
import { GroundContext, PaintContext } from './contexts.js';

// In scene units; about WCAG's large bold text when a scene fills a phone's width.
const LARGE_TYPE = 38;
// WCAG asks nothing of a logotype, so the brand name counts as large sooner.
const LARGE_LOGOTYPE = 24;

/** A color that reads on the ground: the text color, a `soft` one, or the nearest to a `tint`. */
export default function useInk({ on, soft, tint, isLogotype }, size) {
  const paint = useContext(PaintContext);
  const under = useContext(GroundContext);
  const ground = on ?? under;
  const isLarge = size >= (isLogotype ? LARGE_LOGOTYPE : LARGE_TYPE);
  if (tint) return paint.tintOn(ground, tint, isLarge);
  return soft ? paint.getMutedTextColor(ground) : paint.getTextColor(ground, isLarge);
}
