const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

/** Configures an Expo project under `dev/` that uses the root's source and packages. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [rootConfig.projectRoot];
  config.resolver.blockList = rootConfig.resolver.blockList;
  return config;
}

module.exports = { createMetroConfig };
