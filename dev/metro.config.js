const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// An export inlines the stand-in variables, so each combination needs its own cache entries.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.endsWith('_STAND_IN')),
);

module.exports = config;
