// Markers are drawn as plain groups: on a phone, react-native-svg throws on the
// "auto-start-reverse" of Inkscape's arrows and does not clip or align them.
import { toDegrees } from '../css/lengths.js';
import { MARKER_PROPERTIES } from '../css/properties.js';
import { lengthOf } from './measure.js';
import { USER_UNITS, makeNode } from './node.js';
import { strokeWidthOf } from './paints.js';
import { segmentsOf } from './pathData.js';
import { compose, rotation, scaling, translation } from './transform.js';
import { drawViewport, frameTransform } from './viewport.js';

function heading([[x, y], ...rest]) {
  const next = rest.find((point) => point[0] !== x || point[1] !== y);
  return next && Math.atan2(next[1] - y, next[0] - x);
}

function verticesOf(data) {
  const vertices = [];
  let first;
  for (const { command, points } of segmentsOf(data)) {
    const vertex = { point: points[points.length - 1] };
    if (command === 'M') first = vertex;
    else {
      const backwards = heading([...points].reverse());
      vertices[vertices.length - 1].leaving = heading(points);
      if (backwards !== undefined) vertex.arriving = backwards + Math.PI;
    }
    if (command === 'Z') vertex.leaving = first.leaving;
    vertices.push(vertex);
  }
  return vertices;
}

function angleAt({ arriving, leaving = arriving ?? 0 }, orient, isStart) {
  if (!orient?.startsWith('auto')) return ((toDegrees(orient) ?? 0) * Math.PI) / 180;
  const from = arriving ?? leaving;
  const turn = Math.atan2(Math.sin(leaving - from), Math.cos(leaving - from));
  return from + turn / 2 + (isStart && orient === 'auto-start-reverse' ? Math.PI : 0);
}

export const hasMarkers = ({ inherited }) =>
  MARKER_PROPERTIES.some((property) => inherited[property]?.address);

function drawMarker(reader, shape, element, vertex, isStart, into) {
  const item = reader.copyOf(element, shape, reader.styleAt(element.parent));
  if (!item) return;
  const { attributes } = element;
  const size = (name) => lengthOf(item, name) ?? 3;
  const frame = { x: 0, y: 0, width: size('markerWidth'), height: size('markerHeight') };
  if (frame.width <= 0 || frame.height <= 0) return;
  const [scaleX, , , scaleY, x, y] = frameTransform(attributes, frame);
  const transform = compose(
    translation(...vertex.point),
    rotation(angleAt(vertex, attributes.orient, isStart)),
    scaling(attributes.markerUnits === USER_UNITS ? 1 : strokeWidthOf(shape)),
    translation(
      -x - scaleX * (lengthOf(item, 'refX') ?? 0),
      -y - scaleY * (lengthOf(item, 'refY') ?? 0)
    )
  );
  drawViewport(reader, item, frame, reader.add(into, makeNode('g', { transform }, [])).children);
}

export function drawMarkers(reader, shape, data, into) {
  const [start, middle, end] = MARKER_PROPERTIES.map((property) =>
    reader.find(shape.style.inherited[property]?.address)
  );
  verticesOf(data).forEach((vertex, index, { length }) => {
    const isLast = index === length - 1;
    const marker = index === 0 ? start : isLast ? end : middle;
    if (marker?.name === 'marker') drawMarker(reader, shape, marker, vertex, index === 0, into);
  });
}
