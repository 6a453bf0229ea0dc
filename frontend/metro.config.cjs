const { getDefaultConfig } = require('expo/metro-config');

// The working directory is the Expo project, so dev/ can share this file.
const config = getDefaultConfig(process.cwd());

// The web build serves the QR decoder itself instead of loading it from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
