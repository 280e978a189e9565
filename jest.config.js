const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  'expo',
  '@expo',
  'lucide-react-native',
  'standard-navigation',
  'music-metadata',
  'strtok3',
  'token-types',
  'file-type',
  'uint8array-extras',
  'win-guid',
  'media-typer',
  'content-type',
  '@borewit',
  '@tokenizer',
];

/** Directories whose code imports no React Native module, so their tests skip its slow set-up. */
const NODE_DIRECTORIES = '(src/(domain|data|stores|application|i18n)|scripts|bench|plugins)';

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(bench|dev|modules|scripts)/(.*)$': '<rootDir>/$1/$2',
    '^music-metadata$': '<rootDir>/node_modules/music-metadata/lib/core.js',
    '^lucide-react-native/(icons/.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/$1.js',
    // Metro reads these packages' sources, whose worklets the Babel plugin must transform.
    '^(react-native-draggable-flatlist|@gorhom/[a-z-]+)$': '<rootDir>/node_modules/$1/src',
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$':
      '<rootDir>/node_modules/$1/src/components/$2',
    '^file-type$': '<rootDir>/node_modules/file-type/core.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testRegex: `/${NODE_DIRECTORIES}/.*\\.test\\.ts$`,
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      testRegex: '\\.test\\.tsx?$',
      testPathIgnorePatterns: ['/node_modules/', `<rootDir>/${NODE_DIRECTORIES}/`],
    },
  ],
};
