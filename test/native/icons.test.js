const path = require('node:path');
const sharp = require('sharp');
const { listFiles, readJson, resolvePath } = require('./support/projectFiles');

function readImageMetadata(filePath) {
  return sharp(resolvePath(filePath)).metadata();
}

test('the iOS icon is 1024 px without an alpha channel', async () => {
  expect(
    await readImageMetadata(
      'ios/Winnow/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ),
  ).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test.each(
  ['ios/Winnow', 'ios/Shared'].flatMap(directory =>
    listFiles(directory, /\.(imageset|appiconset)$/),
  ),
)('%s lists exactly its image files', directory => {
  const { images } = readJson(`${directory}/Contents.json`);

  expect(images.map(image => path.join(directory, image.filename))).toEqual(
    listFiles(directory, /\.png$/).sort(),
  );
});

test.each([
  ['mdpi', 48, 108],
  ['hdpi', 72, 162],
  ['xhdpi', 96, 216],
  ['xxhdpi', 144, 324],
  ['xxxhdpi', 192, 432],
])(
  'Android %s has a %i px icon and %i px adaptive layers',
  async (density, iconSizePx, layerSizePx) => {
    const pathPrefix = `android/app/src/main/res/mipmap-${density}/ic_launcher`;

    const images = await Promise.all(
      ['', '_background', '_foreground'].map(suffix =>
        readImageMetadata(`${pathPrefix}${suffix}.png`),
      ),
    );

    expect(images.map(image => image.width)).toEqual([
      iconSizePx,
      layerSizePx,
      layerSizePx,
    ]);
  },
);
