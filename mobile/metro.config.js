const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const { resolveWithStandIns } = require("./plugins/standIns");

const config = getDefaultConfig(__dirname);

config.watchFolders.push(path.resolve(__dirname, "../dev"));
config.resolver.assetExts.push("html");
config.resolver.resolveRequest = resolveWithStandIns(process.env);

// Metro writes these settings into the code that it caches, and would not notice a change.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort(),
);

module.exports = config;
