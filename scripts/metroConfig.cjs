const { getDefaultConfig } = require('expo/metro-config');

/** The bundler's settings, shared by the app and its dev entry point. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  // As an asset, the library stays out of the bundle and off the start-up path.
  config.resolver.assetExts.push('smaltdb');

  // A module runs when it is first used, so a launch pays only for the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true }
  });

  return config;
};
