/** One recognized line and its frame, in pixels from the image's top-left corner. */
export interface RecognizedLine {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}
