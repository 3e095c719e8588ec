const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const { version } = require("../package.json");
const { resolveWithStandIns } = require("./plugins/standIns");

const config = getDefaultConfig(__dirname);

config.watchFolders.push(path.resolve(__dirname, "../dev"));
config.resolver.assetExts.push("html");
config.resolver.resolveRequest = resolveWithStandIns(process.env);

// A module is evaluated when first used, so the launch pays for no other screen.
// One that is needed for its side effect has to be imported bare, as in src/device/startUp.ts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Metro writes the app's version and these settings into the code that it caches, and would not notice a change.
config.cacheVersion = JSON.stringify([
  version,
  Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort(),
]);

module.exports = config;
