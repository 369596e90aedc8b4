// For each directory of src/, the other directories that it may import.
const FOUNDATION = ['domain', 'services', 'i18n'];
const STATE = [...FOUNDATION, 'data', 'application', 'stores'];
const ALLOWED_IMPORTS = {
  domain: [],
  ui: [],
  i18n: ['domain'],
  services: ['domain'],
  data: ['domain', 'services'],
  application: [...FOUNDATION, 'data'],
  stores: STATE,
  hooks: STATE,
  components: [...STATE, 'hooks', 'ui'],
  screens: [...STATE, 'hooks', 'ui', 'components'],
  navigation: [...STATE, 'hooks', 'ui', 'components', 'screens'],
  widgets: ['services/(widgets|restAlerts)', 'ui/tokens'],
  platform: [...FOUNDATION, 'ui/tokens', 'widgets'],
};

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  name: `imports-of-${layer}`,
  severity: 'error',
  from: { path: `^src/${layer}/` },
  to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})[/.]` },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'screens-are-independent',
      severity: 'error',
      from: { path: '^src/screens/([^/]+)/' },
      to: { path: '^src/screens/', pathNot: '^src/screens/$1/' },
    },
    {
      name: 'platform-is-passed-in',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/platform/' },
      to: { path: '^(src/platform|modules)/' },
    },
    {
      name: 'domain-is-pure',
      severity: 'error',
      from: { path: '^src/domain/' },
      to: { path: '^node_modules/', pathNot: '^node_modules/date-fns/' },
    },
    {
      name: 'no-preview-or-test-code',
      severity: 'error',
      from: {},
      to: { path: '^(dev|test|e2e|benchmark)/' },
    },
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
