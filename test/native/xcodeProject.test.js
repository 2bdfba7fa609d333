const fs = require('node:fs');
const path = require('node:path');
const {
  findCaptures,
  listFiles,
  readPlist,
  readText,
  resolvePath,
} = require('./support/projectFiles');
const {
  getPath,
  getPhase,
  getTarget,
  listPhaseFiles,
  objects,
} = require('./support/xcodeProject');

const PLUGINS_DESTINATION = 13;

test('every object identifier is defined', () => {
  const ids = findCaptures(JSON.stringify(objects), /"([0-9A-F]{24})"/g);

  expect(ids.filter(id => !(id in objects))).toEqual([]);
});

test('every referenced file exists, except those from CocoaPods', () => {
  const missingPaths = Object.keys(objects)
    .filter(id => objects[id].sourceTree === '<group>')
    .map(getPath)
    .filter(filePath => !filePath.startsWith('ios/Pods'))
    .filter(filePath => !fs.existsSync(resolvePath(filePath)));

  expect(missingPaths).toEqual([]);
});

describe.each(['Winnow', 'WinnowShare'])('%s', targetName => {
  test('compiles exactly the sources in its directory', () => {
    expect(listPhaseFiles(targetName, 'PBXSourcesBuildPhase').sort()).toEqual(
      listFiles(`ios/${targetName}`, /\.(swift|mm?)$/).sort(),
    );
  });

  test('bundles the shared colors and images', () => {
    expect(listPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toContain(
      'ios/Shared/Brand.xcassets',
    );
  });
});

test('the app depends on the share extension', () => {
  const dependencyNames = getTarget('Winnow').dependencies.map(
    id => objects[objects[id].target].name,
  );

  expect(dependencyNames).toEqual(['WinnowShare']);
});

test('the app embeds the share extension in PlugIns', () => {
  const phase = getPhase('Winnow', 'PBXCopyFilesBuildPhase');

  expect(phase.dstSubfolderSpec).toBe(PLUGINS_DESTINATION);
  expect(phase.files.map(id => objects[id].fileRef)).toEqual([
    getTarget('WinnowShare').productReference,
  ]);
});

test("the extension's principal class exists", () => {
  const { NSExtension } = readPlist('ios/WinnowShare/Info.plist');
  const className = NSExtension.NSExtensionPrincipalClass.split('.')[1];

  expect(readText(`ios/WinnowShare/${className}.swift`)).toContain(
    `class ${className}: UIViewController`,
  );
});

test('the app links the frameworks that WinnowDevice.mm calls', () => {
  const fileNames = listPhaseFiles('Winnow', 'PBXFrameworksBuildPhase').map(
    filePath => path.basename(filePath),
  );

  expect(fileNames).toEqual(
    expect.arrayContaining(['Photos.framework', 'Vision.framework']),
  );
});

test('the app bundles every font, its icon and its privacy manifest', () => {
  expect(listPhaseFiles('Winnow', 'PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([
      ...listFiles('src/assets/fonts', /\.(ttf|txt)$/),
      'ios/Winnow/Images.xcassets',
      'ios/Winnow/PrivacyInfo.xcprivacy',
    ]),
  );
});
