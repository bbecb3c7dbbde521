// Adds to app.json the one native setting that has no field there.
import plugins from 'expo/config-plugins.js';

/** Android caps AsyncStorage at 6 MB by default, which a few thousand palettes would fill. */
const STORAGE_MEGABYTES = 64;

export default ({ config }) =>
  plugins.withGradleProperties(config, (gradle) => {
    gradle.modResults = plugins.AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MEGABYTES)
    );
    return gradle;
  });
