const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** Returns the Metro configuration of an Expo project root under dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList = [
    ...config.resolver.blockList,
    /[\\/]server[\\/]node_modules[\\/]/,
    /[\\/](\.data|test-results)[\\/]/,
  ];
  return config;
}

module.exports = { createMetroConfig };
