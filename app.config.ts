// Lets this file import TypeScript modules.
import 'tsx/cjs';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import type en from './src/i18n/locales/en.json';
import { DARK_PALETTE, LIGHT_PALETTE } from './src/ui/theme/palette';

const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');

const languageCodes = readdirSync(LOCALES_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.basename(fileName, '.json'));

function readUsageDescriptions(languageCode: string): Record<string, string> {
  const json = readFileSync(path.join(LOCALES_DIRECTORY, `${languageCode}.json`), 'utf8');
  const { permissions } = JSON.parse(json) as typeof en;
  return { NSAppleMusicUsageDescription: permissions.musicLibrary };
}

/** Extends app.json with the plugins, and with the values that come from the app's source. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    backgroundColor: LIGHT_PALETTE.background,
    primaryColor: LIGHT_PALETTE.accent,
    locales: Object.fromEntries(
      languageCodes.map((code) => [code, { ios: readUsageDescriptions(code) }]),
    ),
    ios: {
      ...config.ios,
      infoPlist: { ...config.ios?.infoPlist, ...readUsageDescriptions('en') },
    },
    android: {
      ...config.android,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon-foreground.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: LIGHT_PALETTE.accent,
      },
    },
    plugins: [
      ['expo-localization', { supportedLocales: languageCodes, supportsRTL: false }],
      [
        'expo-media-library',
        { photosPermission: false, savePhotosPermission: false, granularPermissions: ['audio'] },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-light.png',
          imageWidth: 144,
          backgroundColor: LIGHT_PALETTE.background,
          dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PALETTE.background },
        },
      ],
      './plugins/withAudioDocumentTypes.ts',
      './plugins/withBackupRules.ts',
      ['./plugins/withNotificationIcon.ts', { image: './assets/notification-icon.png' }],
    ],
  };
}
