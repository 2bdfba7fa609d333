import {
  device,
  isIos,
  resetDevice,
  setWindowFocus,
} from '../../../../test/deviceDoubles';
import { NativeModules } from 'react-native';
import { createClipboardService } from './createClipboardService';

const LINK = 'https://shop.example/item?id=7&fbclid=abc';

let clipboard;

beforeEach(async () => {
  await resetDevice();
  clipboard = createClipboardService();
});

afterEach(() => jest.restoreAllMocks());

test('reads a copied link once', async () => {
  device.clip = { text: LINK };

  expect(await clipboard.readText()).toBe(LINK);
  expect(device.clipboardReadCount).toBe(1);
});

test('reads a copied image as no link', async () => {
  device.clip = { isImage: true };

  expect(await clipboard.readText()).toBe('');
});

test('rejects when the native read fails', async () => {
  device.clip = { text: LINK };
  jest
    .spyOn(NativeModules.RNCClipboard, 'getString')
    .mockRejectedValue(new Error('Clipboard service died'));

  await expect(clipboard.readText()).rejects.toThrow('Clipboard service died');
});

test('writes text', () => {
  clipboard.writeText(LINK);

  expect(device.clip).toEqual({ text: LINK });
});

test('reports a paste prompt on iOS only', () => {
  expect(clipboard.hasPastePrompt).toBe(isIos);
});

test('has no paste prompt on iOS 15', () => {
  device.iosVersion = '15.8.3';

  expect(createClipboardService().hasPastePrompt).toBe(false);
});

if (isIos) {
  test('shows no prompt for text without a link', async () => {
    device.clip = { text: 'a password' };

    expect(await clipboard.readText()).toBe('');
    expect(device.clipboardReadCount).toBe(0);
  });

  test('reads a URL item that has no string form', async () => {
    device.clip = { url: LINK };

    expect(await clipboard.readText()).toBe(LINK);
  });

  test('does not prompt again after a refusal', async () => {
    device.clip = { text: LINK, url: LINK };
    device.allowsPaste = false;

    expect(await clipboard.readText()).toBeNull();
    expect(device.clipboardReadCount).toBe(1);
  });
} else {
  describe('window focus', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    test('reads the link when focus arrives without an event', async () => {
      device.clip = { text: LINK };
      device.hasWindowFocus = false;

      const read = clipboard.readText();
      await jest.advanceTimersByTimeAsync(600);
      device.hasWindowFocus = true;
      await jest.runAllTimersAsync();

      expect(await read).toBe(LINK);
    });

    test('accepts an empty clipboard at once in a focused window', async () => {
      setWindowFocus(true);

      expect(await clipboard.readText()).toBe('');
    });

    test('resolves to null within 1.5 s when focus does not return', async () => {
      device.clip = { text: LINK };
      setWindowFocus(true);
      setWindowFocus(false);

      const read = clipboard.readText();
      await jest.advanceTimersByTimeAsync(1500);

      expect(await read).toBeNull();
    });
  });
}
