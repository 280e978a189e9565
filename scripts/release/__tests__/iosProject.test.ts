import { checkIosProject, type IosProject } from '@scripts/release/iosProject';

const PROMPT_BY_LANGUAGE = { en: 'Songs', de: 'Lieder' };
const CONTENT_TYPES = [
  'public.mp3',
  'public.aac-audio',
  'com.apple.m4a-audio',
  'com.microsoft.waveform-audio',
];

function createApiTypes(reasons: string[]) {
  return ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map((category) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  }));
}

function createProject(overrides: Partial<IosProject> = {}): IosProject {
  return {
    infoPlist: {
      CFBundleDocumentTypes: [{ LSItemContentTypes: CONTENT_TYPES }],
      CFBundleLocalizations: ['en', 'de'],
      ITSAppUsesNonExemptEncryption: false,
      NSAppleMusicUsageDescription: 'Songs',
      UIBackgroundModes: ['audio'],
      ...overrides.infoPlist,
    },
    privacyManifest: {
      NSPrivacyAccessedAPITypes: createApiTypes(['C617.1']),
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      ...overrides.privacyManifest,
    },
    stringsByLanguage: {
      en: 'NSAppleMusicUsageDescription = "Songs";',
      de: 'NSAppleMusicUsageDescription = "Lieder";',
      ...overrides.stringsByLanguage,
    },
  };
}

describe('checkIosProject', () => {
  it('accepts a complete project', () => {
    expect(checkIosProject(createProject(), PROMPT_BY_LANGUAGE)).toEqual([]);
  });

  it('accepts the usage description that expo-dev-client deletes from release builds', () => {
    const infoPlist = { NSLocalNetworkUsageDescription: 'Expo Dev Launcher uses the network.' };

    expect(checkIosProject(createProject({ infoPlist }), PROMPT_BY_LANGUAGE)).toEqual([]);
  });

  it.each<[string, IosProject['infoPlist']]>([
    [
      'Unexpected iOS usage description: NSCameraUsageDescription',
      { NSCameraUsageDescription: 'Camera' },
    ],
    ['Missing iOS background mode: audio', { UIBackgroundModes: undefined }],
    ['Unexpected iOS background mode: fetch', { UIBackgroundModes: ['audio', 'fetch'] }],
    [
      'Missing iOS document type: public.mp3',
      { CFBundleDocumentTypes: [{ LSItemContentTypes: CONTENT_TYPES.slice(1) }] },
    ],
    [
      'Missing Info.plist entry: ITSAppUsesNonExemptEncryption = false',
      { ITSAppUsesNonExemptEncryption: true },
    ],
    ['Missing iOS localization: de', { CFBundleLocalizations: ['en'] }],
  ])('reports "%s"', (expectedMessage, infoPlist) => {
    const project = createProject({ infoPlist });

    expect(checkIosProject(project, PROMPT_BY_LANGUAGE)).toEqual([expectedMessage]);
  });

  it.each<[string, IosProject['privacyManifest']]>([
    ['Missing privacy manifest entry: NSPrivacyTracking = false', { NSPrivacyTracking: true }],
    [
      'Missing privacy manifest entry: NSPrivacyCollectedDataTypes = []',
      { NSPrivacyCollectedDataTypes: [{}] },
    ],
    [
      'Missing privacy manifest reason: NSPrivacyAccessedAPICategoryDiskSpace',
      { NSPrivacyAccessedAPITypes: createApiTypes([]) },
    ],
  ])('reports "%s"', (expectedMessage, privacyManifest) => {
    const project = createProject({ privacyManifest });

    expect(checkIosProject(project, PROMPT_BY_LANGUAGE)).toContain(expectedMessage);
  });

  it('requires the music library usage description', () => {
    const project = createProject();
    delete project.infoPlist.NSAppleMusicUsageDescription;

    expect(checkIosProject(project, PROMPT_BY_LANGUAGE)).toEqual([
      'Missing iOS usage description: NSAppleMusicUsageDescription',
    ]);
  });

  it('requires a prompt in each language', () => {
    const project = createProject();
    delete project.stringsByLanguage.de;

    expect(checkIosProject(project, PROMPT_BY_LANGUAGE)).toEqual([
      'Missing line in de.lproj/InfoPlist.strings: NSAppleMusicUsageDescription = "Lieder";',
    ]);
  });

  it('rejects an unescaped double quote in a prompt', () => {
    const project = createProject({
      stringsByLanguage: { de: 'NSAppleMusicUsageDescription = ""Lieder"";' },
    });

    expect(checkIosProject(project, { ...PROMPT_BY_LANGUAGE, de: '"Lieder"' })).toEqual([
      'Missing line in de.lproj/InfoPlist.strings: NSAppleMusicUsageDescription = "\\"Lieder\\"";',
    ]);
  });
});
