const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)`;

/**
 * Keeps saved tickets out of iCloud, which expo-file-system has no call for. The mark is on all of Documents,
 * since their own folder is deleted on signing out. The cache would not do: iOS empties it when space is short.
 */
module.exports = function withoutIosBackup(config) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "without-backup",
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });
};
