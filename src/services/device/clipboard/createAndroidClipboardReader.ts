import Clipboard from '@react-native-clipboard/clipboard';
import { AppState } from 'react-native';

const MAX_ATTEMPT_COUNT = 15;
const RETRY_DELAY_MS = 100;

/** The library converts the missing text of an image or file clip to a string. */
const NON_TEXT_CLIP = 'null';

function waitForRetryDelay(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));
}

/**
 * Android 10+ reports an empty clipboard until the window has focus. The first
 * `focus` event is lost when it precedes JavaScript, so the reader polls and
 * uses the event only to accept an empty result. An empty read shows no system
 * notice, and the first read with content ends the polling.
 */
export function createAndroidClipboardReader(): () => Promise<string | null> {
  let hasWindowFocus = false;
  AppState.addEventListener('focus', () => {
    hasWindowFocus = true;
  });
  AppState.addEventListener('blur', () => {
    hasWindowFocus = false;
  });

  return async () => {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const hadFocusBeforeRead = hasWindowFocus;
      const text = await Clipboard.getString();
      if (text !== '' || hadFocusBeforeRead) {
        return text === NON_TEXT_CLIP ? '' : text;
      }
      await waitForRetryDelay();
    }
    return null;
  };
}
