import { type AndroidManifest, XML } from 'expo/config-plugins';
import { type AndroidProject, checkAndroidProject } from '@scripts/release/androidProject';

const AUDIO_ACTIONS = ['VIEW', 'SEND', 'SEND_MULTIPLE'];

function createPermissionXml(name: string, attributes = ''): string {
  return `<uses-permission android:name="android.permission.${name}" ${attributes}/>`;
}

function createIntentFilterXml(action: string): string {
  return `<intent-filter>
    <action android:name="android.intent.action.${action}"/>
    <data android:mimeType="audio/mpeg"/>
  </intent-filter>`;
}

const APP_XML = `
  ${createPermissionXml('INTERNET')}
  ${createPermissionXml('READ_EXTERNAL_STORAGE')}
  ${createPermissionXml('READ_MEDIA_AUDIO')}
  ${createPermissionXml('VIBRATE')}
  <application
    android:name=".MainApplication"
    android:allowBackup="true"
    android:dataExtractionRules="@xml/data_extraction_rules"
    android:enableOnBackInvokedCallback="false"
    android:fullBackupContent="@xml/backup_rules"
    android:localeConfig="@xml/locales_config">
    <activity android:name=".MainActivity">
      ${AUDIO_ACTIONS.map(createIntentFilterXml).join('')}
    </activity>
  </application>`;

const LIBRARY_XML = `
  ${createPermissionXml('ACCESS_NETWORK_STATE')}
  ${createPermissionXml('FOREGROUND_SERVICE')}
  ${createPermissionXml('FOREGROUND_SERVICE_MEDIA_PLAYBACK')}
  ${createPermissionXml('WAKE_LOCK')}
  <application>
    <service android:name=".TimerService" android:foregroundServiceType="mediaPlayback"/>
    <service
      android:name="com.doublesymmetry.trackplayer.service.MusicService"
      android:foregroundServiceType="mediaPlayback"/>
  </application>`;

async function parseManifest(xml: string): Promise<AndroidManifest> {
  return (await XML.parseXMLAsync(`<manifest>${xml}</manifest>`)) as AndroidManifest;
}

async function createProject({
  appXml = APP_XML,
  libraryXml = LIBRARY_XML,
} = {}): Promise<AndroidProject> {
  return {
    appManifest: await parseManifest(appXml),
    libraryManifests: [await parseManifest(libraryXml)],
    resourcePaths: [
      'xml/backup_rules.xml',
      'xml/data_extraction_rules.xml',
      'drawable-xxxhdpi/notification_icon.png',
    ],
    drawableAliasNames: ['exo_notification_small_icon', 'timer_notification_small_icon'],
  };
}

describe('checkAndroidProject', () => {
  it('accepts a complete project', async () => {
    expect(checkAndroidProject(await createProject())).toEqual([]);
  });

  it.each([
    ['the app', { appXml: APP_XML + createPermissionXml('CAMERA') }],
    ['a library', { libraryXml: LIBRARY_XML + createPermissionXml('CAMERA') }],
  ])('rejects an unexpected permission of %s', async (_source, overrides) => {
    expect(checkAndroidProject(await createProject(overrides))).toEqual([
      'Unexpected Android permission: android.permission.CAMERA',
    ]);
  });

  it('accepts a library permission that the app removes', async () => {
    const project = await createProject({
      appXml: APP_XML + createPermissionXml('CAMERA', 'tools:node="remove"'),
      libraryXml: LIBRARY_XML + createPermissionXml('CAMERA'),
    });

    expect(checkAndroidProject(project)).toEqual([]);
  });

  it('rejects the removal of an expected permission', async () => {
    const appXml = APP_XML + createPermissionXml('WAKE_LOCK', 'tools:node="remove"');

    expect(checkAndroidProject(await createProject({ appXml }))).toEqual([
      'Missing Android permission: android.permission.WAKE_LOCK',
    ]);
  });

  it('rejects a foreground service of another type', async () => {
    const libraryXml = LIBRARY_XML.replace('"mediaPlayback"', '"dataSync"');

    expect(checkAndroidProject(await createProject({ libraryXml }))).toEqual([
      'Missing mediaPlayback service: .TimerService',
    ]);
  });

  it.each(AUDIO_ACTIONS)('rejects a %s intent filter that accepts no audio', async (action) => {
    const filterXml = createIntentFilterXml(action);
    const appXml = APP_XML.replace(filterXml, filterXml.replace('audio/mpeg', 'text/plain'));

    expect(checkAndroidProject(await createProject({ appXml }))).toEqual([
      `Missing audio intent filter: android.intent.action.${action}`,
    ]);
  });

  it.each([
    'android:fullBackupContent="@xml/backup_rules"',
    'android:enableOnBackInvokedCallback="false"',
  ])('requires %s', async (attribute) => {
    const appXml = APP_XML.replace(attribute, '');

    expect(checkAndroidProject(await createProject({ appXml }))).toEqual([
      `Missing <application> attribute: ${attribute}`,
    ]);
  });

  it.each(['xml/backup_rules.xml', 'drawable-xxxhdpi/notification_icon.png'])(
    'requires the resource %s',
    async (resourcePath) => {
      const project = { ...(await createProject()), resourcePaths: [] };

      expect(checkAndroidProject(project)).toContain(`Missing Android resource: ${resourcePath}`);
    },
  );

  it('requires the icon override of each notification', async () => {
    const project = { ...(await createProject()), drawableAliasNames: [] };

    expect(checkAndroidProject(project)).toEqual([
      'Missing drawable alias: exo_notification_small_icon',
      'Missing drawable alias: timer_notification_small_icon',
    ]);
  });
});
