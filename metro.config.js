const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug IDs that tie a bundle to its source map.
const config = getSentryExpoConfig(__dirname);

// A module is evaluated on first use, so start-up skips every screen behind `getComponent`.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
