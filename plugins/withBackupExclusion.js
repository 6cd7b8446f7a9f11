const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const swiftFor = (folders) => `    for name in ${JSON.stringify(folders)} {
      var folder = URL.documentsDirectory.appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

// iCloud backs up Documents, and expo-file-system cannot exclude a folder. This marks them
// at each launch, before any JavaScript runs. It throws if the anchor is not found.
const withBackupExclusion = (config, { folders }) =>
    withAppDelegate(config, (mod) => {
        mod.modResults.contents = CodeGenerator.mergeContents({
            src: mod.modResults.contents,
            newSrc: swiftFor(folders),
            tag: "backup-exclusion",
            anchor: /let delegate = ReactNativeDelegate\(\)/,
            offset: 0,
            comment: "//"
        }).contents;
        return mod;
    });

module.exports = withBackupExclusion;
