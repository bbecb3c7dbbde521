import { findUnshippableSources } from '../../scripts/unshippableSources.js';

test.each(['/dev/testLogin.js', '/server/app.js', '/__tests__/support/fakeServices.js'])(
  'reports %s',
  (path) => {
    expect(findUnshippableSources(['/App.js', path])).toEqual([path]);
  }
);

test('accepts paths that only resemble an excluded directory', () => {
  const sources = ['/App.js', '/device/photos.js', '/node_modules/expo/dev/index.js'];
  expect(findUnshippableSources(sources)).toEqual([]);
});

test('throws if the source map uses another path format', () => {
  expect(() => findUnshippableSources(['App.js', 'dev/testLogin.js'])).toThrow('/App.js');
});
