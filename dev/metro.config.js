const { getDefaultConfig } = require("expo/metro-config");

const phone = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [phone.projectRoot];
config.resolver.blockList = phone.resolver.blockList;

module.exports = config;
