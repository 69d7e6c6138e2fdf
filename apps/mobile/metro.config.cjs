const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The engine's build gives each of its files this extension.
config.resolver.assetExts.push('bin');

// Metro listens on the local network, and would serve the preview's documents as assets.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.preview[\\/]/].flat();

module.exports = config;
