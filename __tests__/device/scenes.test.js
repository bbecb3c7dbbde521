// Asserts on the props that react-native-svg passes to its native iOS and Android views.
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import svgpath from 'svgpath';
import '../../i18n.js';
import { createLettering } from '../../libs/lettering/index.js';
import { createPaint } from '../../libs/roles/index.js';
import Artwork from '../../scenes/Artwork.js';
import { CATEGORIES, SCENES, getScenesByCategory } from '../../scenes/index.js';
import { openTypefaces } from '../support/typefaces.js';

const faces = openTypefaces();
const TWO_COLORS = ['#1D3FBB', '#FFD23F'];
const EIGHT_COLORS = '#001219 #005F73 #0A9396 #94D2BD #E9D8A6 #EE9B00 #CA6702 #AE2012'.split(' ');

const flattenTree = (node) => [node, ...(node.children ?? []).flatMap(flattenTree)];

/** Renders a scene and returns its native views as `{ type, ...props }`. */
function renderViews(sceneId, { hexes = TWO_COLORS, title = 'Harbor', view = 'typical' }) {
  const scene = SCENES.find(({ id }) => id === sceneId);
  const look = { paint: createPaint(hexes), lettering: createLettering(faces, title), view };
  render(<Artwork scene={scene} look={look} size={80} quality="thumbnail" />);
  return flattenTree(screen.toJSON()).map(({ type, props }) => ({ type, ...props }));
}

/** Every fill, stroke and gradient stop, as ARGB integers. */
const collectColors = (views) =>
  views
    .flatMap(({ fill, stroke, gradient = [] }) => [
      fill?.payload,
      stroke?.payload,
      ...gradient.filter((_, index) => index % 2 === 1)
    ])
    .filter((color) => color !== undefined);

const isGray = (argb) => (argb & 0xffffff) === (argb & 0xff) * 0x010101;

test('each of the five categories has four scenes, of which one is free', () => {
  expect(CATEGORIES).toEqual(['interface', 'branding', 'packaging', 'chart', 'poster']);
  for (const category of CATEGORIES) {
    expect(getScenesByCategory(category).map(({ isFree }) => isFree)).toEqual([
      true,
      false,
      false,
      false
    ]);
  }
});

describe.each(SCENES.map(({ id }) => id))('%s', (sceneId) => {
  let views;
  beforeAll(() => {
    views = [TWO_COLORS, EIGHT_COLORS].flatMap((hexes) =>
      renderViews(sceneId, { hexes, title: '港', view: 'achromatopsia' })
    );
  });

  // A browser ignores malformed path data, but Android's PathParser throws.
  test('has well-formed path data', () => {
    const paths = views.filter(({ type }) => type === 'RNSVGPath');
    expect(paths.length).toBeGreaterThan(50);
    expect(paths.map(({ d }) => svgpath(d).err).filter(Boolean)).toEqual([]);
  });

  test('defines every gradient and clip path that it references', () => {
    const definedIds = views.map(({ name }) => name);
    const references = views.flatMap(({ fill, clipPath }) => [fill?.brushRef, clipPath]);
    expect(references.filter((id) => id && !definedIds.includes(id))).toEqual([]);
  });

  test('applies the color-vision view to every color', () => {
    const colors = collectColors(views);
    expect(colors.length).toBeGreaterThan(50);
    expect(colors.filter((color) => !isGray(color))).toEqual([]);
  });

  test('shows the title as the brand name', () => {
    expect(views.map(({ content }) => content)).toContain('港');
  });
});

describe('an Arabic title', () => {
  const renderTitleSpan = () =>
    renderViews('banking', { title: 'مقهى' }).find(({ content }) => content === 'مقهى');

  test('has an inlineSize, so that the system joins its letters', () => {
    expect(renderTitleSpan().inlineSize).toBeGreaterThan(0);
  });

  test("is left-aligned, which is 'end' in Android's right-to-left layout", () => {
    expect(renderTitleSpan().font.textAnchor).toBe(Platform.OS === 'android' ? 'end' : 'start');
  });
});
