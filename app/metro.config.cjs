const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// A module then loads when it is first used, rather than as the app starts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
