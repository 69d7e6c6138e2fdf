const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** BACKUP_DIRECTORY of src/library/paths.ts. An `include` rule excludes everything else. */
const INCLUDE_LIBRARY = '<include domain="file" path="library" />';

const RULES = [
  {
    // Android 11 and earlier
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE_LIBRARY}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_LIBRARY}</cloud-backup>
  <device-transfer>${INCLUDE_LIBRARY}</device-transfer>
</data-extraction-rules>`,
  },
];

async function writeRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(outputDirectory, { recursive: true });
  for (const { resourceName, xml } of RULES) {
    await writeFile(path.join(outputDirectory, `${resourceName}.xml`), `${xml}\n`);
  }
  return config;
}

function setManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, resourceName } of RULES)
    application.$[attribute] = `@xml/${resourceName}`;
  return config;
}

/** Limits Android's system backup to the documents, the signatures and the database. */
module.exports = function withBackupRules(config) {
  const configWithFiles = withDangerousMod(config, ['android', writeRuleFiles]);
  return withAndroidManifest(configWithFiles, setManifestAttributes);
};
