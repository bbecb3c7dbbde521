const NEVER_SHIPPED = /^\/(dev|server|scripts|benchmarks|e2e|__tests__)\//;

/** Returns the paths in a source map's `sources` that must not be in a release bundle. */
export function findUnshippableSources(sources) {
  // With another path format, no pattern would match and the check would always pass.
  if (!sources.includes('/App.js')) {
    throw new Error('The source map does not list /App.js, so its paths cannot be checked.');
  }
  return sources.filter((path) => NEVER_SHIPPED.test(path));
}
