const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
// The routes and sources live in the parent directory.
config.watchFolders = [path.dirname(__dirname)];
// The web bundle inlines the server address, so another address needs another cache.
config.cacheVersion = process.env.SKYSILL_API_URL ?? '';

// cssEntryFile is relative to the working directory, which is the repository root.
module.exports = withUniwindConfig(config, { cssEntryFile: './global.css' });
