const { getDefaultConfig } = require('expo/metro-config');

/** Shared with dev/, so that development builds load modules as a release does. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Evaluates each module at its first use, so that no catalog or screen delays the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
