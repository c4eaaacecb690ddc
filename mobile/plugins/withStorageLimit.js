const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises Android's limit on AsyncStorage, whose default of 6 MB fills in about two years.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ megabytes: number }>}
 */
module.exports = function withStorageLimit(config, { megabytes }) {
  return withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    ),
  }));
};
