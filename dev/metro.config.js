const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
// The routes and sources live in the parent directory.
config.watchFolders = [path.dirname(__dirname)];

// cssEntryFile is relative to the working directory, which is the repository root.
module.exports = withUniwindConfig(config, { cssEntryFile: './global.css' });
