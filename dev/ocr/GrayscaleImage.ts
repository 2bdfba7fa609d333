export interface GrayscaleImage {
  /** One luminance byte per pixel, row by row. */
  pixels: Uint8ClampedArray;
  width: number;
}
