import { checkBundleSources } from '@scripts/release/bundle';

describe('checkBundleSources', () => {
  it.each([
    '/src/services/createDeviceServices.ts',
    '/node_modules/sample/dev/index.js',
    '/node_modules/react-native-webview/index.js',
  ])('accepts %s', (sourcePath) => {
    expect(checkBundleSources('ios', ['/index.ts', sourcePath])).toEqual([]);
  });

  it.each([
    '/dev/fakeBilling.ts',
    '/e2e/fixtures.ts',
    '/src/domain/__tests__/recordFactories.ts',
    '/src/App.test.tsx',
    '/node_modules/react-native-web/dist/index.js',
  ])('rejects %s', (sourcePath) => {
    expect(checkBundleSources('ios', ['/index.ts', sourcePath])).toEqual([
      `Unexpected source in the ios bundle: ${sourcePath}`,
    ]);
  });

  it('rejects paths that do not start at the repository root', () => {
    expect(checkBundleSources('android', ['/home/fourcount/index.ts'])).toEqual([
      'Missing source in the android bundle: /index.ts',
    ]);
  });
});
