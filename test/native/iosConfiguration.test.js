const path = require('node:path');
const { listFiles, readPlist, readText } = require('./support/projectFiles');

const info = readPlist('ios/Winnow/Info.plist');

test('registers every bundled font and the icon font', () => {
  const fontNames = listFiles('src/assets/fonts', /\.ttf$/).map(filePath =>
    path.basename(filePath),
  );

  expect([...info.UIAppFonts].sort()).toEqual(
    [...fontNames, 'Ionicons.ttf'].sort(),
  );
});

test('explains photo access and asks for nothing else', () => {
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys).toEqual(['NSPhotoLibraryUsageDescription']);
  expect(info.NSPhotoLibraryUsageDescription).toContain('screenshots');
});

test('compiles the photo permission handler', () => {
  expect(readText('ios/Podfile')).toMatch(
    /^setup_permissions\(\['PhotoLibrary'\]\)$/m,
  );
});

test('turns off the limited-access alert at each launch', () => {
  expect(info.PHPhotoLibraryPreventAutomaticLimitedAccessAlert).toBe(true);
});

test('may query the tel scheme', () => {
  expect(info.LSApplicationQueriesSchemes).toContain('tel');
});

test('stores the database where the backup exclusion looks for it', () => {
  expect(info.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
  expect(readText('ios/Winnow/WinnowDevice.mm')).toContain(
    'NSApplicationSupportDirectory',
  );
});

test('declares no tracking and no collected data', () => {
  expect(readPlist('ios/Winnow/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});
