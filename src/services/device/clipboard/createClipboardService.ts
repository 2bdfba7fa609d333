import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { logError } from '../../../utils/logError';
import type { ClipboardService } from '../../ClipboardService';
import { createAndroidClipboardReader } from './createAndroidClipboardReader';
import { readIosClipboard } from './readIosClipboard';

const PASTE_PROMPT_IOS_VERSION = 16;

export function createClipboardService(): ClipboardService {
  const isIos = Platform.OS === 'ios';
  const readClipboard = isIos
    ? readIosClipboard
    : createAndroidClipboardReader();

  return {
    hasPastePrompt:
      isIos &&
      parseInt(String(Platform.Version), 10) >= PASTE_PROMPT_IOS_VERSION,

    async readText() {
      try {
        return await readClipboard();
      } catch (error) {
        logError('Clipboard read', error);
        return null;
      }
    },

    writeText: text => Clipboard.setString(text),
  };
}
