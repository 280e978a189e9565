import { checkAutolinking, listLocalModules } from '@scripts/release/autolinking';

const ANDROID_PACKAGES = ['expo-media-library', 'react-native-track-player'];

describe('checkAutolinking', () => {
  it('accepts a linked local module', () => {
    expect(checkAutolinking('ios', ['expo', 'cue-audio'], ['cue-audio'])).toEqual([]);
  });

  it('rejects a local module that is not linked', () => {
    expect(checkAutolinking('ios', ['expo'], ['cue-audio'])).toEqual([
      'Missing autolinked package on ios: cue-audio',
    ]);
  });

  it.each(ANDROID_PACKAGES)('rejects %s on iOS', (packageName) => {
    expect(checkAutolinking('ios', [packageName], [])).toEqual([
      `Unexpected autolinked package on ios: ${packageName}`,
    ]);
  });

  it.each(ANDROID_PACKAGES)('requires %s on Android', (packageName) => {
    const otherNames = ANDROID_PACKAGES.filter((name) => name !== packageName);

    expect(checkAutolinking('android', otherNames, [])).toEqual([
      `Missing autolinked package on android: ${packageName}`,
    ]);
  });
});

describe('listLocalModules', () => {
  it('lists a module only for the platforms that it has source for', () => {
    expect(listLocalModules('ios')).toContain('gapless-player');
    expect(listLocalModules('android')).not.toContain('gapless-player');
  });
});
