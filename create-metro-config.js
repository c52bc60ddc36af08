const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

/** Returns the Metro configuration that the phone app and the preview share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module is evaluated at its first use, so that launch does not wait for Settings and its libraries.
  config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } });

  // uniwind resolves these paths from the working directory, which is the repository root.
  return withUniwindConfig(config, {
    cssEntryFile: './src/global.css',
    dtsFile: './src/types/uniwind.d.ts',
  });
}

module.exports = { createMetroConfig };
