import { useContext } from 'react';
import { contrastRatio } from '../../libs/color/index.js';
import { GroundContext } from '../kit/contexts.js';
import { Shape, apart } from '../kit/index.js';

const MIN_VISIBLE_RATIO = 1.35;

/** A chart mark in an exact palette color, outlined when `fill` is too close to its ground to see. */
export default function DataShape({ d, fill }) {
  const ground = useContext(GroundContext);
  const needsOutline = contrastRatio(fill, ground) < MIN_VISIBLE_RATIO;
  return (
    <Shape d={d} fill={fill} stroke={needsOutline ? apart(fill, 0.2) : undefined} width={1.4} />
  );
}
