const expo = require('eslint-config-expo/flat');

const globals = (...names) => ({ globals: Object.fromEntries(names.map((name) => [name, 'readonly'])) });
// The simulator is always among them, since it must stay out of the iOS bundle.
const forbid = (files, ...group) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group: [...group, '**/simulator/*'] }] }] },
});
const PLATFORM = ['react', 'react-native*', 'expo*', '**/components/*', '**/screens/*', '**/hooks/*'];

module.exports = [
  ...expo,
  { ignores: ['dist/', 'ios/', 'simulator/swift/', 'test-results/'] },
  { rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  {
    files: ['test/**'],
    languageOptions: globals('jest', 'test', 'expect', 'beforeEach', 'afterEach', 'beforeAll', 'afterAll'),
  },
  {
    files: ['App.js', 'src/**', 'modules/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      // Hermes lacks these two.
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
      ],
    },
  },
  { ...forbid(['App.js', 'src/**', 'modules/**']), ignores: ['src/phone.web.js'] },
  // Imports run one way: screens, store, services, engine.
  forbid(['src/engine/**'], ...PLATFORM, '**/store/*', '**/services/*'),
  forbid(['src/services/**'], ...PLATFORM, '**/store/*'),
  // Planning ties the other services together.
  forbid(['src/services/*.js', 'src/services/!(planning)/**'], ...PLATFORM, '**/store/*', '**/planning/*'),
  forbid(['src/store/**'], ...PLATFORM),
  forbid(['src/{screens,components,navigation}/**'], '**/services/*'),
  forbid(['src/hooks/**'], '**/services/*', '**/components/*'),
];
