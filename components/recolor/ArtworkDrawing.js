import { memo, useId } from 'react';
import { PixelRatio, Platform } from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  Ellipse,
  FeBlend,
  FeColorMatrix,
  FeComposite,
  FeDropShadow,
  FeFlood,
  FeGaussianBlur,
  FeMerge,
  FeMergeNode,
  FeOffset,
  Filter,
  G,
  Image,
  LinearGradient,
  Mask,
  Path,
  Pattern,
  RadialGradient,
  Rect,
  Stop,
  TSpan,
  Text,
  TextPath
} from 'react-native-svg';
import { listSubtreeColors, resolveNodeProps } from '../../libs/svg/index.js';

const COMPONENTS = {
  clipPath: ClipPath,
  ellipse: Ellipse,
  feBlend: FeBlend,
  feColorMatrix: FeColorMatrix,
  feComposite: FeComposite,
  feDropShadow: FeDropShadow,
  feFlood: FeFlood,
  feGaussianBlur: FeGaussianBlur,
  feMerge: FeMerge,
  feMergeNode: FeMergeNode,
  feOffset: FeOffset,
  filter: Filter,
  g: G,
  image: Image,
  linearGradient: LinearGradient,
  mask: Mask,
  path: Path,
  pattern: Pattern,
  radialGradient: RadialGradient,
  rect: Rect,
  stop: Stop,
  text: Text,
  textPath: TextPath,
  tspan: TSpan
};

// On native, the parent reads these children's props directly, so they cannot have a wrapper.
const UNWRAPPED_TAGS = new Set(['stop', 'feMergeNode']);

// Native code reads stdDeviation in screen units, not user units. On iOS they are points. Android
// doubles the value to get a RenderScript radius in pixels, whose deviation is 0.4 × the radius.
const BLUR_UNITS_PER_POINT = Platform.select({ ios: 1, android: PixelRatio.get() / (2 * 0.4) });

const scaleNumberList = (list, factor) => list.replace(/\S+/g, (number) => number * factor);

function renderNode({ node, ...options }) {
  const Component = COMPONENTS[node.tag];
  const { maskType, ...props } = resolveNodeProps(node, options.colors, options.idPrefix);
  if (maskType) props.style = { maskType };
  if (props.stdDeviation && BLUR_UNITS_PER_POINT) {
    const factor = node.userScale * options.pointsPerUnit * BLUR_UNITS_PER_POINT;
    props.stdDeviation = scaleNumberList(props.stdDeviation, factor);
  }
  if (node.tag === 'image' && options.onImageLoad) props.onLoad = options.onImageLoad;
  return (
    <Component {...props}>{node.children && renderChildren(node.children, options)}</Component>
  );
}

const arePropsEqual = (previous, next) =>
  previous.node === next.node &&
  previous.pointsPerUnit === next.pointsPerUnit &&
  listSubtreeColors(next.node).every((source) => previous.colors[source] === next.colors[source]);

const DrawingNode = memo(renderNode, arePropsEqual);

function renderChildren(nodes, options) {
  return nodes.map((node, index) => {
    if (typeof node === 'string') return node;
    if (!UNWRAPPED_TAGS.has(node.tag)) return <DrawingNode key={index} node={node} {...options} />;
    const Component = COMPONENTS[node.tag];
    return <Component key={index} {...resolveNodeProps(node, options.colors, options.idPrefix)} />;
  });
}

/**
 * Renders a normalized `drawing` in a parent that is `width` points wide. `colors` maps source
 * colors to their replacements; a change re-renders only the nodes that use a changed color.
 */
export default memo(function ArtworkDrawing({ drawing, colors, width, onImageLoad }) {
  const idPrefix = `artwork${useId().replace(/\W/g, '')}-`;
  const pointsPerUnit = (width / drawing.width) * drawing.viewBoxScale;
  const options = { colors, idPrefix, pointsPerUnit, onImageLoad };
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={drawing.viewBox}
      preserveAspectRatio={drawing.preserveAspectRatio}
    >
      <Defs>{renderChildren(drawing.definitions, options)}</Defs>
      {renderChildren(drawing.nodes, options)}
    </Svg>
  );
});
