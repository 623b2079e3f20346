const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The default of 6 MB holds about 2,000 bills. This is a limit, not an allocation.
const DATABASE_SIZE_MB = 1024;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB)
    );
    return modConfig;
  });
};
