const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '../..')];

// uniwind resolves these paths from the working directory, the repository root, and writes one generated
// stylesheet under node_modules for every build. The options must therefore equal those of the root config.
module.exports = withUniwindConfig(config, {
  cssEntryFile: './src/global.css',
  dtsFile: './src/types/uniwind.d.ts',
});
