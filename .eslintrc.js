// A file in src/ may import from its own layer and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['usecases'],
  ['store'],
  ['repositories'],
  ['database'],
  ['services'],
  ['detection'],
  ['links'],
  ['theme', 'types', 'utils'],
];

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**', '**/bench/**'],
  message: 'Release code must not import development tooling.',
};

const DEVICE_IMPORTS = {
  group: ['**/services/device/**', './device/**', '**/openDeviceDatabase'],
  message: 'Only index.js imports device implementations.',
};

const REACT_IMPORTS = {
  group: ['react', 'react-native', 'react-native-*', '@react-native*/**'],
  message: 'links/ and detection/ must run without React Native.',
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'Nothing leaves the device: network APIs are banned.';
const TEST_FILES = ['*.test.ts', '*.test.tsx', '*.test.js'];

function createLayerOverride(directories, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const patterns = [
    TOOLING_IMPORTS,
    DEVICE_IMPORTS,
    {
      group: ['**/App', ...higherDirectories.map(name => `../**/${name}/**`)],
      message: 'Imports point down the LAYERS list in .eslintrc.js.',
    },
  ];
  if (directories.includes('links') || directories.includes('detection')) {
    patterns.push(REACT_IMPORTS);
  }
  return {
    files: directories.map(name => `src/${name}/**`),
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'vendor/', 'ios/Pods/'],
  rules: {
    // Render props such as `screenLayout` are called as functions, not mounted.
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true, es2022: true },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
    {
      files: ['index.js', 'App.tsx', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS] }],
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
          ...['URL', 'URLSearchParams'].map(name => ({
            name,
            message: "React Native's implementation corrupts URLs.",
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[...NETWORK_GLOBALS, 'sendBeacon'].map(property => ({
            property,
            message: NETWORK_MESSAGE,
          })),
          { property: 'toSorted', message: 'Hermes lacks toSorted.' },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**/*.ts', 'src/**/*.tsx'],
      excludedFiles: TEST_FILES,
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [TOOLING_IMPORTS, DEVICE_IMPORTS] },
        ],
      },
    },
    ...LAYERS.map(createLayerOverride),
  ],
};
