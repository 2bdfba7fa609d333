const {
  findCaptures,
  readJson,
  readPlist,
  readText,
} = require('./support/projectFiles');
const { expandSettings } = require('./support/xcodeProject');

const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/winnowapp';
const app = readJson('app.json');
const buildScript = readText('android/app/build.gradle');
const [applicationId] = findCaptures(buildScript, /applicationId = "(.+)"/g);

describe.each([
  ['Winnow', 'Debug', applicationId],
  ['Winnow', 'Release', applicationId],
  ['WinnowShare', 'Debug', `${applicationId}.share`],
  ['WinnowShare', 'Release', `${applicationId}.share`],
])('%s (%s)', (targetName, configurationName, expectedBundleId) => {
  const expandValue = value =>
    expandSettings(value, targetName, configurationName);
  const info = readPlist(`ios/${expandValue('$(INFOPLIST_FILE)')}`);

  test('derives its bundle identifier from the application id', () => {
    expect(expandValue(info.CFBundleIdentifier)).toBe(expectedBundleId);
  });

  test('is entitled to the App Group that it uses', () => {
    const entitlements = readPlist(
      `ios/${expandValue('$(CODE_SIGN_ENTITLEMENTS)')}`,
    );
    const appGroups = entitlements['com.apple.security.application-groups'];

    expect(expandValue(info.WinnowAppGroup)).toBe(`group.${applicationId}`);
    expect(appGroups.map(expandValue)).toEqual([`group.${applicationId}`]);
  });

  test('has the version in app.json', () => {
    expect(expandValue(info.CFBundleShortVersionString)).toBe(app.version);
  });
});

test('Android and package.json have the version in app.json', () => {
  expect(buildScript).toContain(`versionName = "${app.version}"`);
  expect(readJson('package.json').version).toBe(app.version);
});

test.each([
  'ios/Winnow/SceneDelegate.swift',
  `${KOTLIN_DIRECTORY}/MainActivity.kt`,
])('%s starts the component named in app.json', filePath => {
  expect(readText(filePath)).toContain(`"${app.name}"`);
});

test.each([
  'ios/WinnowShare/ShareViewController.swift',
  `${KOTLIN_DIRECTORY}/ShareTargetActivity.kt`,
])('%s opens the registered URL scheme', filePath => {
  const [urlType] = readPlist('ios/Winnow/Info.plist').CFBundleURLTypes;

  expect(findCaptures(readText(filePath), /"(\w+):\/\//g)).toEqual(
    urlType.CFBundleURLSchemes,
  );
});

test.each(['"WinnowAppGroup"', '"PendingShares"', 'txt"'])(
  'the iOS queue writer and reader both use %s',
  literal => {
    expect(readText('ios/WinnowShare/ShareQueue.swift')).toContain(literal);
    expect(readText('ios/Winnow/WinnowDevice.mm')).toContain(literal);
  },
);
