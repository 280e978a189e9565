/** Each layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'components',
  'ui',
  'hooks',
  'application',
  'stores',
  'data',
  'services',
  'domain',
];
const TEST_FILES = '/__tests__/';
const REACT_PACKAGES = 'node_modules/(@types/)?(react/|react-native|@react-|expo|@expo)';

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-lower-layers-only`,
  from: { path: `^src/${layer}/`, pathNot: TEST_FILES },
  to: {
    path: `^src/(App\\.tsx|(${LAYERS.slice(0, index + 1).join('|')})/)`,
    pathNot: layer === 'screens' ? '^src/navigation/routes\\.ts$' : [],
  },
}));

const rules = [
  ...layerRules,
  {
    name: 'ui-imports-no-app-code',
    from: { path: '^src/ui/', pathNot: TEST_FILES },
    to: { path: '^src/', pathNot: '^src/ui/' },
  },
  {
    name: 'domain-is-pure',
    from: { path: '^src/domain/', pathNot: TEST_FILES },
    to: { path: ['^src/i18n/', 'node_modules/zustand'] },
  },
  {
    name: 'operations-run-outside-react',
    from: { path: '^src/(application|stores|data|domain)/', pathNot: TEST_FILES },
    to: { path: REACT_PACKAGES },
  },
  {
    name: 'stores-do-no-io',
    from: { path: '^src/stores/', pathNot: TEST_FILES },
    to: { path: '^src/(data|services)/' },
  },
  {
    name: 'screens-import-no-other-screen',
    from: { path: '^src/screens/([^/]+)/', pathNot: TEST_FILES },
    to: { path: '^src/screens/', pathNot: '^src/screens/$1/' },
  },
  {
    name: 'only-services-import-native-modules',
    from: { path: '^src/', pathNot: ['^src/services/', TEST_FILES] },
    to: { path: '^modules/' },
  },
  {
    name: 'production-imports-no-dev-code',
    from: { path: '^(index\\.ts|src/|modules/)', pathNot: TEST_FILES },
    to: { path: ['^(dev|bench|scripts|e2e)/', TEST_FILES] },
  },
  {
    name: 'no-runtime-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
