const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {
  ROOT_DIRECTORY,
  findCaptures,
  listFiles,
  readJson,
  readText,
} = require('./support/projectFiles');

const { codegenConfig } = readJson('package.json');
const kotlinSource = readText(
  'android/app/src/main/java/com/winnowapp/WinnowDeviceModule.kt',
);
const objectiveCSource = readText('ios/Winnow/WinnowDevice.mm');

let outputDirectory;

function readGeneratedFile(pattern) {
  return readText(listFiles(outputDirectory, pattern)[0]);
}

function listObjectiveCSignatures(source) {
  return findCaptures(source, /^- (\([^;{]+)/gm)
    .map(signature => signature.replace(/\s+/g, ' ').trim())
    .filter(signature => !signature.includes('getTurboModule'))
    .sort();
}

function convertJavaMethodToKotlin([, returnType, name, parameters]) {
  const kotlinParameters = parameters.replace(/(\w+) (\w+)/g, '$2: $1');
  const kotlinReturnType = returnType === 'void' ? '' : `: ${returnType}`;
  return `${name}(${kotlinParameters})${kotlinReturnType}`;
}

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'winnow-codegen-'));
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
    ],
    { cwd: ROOT_DIRECTORY, stdio: 'pipe' },
  );
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

test('the Kotlin module overrides exactly the generated methods', () => {
  const javaSpec = readGeneratedFile(/NativeWinnowDeviceSpec\.java$/);
  const expected = [...javaSpec.matchAll(/abstract (\w+) (\w+)\((.*)\);/g)].map(
    convertJavaMethodToKotlin,
  );

  const overrides = findCaptures(
    kotlinSource,
    /override fun (\w+\(.*?\)(?:: \w+)?)/g,
  );

  expect(expected).not.toHaveLength(0);
  expect(overrides.sort()).toEqual(expected.sort());
});

test('the Kotlin module imports the spec from the configured package', () => {
  expect(kotlinSource).toContain(
    `import ${codegenConfig.android.javaPackageName}.NativeWinnowDeviceSpec\n`,
  );
});

test('the Android app registers the module package', () => {
  expect(
    readText('android/app/src/main/java/com/winnowapp/MainApplication.kt'),
  ).toContain('WinnowDevicePackage()');
});

test('the Objective-C++ module implements exactly the generated protocol', () => {
  const header = readGeneratedFile(/ios.*WinnowSpec\.h$/);
  const [protocol] = findCaptures(
    header,
    /@protocol NativeWinnowDeviceSpec(.*?)@end/gs,
  );
  const expected = listObjectiveCSignatures(protocol);

  expect(expected).not.toHaveLength(0);
  expect(listObjectiveCSignatures(objectiveCSource)).toEqual(expected);
});

test('the generated iOS provider names the implementing class', () => {
  const [className] = findCaptures(objectiveCSource, /@implementation (\w+)/g);

  expect(readGeneratedFile(/RCTModuleProviders\.mm$/)).toContain(
    `@"WinnowDevice": @"${className}"`,
  );
});
