const NEVER_SHIPPED = /^\/(dev|server|scripts|benchmarks|e2e|__tests__)\//;

/** Those of a source map's paths that have no place on a phone. */
export function unshippableSources(sources) {
  // If Expo came to write its paths another way, nothing would match and the check would pass.
  if (!sources.includes('/App.js')) {
    throw new Error('The source map does not list /App.js, so its paths cannot be checked.');
  }
  return sources.filter((path) => NEVER_SHIPPED.test(path));
}
