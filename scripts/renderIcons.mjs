// Renders src/assets/icon/icon.svg to the PNG files of both native projects.
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const ICON_SVG = readFileSync('src/assets/icon/icon.svg', 'utf8');
const IOS_ICON_PATH =
  'ios/Winnow/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const IOS_MARK_DIRECTORY = 'ios/Shared/Brand.xcassets/BrandMark.imageset';
const IOS_MARK_SIZE_PT = 96;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_LAYER_SIZE_DP = 108;

/** An adaptive layer extends beyond the visible icon by a quarter on each side. */
const ADAPTIVE_SVG = ICON_SVG.replace(
  'viewBox="0 0 1024 1024"',
  'viewBox="-256 -256 1536 1536"',
);

function hideElement(svg, elementId) {
  return svg.replace(`id="${elementId}"`, 'display="none"');
}

function renderSquare(svg, sizePx) {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

function renderRounded(sizePx) {
  const maskSvg = `<svg width="${sizePx}" height="${sizePx}"><rect width="100%" height="100%" rx="22.5%"/></svg>`;
  return renderSquare(ICON_SVG, sizePx).composite([
    { input: Buffer.from(maskSvg), blend: 'dest-in' },
  ]);
}

// App Store Connect rejects an icon with an alpha channel.
await renderSquare(ICON_SVG, 1024).removeAlpha().toFile(IOS_ICON_PATH);

for (const scale of [2, 3]) {
  await renderRounded(IOS_MARK_SIZE_PT * scale).toFile(
    `${IOS_MARK_DIRECTORY}/BrandMark@${scale}x.png`,
  );
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const directory = `android/app/src/main/res/mipmap-${density}`;
  const layerSizePx = ADAPTIVE_LAYER_SIZE_DP * scale;
  await renderRounded(LEGACY_ICON_SIZE_DP * scale).toFile(
    `${directory}/ic_launcher.png`,
  );
  await renderSquare(hideElement(ADAPTIVE_SVG, 'mark'), layerSizePx).toFile(
    `${directory}/ic_launcher_background.png`,
  );
  await renderSquare(
    hideElement(ADAPTIVE_SVG, 'background'),
    layerSizePx,
  ).toFile(`${directory}/ic_launcher_foreground.png`);
}
