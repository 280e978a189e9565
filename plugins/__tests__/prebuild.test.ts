import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ARTWORK_DIRECTORY, AUDIO_DIRECTORY } from '@/data/filePaths';

const PLUGINS = ['plugins/withAudioDocumentTypes.ts', 'plugins/withBackupRules.ts'];
const RECORD_DIRECTORIES = ['mmkv', 'backup'];

let projectRoot: string;

function readInfoPlist(): string {
  return readFileSync(path.join(projectRoot, 'ios/Sample/Info.plist'), 'utf8');
}

function readAndroidFile(relativePath: string): string {
  return readFileSync(path.join(projectRoot, 'android/app/src/main', relativePath), 'utf8');
}

function findElements(xml: string, tagName: string): string[] {
  return xml.match(new RegExp(`<${tagName}.*?</${tagName}>`, 'gs')) ?? [];
}

function findIncludedPaths(xml: string, otherAttributes = ''): string[] {
  const pattern = new RegExp(`<include domain="file" path="(\\w+)"${otherAttributes}/>`, 'g');
  return Array.from(xml.matchAll(pattern), (match) => match[1]);
}

beforeAll(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'fourcount-prebuild-'));
  const expo = {
    name: 'Sample',
    slug: 'sample',
    ios: { bundleIdentifier: 'com.sample' },
    android: { package: 'com.sample' },
    plugins: PLUGINS.map((pluginPath) => path.resolve(pluginPath)),
  };
  writeFileSync(path.join(projectRoot, 'app.json'), JSON.stringify({ expo }));
  writeFileSync(path.join(projectRoot, 'package.json'), '{}');
  symlinkSync(path.resolve('node_modules'), path.join(projectRoot, 'node_modules'), 'junction');
  execFileSync('node', ['node_modules/expo/bin/cli', 'prebuild', projectRoot, '--no-install'], {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('withAudioDocumentTypes', () => {
  it.each([
    'public.mp3',
    'com.apple.m4a-audio',
    'public.aac-audio',
    'com.microsoft.waveform-audio',
  ])('declares the iOS document type %s', (contentType) => {
    expect(readInfoPlist()).toContain(`<string>${contentType}</string>`);
  });

  it('makes iOS pass a copy of an opened file', () => {
    expect(readInfoPlist()).toMatch(/LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/);
  });

  it.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])('accepts the four formats for action %s', (action) => {
    const intentFilter = findElements(readAndroidFile('AndroidManifest.xml'), 'intent-filter').find(
      (element) => element.includes(`"android.intent.action.${action}"`),
    );

    expect(intentFilter).toMatch(/"audio\/mpeg".*"audio\/mp4".*"audio\/aac".*"audio\/x-wav"/s);
  });

  it('flags the intent of a restored activity before the activity handles it', () => {
    expect(readAndroidFile('java/com/sample/MainActivity.kt')).toMatch(
      /savedInstanceState != null.*LAUNCHED_FROM_HISTORY.*super\.onCreate/s,
    );
  });
});

describe('withBackupRules', () => {
  it.each([
    'android:allowBackup="true"',
    'android:fullBackupContent="@xml/backup_rules"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ])('has %s in the manifest', (attribute) => {
    expect(readAndroidFile('AndroidManifest.xml')).toContain(attribute);
  });

  it.each([
    ['cloud-backup', RECORD_DIRECTORIES],
    ['device-transfer', [...RECORD_DIRECTORIES, AUDIO_DIRECTORY, ARTWORK_DIRECTORY]],
  ])('limits %s on Android 12 and later to %j', (tagName, expectedPaths) => {
    const [rules] = findElements(readAndroidFile('res/xml/data_extraction_rules.xml'), tagName);

    expect(findIncludedPaths(rules)).toEqual(expectedPaths);
  });

  it.each(['xml', 'xml-v28'])('always includes the records in %s/backup_rules.xml', (directory) => {
    const rules = readAndroidFile(`res/${directory}/backup_rules.xml`);

    expect(findIncludedPaths(rules)).toEqual(RECORD_DIRECTORIES);
  });

  it.each([
    ['xml', []],
    ['xml-v28', [AUDIO_DIRECTORY, ARTWORK_DIRECTORY]],
  ])('extends %s/backup_rules.xml with %j for a device transfer', (directory, expectedPaths) => {
    const rules = readAndroidFile(`res/${directory}/backup_rules.xml`);

    expect(findIncludedPaths(rules, ' requireFlags="deviceToDeviceTransfer"')).toEqual(
      expectedPaths,
    );
  });
});
