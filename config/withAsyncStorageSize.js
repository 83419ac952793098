const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';
/** Room for the largest offline cache (src/offline/detailCache.ts) beside the queue and lists. */
const SIZE_IN_MB = 128;

/** Raises Android's default limit of 6 MB on all of AsyncStorage. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: String(SIZE_IN_MB) },
    ];
    return gradleConfig;
  });
};
