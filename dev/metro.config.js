const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
// Otherwise each file that Playwright writes triggers a refresh of the page under test.
config.resolver.blockList.push(/[\\/](screenshots|test-results)[\\/]/);

module.exports = config;
