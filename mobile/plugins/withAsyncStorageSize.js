const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** AsyncStorage's own limit on Android is 6 MB, which one large tour fills. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = mod.modResults.filter(({ key }) => key !== KEY);
    mod.modResults.push({ type: "property", key: KEY, value: String(megabytes) });
    return mod;
  });
};
