const path = require('node:path');
const {
  findCaptures,
  listFiles,
  readText,
  readXml,
} = require('./support/projectFiles');

const MAIN_DIRECTORY = 'android/app/src/main';
const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

function listElements(parent, tagName) {
  return [...parent.getElementsByTagName(tagName)];
}

function listAttributes(parent, tagName, attributeName = 'android:name') {
  return listElements(parent, tagName).map(element =>
    element.getAttribute(attributeName),
  );
}

/** The `@type/name` references that the file at `filePath` defines. */
function listDefinedResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(filePath).name}`];
  }
  return [...readXml(filePath).documentElement.children].map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

test('declares only photo access and the debug INTERNET permission', () => {
  expect(listAttributes(manifest, 'uses-permission')).toEqual([
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  ]);
});

test('the release manifest removes INTERNET', () => {
  const releaseManifest = readXml(
    'android/app/src/release/AndroidManifest.xml',
  );

  const removedNames = listElements(releaseManifest, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(element => element.getAttribute('android:name'));

  expect(removedNames).toEqual(['android.permission.INTERNET']);
});

test.each([
  ['android:allowBackup', 'false'],
  ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ['android:supportsRtl', 'false'],
])('the application sets %s to %s', (attributeName, expected) => {
  expect(listAttributes(manifest, 'application', attributeName)).toEqual([
    expected,
  ]);
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes every storage domain',
  tagName => {
    const rules = readXml(
      `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
    );
    const [section] = listElements(rules, tagName);

    expect(listAttributes(section, 'exclude', 'domain').sort()).toEqual([
      'database',
      'external',
      'file',
      'root',
      'sharedpref',
    ]);
  },
);

test.each(['SEND', 'PROCESS_TEXT'])(
  'ShareTargetActivity receives %s for plain text',
  action => {
    const filter = listElements(manifest, 'intent-filter').find(element =>
      listAttributes(element, 'action').includes(
        `android.intent.action.${action}`,
      ),
    );
    const component = filter.parentNode;

    expect({
      activity:
        component.getAttribute('android:targetActivity') ??
        component.getAttribute('android:name'),
      exported: component.getAttribute('android:exported'),
      categories: listAttributes(filter, 'category'),
      mimeTypes: listAttributes(filter, 'data', 'android:mimeType'),
    }).toEqual({
      activity: '.ShareTargetActivity',
      exported: 'true',
      categories: ['android.intent.category.DEFAULT'],
      mimeTypes: ['text/plain'],
    });
  },
);

test('may query the tel scheme', () => {
  const [queries] = listElements(manifest, 'queries');

  expect(listAttributes(queries, 'data', 'android:scheme')).toContain('tel');
});

test.each([
  ...listAttributes(manifest, 'application'),
  ...listAttributes(manifest, 'activity'),
])('the class %s exists', relativeName => {
  const className = relativeName.slice(1);

  expect(
    readText(`${MAIN_DIRECTORY}/java/com/winnowapp/${className}.kt`),
  ).toContain(`class ${className} :`);
});

test('every resource reference resolves', () => {
  const definedResources = listFiles(
    `${MAIN_DIRECTORY}/res`,
    /\.(xml|png)$/,
  ).flatMap(listDefinedResources);

  const references = listFiles(MAIN_DIRECTORY, /\.xml$/).flatMap(filePath =>
    findCaptures(readText(filePath), /[">](@\w+\/[\w.]+)/g),
  );

  expect(references).not.toHaveLength(0);
  expect(definedResources).toEqual(expect.arrayContaining(references));
});

test('the release build is signed with the release key or not at all', () => {
  const buildScript = readText('android/app/build.gradle');

  expect(findCaptures(buildScript, /signingConfig[ =]+(.+)/g)).toEqual([
    'signingConfigs.findByName("release")',
  ]);
});
