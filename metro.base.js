/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');

/** One Metro set-up for all four entries. It resolves every module alike in each, so nothing is swapped. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // On two cores Metro would use only one.
  config.maxWorkers = Math.max(2, config.maxWorkers);
  config.resolver.assetExts.push('wasm');
  // A module is evaluated when it is first used, so a launch pays only for its first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
