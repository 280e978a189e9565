import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';

/** Android skips the whole cloud backup above 25 MB, so it holds the records only. */
const CLOUD_BACKUP_DIRECTORIES = ['mmkv', 'backup'];
const DEVICE_TRANSFER_ONLY_DIRECTORIES = ['audio', 'artwork'];

/** The `file` domain is the document directory. Whatever no rule includes is left out. */
function createIncludes(directories: string[], attributes: XML.XMLObject = {}): XML.XMLObject[] {
  return directories.map((directory) => ({
    $: { domain: 'file', path: directory, ...attributes },
  }));
}

const CLOUD_BACKUP_INCLUDES = createIncludes(CLOUD_BACKUP_DIRECTORIES);

const RULES_BY_RESOURCE_PATH: Record<string, XML.XMLObject> = {
  // Android 7 and 8 ignore requireFlags and would put the audio in the cloud backup.
  'xml/backup_rules.xml': { 'full-backup-content': { include: CLOUD_BACKUP_INCLUDES } },
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': {
    'full-backup-content': {
      include: [
        ...CLOUD_BACKUP_INCLUDES,
        ...createIncludes(DEVICE_TRANSFER_ONLY_DIRECTORIES, {
          requireFlags: 'deviceToDeviceTransfer',
        }),
      ],
    },
  },
  // Android 12 and later.
  'xml/data_extraction_rules.xml': {
    'data-extraction-rules': {
      'cloud-backup': { include: CLOUD_BACKUP_INCLUDES },
      'device-transfer': {
        include: [...CLOUD_BACKUP_INCLUDES, ...createIncludes(DEVICE_TRANSFER_ONLY_DIRECTORIES)],
      },
    },
  },
};

const withRuleResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      for (const [resourcePath, xml] of Object.entries(RULES_BY_RESOURCE_PATH)) {
        await XML.writeXMLAsync({ path: path.join(resourceDirectory, resourcePath), xml });
      }
      return modConfig;
    },
  ]);

const withManifestAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

const withBackupRules: ConfigPlugin = (config) =>
  withPlugins(config, [withRuleResources, withManifestAttributes]);

export default withBackupRules;
