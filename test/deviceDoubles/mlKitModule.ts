import { readPhotoLines } from './deviceState';

/** Follows TextRecognitionModule.java: blocks are in engine order, unsorted. */
export const mlKitModule = {
  async recognize(uri: string) {
    const blocks = readPhotoLines(uri).map(({ text, ...frame }) => ({
      text,
      frame,
      lines: [{ text, frame }],
    }));
    return { text: blocks.map(block => block.text).join('\n'), blocks };
  },
};
