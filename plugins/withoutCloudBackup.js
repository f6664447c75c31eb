const { AndroidConfig, withAndroidManifest, withAppDelegate } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

// From Android 12, `allowBackup` no longer covers every kind of backup, so the rules say it again.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
${['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => `        <exclude domain="${domain}" path="." />`).join('\n')}
    </cloud-backup>
</data-extraction-rules>
`;

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

// expo-sqlite keeps its files in Documents/SQLite, which iCloud copies unless the folder is marked.
const EXCLUDE_FOLDER = `    if let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var databaseFolder = documents.appendingPathComponent("SQLite", isDirectory: true)
      var backupValues = URLResourceValues()
      backupValues.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
      try? databaseFolder.setResourceValues(backupValues)
    }

`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withoutICloud(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents))
      throw new Error('AppDelegate has no launch method in which to exclude the database from iCloud.');
    if (!contents.includes(EXCLUDE_FOLDER))
      mod.modResults.contents = contents.replace(LAUNCH, (launch) => launch + EXCLUDE_FOLDER);
    return mod;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withoutGoogleBackup(config) {
  const withRules = withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] =
      '@xml/data_extraction_rules';
    return mod;
  });
  return withAndroidFile(withRules, {
    path: 'app/src/main/res/xml/data_extraction_rules.xml',
    text: EXTRACTION_RULES,
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withoutGoogleBackup(withoutICloud(config));
