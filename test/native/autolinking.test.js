const { execFileSync } = require('node:child_process');
const { ROOT_DIRECTORY, readText } = require('./support/projectFiles');

const ML_KIT = '@react-native-ml-kit/text-recognition';

// Review a library's permissions and network use before adding it here.
const SHARED_LIBRARIES = [
  '@react-native-camera-roll/camera-roll',
  '@react-native-clipboard/clipboard',
  '@react-native-vector-icons/ionicons',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-nitro-modules',
  'react-native-nitro-sqlite',
  'react-native-permissions',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

let config;

beforeAll(() => {
  config = JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      { cwd: ROOT_DIRECTORY },
    ),
  );
});

test.each([
  ['ios', SHARED_LIBRARIES],
  ['android', [...SHARED_LIBRARIES, ML_KIT]],
])('%s links exactly the expected libraries', (platform, expected) => {
  const linkedLibraries = Object.values(config.dependencies)
    .filter(dependency => dependency.platforms[platform])
    .map(dependency => dependency.name);

  expect(linkedLibraries.sort()).toEqual([...expected].sort());
});

test('the CLI finds the Android app and its launcher activity', () => {
  expect(config.project.android).toMatchObject({
    applicationId: 'com.winnowapp',
    packageName: 'com.winnowapp',
    mainActivity: '.MainActivity',
  });
});

test('the patched ML Kit library bundles only the Latin model', () => {
  const buildScript = readText(`node_modules/${ML_KIT}/android/build.gradle`);

  expect(buildScript.match(/com\.google\.mlkit:[\w-]+/g)).toEqual([
    'com.google.mlkit:text-recognition',
  ]);
});
