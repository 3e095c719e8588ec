const { withAndroidManifest } = require("expo/config-plugins");

/** From Android 11, `canOpenURL` sees only the apps whose schemes the manifest declares. */
module.exports = function withAndroidQueries(config, schemes) {
  return withAndroidManifest(config, (mod) => {
    const [queries] = (mod.modResults.manifest.queries ??= [{}]);
    const intents = (queries.intent ??= []);
    for (const scheme of schemes) {
      if (intents.some(({ data }) => data?.[0].$["android:scheme"] === scheme)) continue;
      intents.push({
        action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
        data: [{ $: { "android:scheme": scheme } }],
      });
    }
    return mod;
  });
};
