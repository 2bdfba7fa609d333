import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { ClipboardService } from '../../ClipboardService';
import { createAndroidClipboardReader } from './createAndroidClipboardReader';
import { readIosClipboard } from './readIosClipboard';

const PASTE_PROMPT_IOS_VERSION = 16;

export function createClipboardService(): ClipboardService {
  const isIos = Platform.OS === 'ios';

  return {
    hasPastePrompt:
      isIos &&
      parseInt(String(Platform.Version), 10) >= PASTE_PROMPT_IOS_VERSION,

    readText: isIos ? readIosClipboard : createAndroidClipboardReader(),

    writeText: text => Clipboard.setString(text),
  };
}
