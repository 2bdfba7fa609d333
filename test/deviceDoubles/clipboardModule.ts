import { device, isIos } from './deviceState';

/** Shows the iOS paste prompt. A refusal yields an empty string. */
export function readPasteboardValue(value: string | undefined): string {
  device.clipboardReadCount++;
  return device.allowsPaste ? value ?? '' : '';
}

const sharedMethods = {
  setString(text: string) {
    device.clip = { text };
  },
  addListener() {},
  removeListeners() {},
};

/** Follows RNCClipboard.mm. */
const iosModule = {
  ...sharedMethods,
  hasString: async () => device.clip?.text !== undefined,
  hasURL: async () => device.clip?.url !== undefined,
  hasWebURL: async () => /https?:\/\//i.test(device.clip?.text ?? ''),
  getString: async () => readPasteboardValue(device.clip?.text),
};

/** Follows ClipboardModule.java on Android 10+. */
const androidModule = {
  ...sharedMethods,
  async getString() {
    if (!device.hasWindowFocus || device.clip === null) {
      return '';
    }
    device.clipboardReadCount++;
    return String(device.clip.text ?? null);
  },
};

export const clipboardModule = isIos ? iosModule : androidModule;
