const { getDefaultConfig } = require('expo/metro-config');

/** Shared with dev/, so that development builds load modules as a release does. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // React Native's own defaults. Expo's import transform adds a getter for every export, which is
  // 0.3 MB of bytecode. Inline requires keep catalogs and screens from delaying the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  return config;
};
