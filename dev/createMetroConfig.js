const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

/** Configures an Expo project under `dev/` that uses the root's source and packages. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [rootConfig.projectRoot];
  config.resolver.blockList = rootConfig.resolver.blockList;
  // An export inlines the API address, which Metro's cache key otherwise ignores.
  if (process.env.NODE_ENV === 'production') {
    config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? config.cacheVersion;
  }
  return config;
}

module.exports = { createMetroConfig };
