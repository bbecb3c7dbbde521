// Each converter takes a definition and the bounding box of the node that references it, and
// returns an equivalent definition in the units that native code implements correctly.
import { BOX_UNITS, USER_UNITS, makeNode } from '../drawing/node.js';
import { compose, getBoxMatrix } from '../drawing/transform.js';

function convertGradient(gradient, box) {
  const gradientTransform = compose(getBoxMatrix(box), gradient.props.gradientTransform);
  return {
    ...gradient,
    props: { ...gradient.props, gradientUnits: USER_UNITS, gradientTransform }
  };
}

function convertFilter(filter, box) {
  const { x, y, width, height } = filter.props;
  const region = {
    x: (x - box.x) / box.width,
    y: (y - box.y) / box.height,
    width: width / box.width,
    height: height / box.height
  };
  return { ...filter, props: { ...filter.props, ...region, filterUnits: BOX_UNITS } };
}

function convertClipPath(clipPath, box) {
  const matrix = compose(clipPath.deferredTransform, getBoxMatrix(box));
  const children = clipPath.children.map((child) => ({
    ...child,
    props: { ...child.props, transform: compose(matrix, child.props.transform) }
  }));
  return { ...clipPath, props: {}, children };
}

function convertMask(mask, box) {
  const content = makeNode('g', { transform: getBoxMatrix(box) }, mask.children);
  return { ...mask, props: { ...mask.props, maskContentUnits: USER_UNITS }, children: [content] };
}

/** The converter that `definition` requires, or null if native code renders it correctly. */
export function findUnitConverter({ props }) {
  // Android applies no transform to a user-space filter region, and so crops the element away.
  if (props.filterUnits === USER_UNITS) return convertFilter;
  // Native code ignores these two attributes.
  if (props.clipPathUnits === BOX_UNITS) return convertClipPath;
  if (props.maskContentUnits === BOX_UNITS) return convertMask;
  // Native code maps a gradient's coordinates to the bounding box, but not its coordinate system.
  const isDiagonal = props.x1 !== props.x2 && props.y1 !== props.y2;
  const isDistorted = props.gradientUnits === BOX_UNITS && (props.gradientTransform || isDiagonal);
  return isDistorted ? convertGradient : null;
}
