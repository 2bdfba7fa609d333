import type { GrayscaleImage } from './GrayscaleImage';

const TILE_SIZE = 128;

/** A flat pixel is within this luminance of the pixels `FLAT_DISTANCE` to its right and below. */
const MAX_FLAT_DIFFERENCE = 1;
const FLAT_DISTANCE = 4;

/** Text sits on a flat background, so a tile with fewer flat pixels is part of a photo. */
const MIN_FLAT_SHARE = 0.2;

/** Returns the test of whether the pixel at an index is in a textured tile of `image`. */
export function createTextureTest(
  image: GrayscaleImage,
): (index: number) => boolean {
  const { pixels, width } = image;
  const columnCount = Math.ceil(width / TILE_SIZE);
  const rowCount = Math.ceil(pixels.length / width / TILE_SIZE);
  const pixelCounts = new Uint32Array(columnCount * rowCount);
  const flatCounts = new Uint32Array(columnCount * rowCount);

  function getTileIndex(index: number): number {
    const row = Math.floor(index / width / TILE_SIZE);
    return row * columnCount + Math.floor((index % width) / TILE_SIZE);
  }

  function isFlatAlong(index: number, stride: number): boolean {
    const neighborIndex = Math.min(
      index + FLAT_DISTANCE * stride,
      pixels.length - 1,
    );
    return (
      Math.abs(pixels[index]! - pixels[neighborIndex]!) <= MAX_FLAT_DIFFERENCE
    );
  }

  for (let index = 0; index < pixels.length; index++) {
    const tileIndex = getTileIndex(index);
    pixelCounts[tileIndex]! += 1;
    if (isFlatAlong(index, 1) && isFlatAlong(index, width)) {
      flatCounts[tileIndex]! += 1;
    }
  }

  return index => {
    const tileIndex = getTileIndex(index);
    return flatCounts[tileIndex]! < MIN_FLAT_SHARE * pixelCounts[tileIndex]!;
  };
}
