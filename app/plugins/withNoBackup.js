// Keeps children's data out of cloud backups and out of transfers to a new phone.
const fs = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

// From Android 12 on, allowBackup="false" does not stop a transfer between devices.
const exclusions = ['root', 'file', 'database', 'sharedpref', 'external']
  .map(domain => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const ANDROID_RULES = `<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

// Photos that wait in the outbox lie in Documents, which iCloud would copy.
const IOS_LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const IOS_EXCLUSION = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }
`;

async function writeAndroidRules(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(folder, { recursive: true });
  await fs.writeFile(path.join(folder, 'no_backup.xml'), ANDROID_RULES);
  return config;
}

function nameAndroidRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/no_backup';
  return config;
}

function excludeIosDocuments(config) {
  const { contents } = config.modResults;
  if (contents.includes(IOS_EXCLUSION)) return config;
  if (!IOS_LAUNCH.test(contents)) throw new Error('AppDelegate has no launch method to extend.');
  config.modResults.contents = contents.replace(IOS_LAUNCH, `$&${IOS_EXCLUSION}`);
  return config;
}

module.exports = config =>
  withPlugins(config, [
    [withDangerousMod, ['android', writeAndroidRules]],
    [withAndroidManifest, nameAndroidRules],
    [withAppDelegate, excludeIosDocuments],
  ]);
