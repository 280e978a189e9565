const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is in the repository root, outside this project root.
config.watchFolders = [path.dirname(__dirname)];
// Test output must not trigger a Fast Refresh.
config.resolver.blockList.push(/[.]artifacts/);

module.exports = config;
