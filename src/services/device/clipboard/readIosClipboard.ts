import Clipboard from '@react-native-clipboard/clipboard';
import WinnowDevice from '../../../specs/NativeWinnowDevice';

/**
 * The `has` calls inspect metadata and show no paste prompt. The content is
 * read once, because a second read after a refusal prompts again.
 */
export async function readIosClipboard(): Promise<string | null> {
  const hasLink = (await Clipboard.hasURL()) || (await Clipboard.hasWebURL());
  if (!hasLink) {
    return '';
  }
  const text = (await Clipboard.hasString())
    ? await Clipboard.getString()
    : await WinnowDevice.readClipboardUrl();
  // The pasteboard holds a link, so an empty result is a refused prompt.
  return text === '' ? null : text;
}
