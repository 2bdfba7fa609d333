import MlKitTextRecognition from '@react-native-ml-kit/text-recognition';
import { Platform } from 'react-native';
import { joinLinesInReadingOrder } from '../../detection/joinLinesInReadingOrder';
import WinnowDevice from '../../specs/NativeWinnowDevice';
import type { RecognizedLine } from '../../types/recognition';
import type { TextRecognizer } from '../TextRecognizer';

const EMPTY_FRAME = { left: 0, top: 0, width: 0, height: 0 };

// ML Kit is not linked on iOS. Its JavaScript throws only when it is called.
async function recognizeWithMlKit(uri: string): Promise<RecognizedLine[]> {
  const { blocks } = await MlKitTextRecognition.recognize(uri);
  return blocks
    .flatMap(block => block.lines)
    .map(({ text, frame = EMPTY_FRAME }) => ({ text, ...frame }));
}

export const textRecognizer: TextRecognizer = {
  async recognize(uri) {
    const lines =
      Platform.OS === 'ios'
        ? await WinnowDevice.recognizeText(uri)
        : await recognizeWithMlKit(uri);
    return { text: joinLinesInReadingOrder(lines) };
  },
};
