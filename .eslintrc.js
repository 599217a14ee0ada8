// Each layer may import only the layers after it.
const LAYERS = ['navigation', 'pages', 'components', 'data', 'logic'];
const APP_PATHS = ['App.js', ...LAYERS, 'styles'];
const SHIPPED_PATHS = ['index.js', 'adapters', 'admin', ...APP_PATHS];
const TOOLING_PATHS = ['dev', 'test', 'e2e', 'benchmarks'];

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: ['App.js', ...LAYERS.slice(0, index)],
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: ['data', 'logic'],
    from: 'styles',
    message: 'Only views import styles/.',
  },
  {
    target: 'styles',
    from: ['App.js', ...LAYERS],
    message: 'styles/ imports no other layer.',
  },
  {
    target: [...APP_PATHS, 'admin', 'dev'],
    from: 'adapters',
    message: 'Only index.js imports adapters/; use the injected service.',
  },
  {
    target: SHIPPED_PATHS,
    from: TOOLING_PATHS,
    message: 'Shipped code must not import development or test code.',
  },
];

const UNSUPPORTED_MESSAGE = 'Hermes or React Native does not implement it.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  reportUnusedDisableDirectives: true,
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/build/',
    '/coverage/',
    '/test-results/',
    '/admin/dist/',
    '*.d.ts',
  ],
  settings: {
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
    'import/resolver': {node: {extensions: ['.js', '.jsx', '.json']}},
  },
  rules: {
    'react-hooks/rules-of-hooks': 'error',
    'react-hooks/exhaustive-deps': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: IMPORT_ZONES},
    ],
    // With no type checker, these rules catch misspelled paths and exports.
    'import/no-unresolved': ['error', {ignore: ['^[^.]', '\\?']}],
    'import/named': 'error',
    'import/default': 'error',
    'import/no-duplicates': 'error',
  },
  overrides: [
    {
      files: [
        './index.js',
        './App.js',
        `./{adapters,styles,${LAYERS.join(',')}}/**`,
      ],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['structuredClone', 'document', 'window'].map((name) => ({
            name,
            message: UNSUPPORTED_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            {object: 'AbortSignal', property: 'timeout'},
            {object: 'AbortSignal', property: 'any'},
            {object: 'Object', property: 'groupBy'},
            {object: 'Map', property: 'groupBy'},
            {property: 'toSorted'},
          ].map((member) => ({...member, message: UNSUPPORTED_MESSAGE})),
        ],
      },
    },
    {
      files: ['./logic/**'],
      rules: {'no-restricted-imports': ['error', 'react', 'react-native']},
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest'},
    },
    {
      files: ['./{dev,test,e2e,benchmarks}/**', '*.config.{js,mjs}'],
      env: {node: true},
    },
    {
      files: ['./{admin,dev/preview,e2e,benchmarks}/**'],
      env: {browser: true},
      rules: {'react-native/no-inline-styles': 'off'},
    },
    {
      files: ['./test/**'],
      env: {jest: true},
      globals: {Request: 'readonly', Response: 'readonly'},
    },
    {
      // Playwright's `expect` takes a message, and its fixtures take `{}`.
      files: ['./e2e/**'],
      rules: {'jest/valid-expect': 'off', 'react-hooks/rules-of-hooks': 'off'},
    },
  ],
};
