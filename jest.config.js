const ES_MODULE_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'p-limit',
  'p-timeout',
  'uuid',
  'yocto-queue',
];

function createProject(displayName, platform, testMatch, ignoredPaths = []) {
  return {
    displayName,
    testMatch,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpJest.js'],
    testPathIgnorePatterns: [
      '/node_modules/',
      '<rootDir>/test/native/',
      ...ignoredPaths,
    ],
    transformIgnorePatterns: [
      `node_modules/(?!${ES_MODULE_PACKAGE_PREFIXES.join('|')})`,
    ],
  };
}

const DEVICE_SERVICES = '<rootDir>/src/services/device/';

// Tests that render or call a platform API run once per platform; the rest run once.
const PLATFORM_TESTS = [
  '<rootDir>/{src,test}/**/*.test.tsx',
  `${DEVICE_SERVICES}**/*.test.ts`,
];
const LOGIC_TESTS = ['<rootDir>/{src,test,dev}/**/*.test.ts'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('logic', 'ios', LOGIC_TESTS, [DEVICE_SERVICES]),
    createProject('ios', 'ios', PLATFORM_TESTS),
    createProject('android', 'android', PLATFORM_TESTS),
  ],
};
