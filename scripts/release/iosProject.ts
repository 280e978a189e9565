import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { requireExactValues, requireValues } from './compareValues';

type InfoPlist = {
  [key: string]: unknown;
  CFBundleDocumentTypes?: { LSItemContentTypes: string[] }[];
  CFBundleLocalizations?: string[];
  UIBackgroundModes?: string[];
};

type PrivacyManifest = {
  NSPrivacyAccessedAPITypes?: {
    NSPrivacyAccessedAPIType: string;
    NSPrivacyAccessedAPITypeReasons: string[];
  }[];
  NSPrivacyCollectedDataTypes?: unknown[];
  NSPrivacyTracking?: boolean;
};

export type IosProject = {
  infoPlist: InfoPlist;
  privacyManifest: PrivacyManifest;
  /** The text of each InfoPlist.strings file. */
  stringsByLanguage: Record<string, string>;
};

const MUSIC_USAGE_KEY = 'NSAppleMusicUsageDescription';
const EXPECTED_CONTENT_TYPES = [
  'public.mp3',
  'com.apple.m4a-audio',
  'public.aac-audio',
  'com.microsoft.waveform-audio',
];
const EXPECTED_API_CATEGORIES = [
  'NSPrivacyAccessedAPICategoryDiskSpace',
  'NSPrivacyAccessedAPICategoryFileTimestamp',
  'NSPrivacyAccessedAPICategorySystemBootTime',
  'NSPrivacyAccessedAPICategoryUserDefaults',
];

/** Returns no entries for a missing file, so that the checks name what is missing. */
function readPlist(filePath: string): Record<string, unknown> {
  if (!existsSync(filePath)) return {};
  return plist.parse(readFileSync(filePath, 'utf8')) as Record<string, unknown>;
}

export function readIosProject(projectRoot: string): IosProject {
  const sourceRoot = IOSConfig.Paths.getSourceRoot(projectRoot);
  const stringsPaths = readdirSync(sourceRoot, { recursive: true, encoding: 'utf8' }).filter(
    (filePath) => path.basename(filePath) === 'InfoPlist.strings',
  );
  return {
    infoPlist: readPlist(path.join(sourceRoot, 'Info.plist')),
    privacyManifest: readPlist(path.join(sourceRoot, 'PrivacyInfo.xcprivacy')),
    stringsByLanguage: Object.fromEntries(
      stringsPaths.map((filePath) => [
        path.basename(path.dirname(filePath), '.lproj'),
        readFileSync(path.join(sourceRoot, filePath), 'utf8'),
      ]),
    ),
  };
}

function formatEntries(dictionary: Record<string, unknown>): string[] {
  return Object.entries(dictionary).map(([key, value]) => `${key} = ${JSON.stringify(value)}`);
}

/** A build phase of expo-dev-client deletes its own usage description from release builds. */
function listUsageDescriptionKeys(infoPlist: InfoPlist): string[] {
  return Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .filter((key) => !String(infoPlist[key]).includes('Expo Dev Launcher'));
}

function checkInfoPlist(infoPlist: InfoPlist): string[] {
  const { CFBundleDocumentTypes = [], UIBackgroundModes = [] } = infoPlist;
  const contentTypes = CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
  const usageKeys = listUsageDescriptionKeys(infoPlist);
  return [
    ...requireExactValues('iOS usage description', usageKeys, [MUSIC_USAGE_KEY]),
    ...requireExactValues('iOS background mode', UIBackgroundModes, ['audio']),
    ...requireValues('iOS document type', contentTypes, EXPECTED_CONTENT_TYPES),
    ...requireValues('Info.plist entry', formatEntries(infoPlist), [
      'ITSAppUsesNonExemptEncryption = false',
    ]),
  ];
}

function checkPrivacyManifest(privacyManifest: PrivacyManifest): string[] {
  const categories = (privacyManifest.NSPrivacyAccessedAPITypes ?? [])
    .filter((api) => api.NSPrivacyAccessedAPITypeReasons.length > 0)
    .map((api) => api.NSPrivacyAccessedAPIType);
  return [
    ...requireExactValues('privacy manifest reason', categories, EXPECTED_API_CATEGORIES),
    ...requireValues('privacy manifest entry', formatEntries(privacyManifest), [
      'NSPrivacyTracking = false',
      'NSPrivacyCollectedDataTypes = []',
    ]),
  ];
}

function checkLocalizations(
  { infoPlist, stringsByLanguage }: IosProject,
  promptByLanguage: Record<string, string>,
): string[] {
  const { CFBundleLocalizations = [] } = infoPlist;
  return [
    ...requireExactValues('iOS localization', CFBundleLocalizations, Object.keys(promptByLanguage)),
    ...Object.entries(promptByLanguage).flatMap(([languageCode, prompt]) => {
      const lines = stringsByLanguage[languageCode]?.split('\n') ?? [];
      // Prebuild does not escape the text, so an ASCII double quote in a prompt also fails here.
      const expectedLine = `${MUSIC_USAGE_KEY} = ${JSON.stringify(prompt)};`;
      return requireValues(`line in ${languageCode}.lproj/InfoPlist.strings`, lines, [
        expectedLine,
      ]);
    }),
  ];
}

/** `promptByLanguage` holds the expected music library prompt of every supported language. */
export function checkIosProject(
  project: IosProject,
  promptByLanguage: Record<string, string>,
): string[] {
  return [
    ...checkInfoPlist(project.infoPlist),
    ...checkPrivacyManifest(project.privacyManifest),
    ...checkLocalizations(project, promptByLanguage),
  ];
}
