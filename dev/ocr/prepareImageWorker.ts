import type { GrayscaleImage } from './GrayscaleImage';
import { removeBackground } from './removeBackground';

/** Narrower images are enlarged to this width, at which Tesseract reads body text best. */
const TARGET_WIDTH = 1170;
const MAX_SCALE = 3;

/** A 32 pt square at three pixels per point: larger than a glyph, smaller than a button. */
const MIN_BACKGROUND_AREA = 96 * 96;

function toGrayscale(image: ImageBitmap): GrayscaleImage {
  const scale = Math.min(Math.max(TARGET_WIDTH / image.width, 1), MAX_SCALE);
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);

  const { data } = context.getImageData(0, 0, width, height);
  const pixels = new Uint8ClampedArray(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const offset = index * 4;
    pixels[index] =
      0.299 * data[offset]! +
      0.587 * data[offset + 1]! +
      0.114 * data[offset + 2]!;
  }
  return { pixels, width };
}

/** Binary PGM is uncompressed, so neither side spends time on a codec. */
function encodePgm({ pixels, width }: GrayscaleImage): Blob {
  const header = `P5 ${width} ${pixels.length / width} 255\n`;
  return new Blob([header, new Uint8Array(pixels)]);
}

addEventListener('message', ({ data: image }: MessageEvent<ImageBitmap>) =>
  postMessage(
    encodePgm(removeBackground(toGrayscale(image), MIN_BACKGROUND_AREA)),
  ),
);
