import {
  CodeGenerator,
  type ConfigPlugin,
  withInfoPlist,
  withMainActivity,
  withPlugins,
} from 'expo/config-plugins';

const IOS_CONTENT_TYPES = [
  'public.mp3',
  'public.mpeg-4-audio',
  'com.apple.m4a-audio',
  'public.aac-audio',
  'com.microsoft.waveform-audio',
];

const ANDROID_MIME_TYPES = [
  'audio/mpeg',
  'audio/mp3',
  'audio/mp4',
  'audio/m4a',
  'audio/x-m4a',
  'audio/mp4a-latm',
  'audio/aac',
  'audio/x-aac',
  'audio/aac-adts',
  'audio/wav',
  'audio/x-wav',
  'audio/vnd.wave',
];

const withDocumentTypes: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.CFBundleDocumentTypes = [
      {
        CFBundleTypeName: 'Audio',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: IOS_CONTENT_TYPES,
      },
    ];
    // iOS then passes a copy, which the import can move without touching the user's file.
    modConfig.modResults.LSSupportsOpeningDocumentsInPlace = false;
    return modConfig;
  });

const withIntentFilters: ConfigPlugin = (config) => {
  const mimeTypes = ANDROID_MIME_TYPES.map((mimeType) => ({ mimeType }));
  const intentFilters = [
    ...(config.android?.intentFilters ?? []),
    { action: 'VIEW', category: 'DEFAULT', data: [{ scheme: 'content' }, ...mimeTypes] },
    { action: 'SEND', category: 'DEFAULT', data: mimeTypes },
    { action: 'SEND_MULTIPLE', category: 'DEFAULT', data: mimeTypes },
  ];
  return { ...config, android: { ...config.android, intentFilters } };
};

/**
 * Android repeats the launch intent, unmarked, when it restores an activity. Only MainActivity can
 * detect that, because it passes no savedInstanceState to its superclass.
 */
const withRestoredIntentFlag: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc:
        '    if (savedInstanceState != null) intent.addFlags(android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY)',
      anchor: /super\.onCreate\(null\)/,
      offset: 0,
      tag: 'restored-intent-flag',
      comment: '    //',
    }).contents;
    return modConfig;
  });

/** Offers the app for MP3, M4A, AAC and WAV files in AirDrop, file managers and share sheets. */
const withAudioDocumentTypes: ConfigPlugin = (config) =>
  withPlugins(config, [withDocumentTypes, withIntentFilters, withRestoredIntentFlag]);

export default withAudioDocumentTypes;
