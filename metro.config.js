const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Reanimated is installed only as a peer of the router's drawer. Gesture Handler loads it
// if it can, which would add a megabyte that nothing here uses.
config.resolver.blockList = [
    ...config.resolver.blockList,
    /node_modules[\\/]react-native-reanimated[\\/]/
];

module.exports = config;
