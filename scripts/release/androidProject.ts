import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, type AndroidManifest, XML } from 'expo/config-plugins';
import { requireExactValues, requireValues } from './compareValues';

export type AndroidProject = {
  appManifest: AndroidManifest;
  libraryManifests: AndroidManifest[];
  resourcePaths: string[];
  drawableAliasNames: string[];
};

type DrawableResources = { resources?: { drawable?: { $: { name: string } }[] } };

/** docs/release.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];
const EXPECTED_PLAYBACK_SERVICES = [
  'com.doublesymmetry.trackplayer.service.MusicService',
  '.TimerService',
];
const EXPECTED_AUDIO_ACTIONS = [
  'android.intent.action.VIEW',
  'android.intent.action.SEND',
  'android.intent.action.SEND_MULTIPLE',
];
const EXPECTED_APPLICATION_ATTRIBUTES = [
  'android:allowBackup="true"',
  'android:dataExtractionRules="@xml/data_extraction_rules"',
  'android:fullBackupContent="@xml/backup_rules"',
  'android:localeConfig="@xml/locales_config"',
  // With predictive back, React Native passes no back event to BackHandler on Android 13 to 15.
  'android:enableOnBackInvokedCallback="false"',
];
const EXPECTED_RESOURCE_PATHS = [
  'drawable-xxxhdpi/notification_icon.png',
  'xml/backup_rules.xml',
  'xml/data_extraction_rules.xml',
];
const EXPECTED_DRAWABLE_ALIASES = ['exo_notification_small_icon', 'timer_notification_small_icon'];

/** Expo's readAndroidManifestAsync rejects the empty manifest that some libraries have. */
async function readManifest(manifestPath: string): Promise<AndroidManifest> {
  return (await XML.readXMLAsync({ path: manifestPath })) as AndroidManifest;
}

export async function readAndroidProject(
  projectRoot: string,
  gradleProjectDirectories: string[],
): Promise<AndroidProject> {
  const appManifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectRoot);
  const libraryManifestPaths = gradleProjectDirectories
    .flatMap((directory) => [
      path.join(directory, 'src/main/AndroidManifest.xml'),
      path.join(directory, 'src/release/AndroidManifest.xml'),
    ])
    .filter(existsSync);
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  const drawables: DrawableResources = await XML.readXMLAsync({
    path: path.join(resourceDirectory, 'values/drawables.xml'),
    fallback: '<resources/>',
  });
  return {
    appManifest: await readManifest(appManifestPath),
    libraryManifests: await Promise.all(libraryManifestPaths.map(readManifest)),
    resourcePaths: readdirSync(resourceDirectory, { recursive: true, encoding: 'utf8' }),
    drawableAliasNames: drawables.resources?.drawable?.map(({ $ }) => $.name) ?? [],
  };
}

/** Follows Gradle's manifest merger: every declared permission, less those that the app removes. */
function mergePermissions({ appManifest, libraryManifests }: AndroidProject): string[] {
  const removedNames = (appManifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  return [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ])
    .map(({ $ }) => $['android:name'])
    .filter((name) => !removedNames.includes(name));
}

function listPlaybackServices({ libraryManifests }: AndroidProject): string[] {
  return libraryManifests
    .flatMap(({ manifest }) => manifest.application?.[0]?.service ?? [])
    .filter(({ $ }) => $['android:foregroundServiceType'] === 'mediaPlayback')
    .map(({ $ }) => $['android:name']);
}

function listAudioActions({ appManifest }: AndroidProject): string[] {
  return (AndroidConfig.Manifest.getMainActivityOrThrow(appManifest)['intent-filter'] ?? [])
    .filter(({ data }) => data?.some(({ $ }) => $['android:mimeType'] === 'audio/mpeg'))
    .flatMap(({ action }) => action ?? [])
    .map(({ $ }) => $['android:name']);
}

function listApplicationAttributes({ appManifest }: AndroidProject): string[] {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
  return Object.entries(application.$).map(([name, value]) => `${name}="${value}"`);
}

export function checkAndroidProject(project: AndroidProject): string[] {
  return [
    ...requireExactValues('Android permission', mergePermissions(project), EXPECTED_PERMISSIONS),
    ...requireValues(
      'mediaPlayback service',
      listPlaybackServices(project),
      EXPECTED_PLAYBACK_SERVICES,
    ),
    ...requireValues('audio intent filter', listAudioActions(project), EXPECTED_AUDIO_ACTIONS),
    ...requireValues(
      '<application> attribute',
      listApplicationAttributes(project),
      EXPECTED_APPLICATION_ATTRIBUTES,
    ),
    ...requireValues('Android resource', project.resourcePaths, EXPECTED_RESOURCE_PATHS),
    ...requireValues('drawable alias', project.drawableAliasNames, EXPECTED_DRAWABLE_ALIASES),
  ];
}
