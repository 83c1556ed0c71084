const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);

/** Creates the Metro configuration for `projectRoot`: the repository root or dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  config.resolver.assetExts.push('pmtiles', 'pbf');
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
