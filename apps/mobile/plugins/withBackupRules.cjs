const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

/** DURABLE_DIRECTORY of src/platform/fileSystem.ts. */
const BACKUP_DIRECTORY = 'library';

/** An `include` rule excludes everything else. */
const INCLUDE_LIBRARY = `<include domain="file" path="${BACKUP_DIRECTORY}" />`;

/** The flag is lost with its directory, so it is set each time that the app leaves the screen. */
const IOS_EXCLUSION = `    _ = NotificationCenter.default.addObserver(
      forName: UIApplication.didEnterBackgroundNotification, object: nil, queue: nil
    ) { _ in
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      let urls = try? FileManager.default.contentsOfDirectory(
        at: URL.documentsDirectory, includingPropertiesForKeys: nil)
      for var url in urls ?? [] where url.lastPathComponent != "${BACKUP_DIRECTORY}" {
        try? url.setResourceValues(values)
      }
    }`;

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

function addIosExclusion(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: IOS_EXCLUSION,
    tag: 'backup-rules',
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
    offset: 0,
    comment: '//',
  }).contents;
  return config;
}

/** Limits the system backup to the documents, the signatures and the database. */
module.exports = function withBackupRules(config) {
  const configWithFiles = withDangerousMod(config, ['android', writeRuleFiles]);
  const androidConfig = withAndroidManifest(configWithFiles, setManifestAttributes);
  return withAppDelegate(androidConfig, addIosExclusion);
};
