import { parseCssColor } from '../../libs/color/css.js';

test.each([
  ['#0f8', '#00FF88', 1],
  ['#0f83', '#00FF88', 0.2],
  ['#00ff8833', '#00FF88', 0.2],
  [' RebeccaPurple ', '#663399', 1],
  ['rgb(100%, 50%, 0%)', '#FF8000', 1],
  ['RGBA(300, -4, 16, .5)', '#FF0010', 0.5],
  ['rgb(1\n2\t3 / 25%)', '#010203', 0.25],
  ['rgb(1 2 3 / none)', '#010203', 0],
  ['hsl(120deg 100% 25%)', '#008000', 1],
  ['hsl(0.5turn, 100%, 50%)', '#00FFFF', 1],
  ['hwb(0 20% 20%)', '#CC3333', 1],
  ['lab(54.29 80.8 69.89)', '#FF0000', 1],
  ['lch(54.29 106.84 40.86)', '#FF0000', 1],
  ['oklab(0.452 -0.0325 -0.3115)', '#0000FF', 1],
  ['oklch(62.8% 0.2577 29.23)', '#FF0000', 1],
  ['color(srgb 0 0.4 1)', '#0066FF', 1],
  ['color(display-p3 0 1 0)', '#00FF00', 1],
  ['color(xyz 0.9505 1 1.089)', '#FFFFFF', 1]
])('parses %j', (text, hex, alpha) => {
  expect(parseCssColor(text)).toEqual({ hex, alpha });
});

test.each(['', 'bad', '123456', '#12345', 'rgb(1px 2 3)', 'currentColor', 'var(--a)', undefined])(
  'returns null for %j',
  (text) => {
    expect(parseCssColor(text)).toBeNull();
  }
);
