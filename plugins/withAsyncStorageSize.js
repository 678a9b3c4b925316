const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises Android's 6 MB cap on AsyncStorage, which a usual workspace exceeds. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return gradleConfig;
  });
};
