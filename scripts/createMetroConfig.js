const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of the Expo project in `projectDirectory`. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // Modules load on first use, so a launch evaluates only the signed-in role's screens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
