const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('wasm');

// These paths are relative to the working directory, which is the repository root.
module.exports = withUniwindConfig(config, {
  cssEntryFile: './src/ui/global.css',
  dtsFile: './src/uniwind.d.ts',
});
