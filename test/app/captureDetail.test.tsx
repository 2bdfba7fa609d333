import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { device, launchWithScreenshots } from './support/device';
import {
  getButton,
  getHeading,
  listCardTexts,
  listHeadings,
  listRowValues,
  listToasts,
  queryButton,
} from './support/queries';
import { pauseRecognition } from './support/recognition';
import { BOOKING_TEXT, CODE, createNotes, PHONE } from './support/samples';
import { settleApp } from './support/timers';
import { deleteRow, openTab, pressButton } from './support/userActions';

async function openCaptureDetail(text: string): Promise<void> {
  await launchWithScreenshots(text);
  await openTab('Captures');
  await pressButton('Expand capture');
}

describe('a capture with items', () => {
  beforeEach(() => openCaptureDetail(BOOKING_TEXT));

  test('lists the items with their actions', async () => {
    await pressButton(`Call ${PHONE}`);

    expect(listRowValues()).toEqual([CODE, PHONE]);
    expect(device.externalActions.openUrl).toHaveBeenCalledWith(
      'tel:+15550102288',
    );
  });

  test('drops a deleted item from the list', async () => {
    await deleteRow(CODE);

    expect(listRowValues()).toEqual([PHONE]);
  });

  test('Pin moves the card to the Pinned section', async () => {
    await pressButton('Pin capture');
    await pressButton('Back');

    expect(listHeadings()).toEqual(['Captures', 'Pinned']);
  });

  test('Delete removes the capture after confirmation', async () => {
    await pressButton('Delete capture');

    expect(device.confirmationDialog.confirm).toHaveBeenCalledWith(
      expect.objectContaining({
        message: expect.stringContaining('The photo stays in your library'),
      }),
    );
    expect(getHeading('No screenshots yet')).toBeOnTheScreen();
    expect(listToasts()).toEqual(['Capture deleted']);
  });

  test('Delete changes nothing when it is cancelled', async () => {
    device.confirmationDialog.confirm.mockResolvedValue(false);

    await pressButton('Delete capture');
    await pressButton('Back');

    expect(listCardTexts()).toEqual([BOOKING_TEXT]);
  });

  test('Delete warns about pinned items', async () => {
    await pressButton(`Pin ${CODE}`);

    await pressButton('Delete capture');

    expect(device.confirmationDialog.confirm).toHaveBeenCalledWith(
      expect.objectContaining({
        message: expect.stringContaining('including 1 pinned item'),
      }),
    );
  });
});

test('Copy all copies every one of 300 lines', async () => {
  const text = createNotes(300).join('\n');
  await openCaptureDetail(text);

  await pressButton('Copy all');

  expect(device.clipboard.text).toBe(text);
});

test('a pending capture gains its items and Copy all once it is read', async () => {
  const completeRecognition = pauseRecognition();
  await openCaptureDetail(BOOKING_TEXT);
  expect(queryButton('Copy all')).toBeNull();

  await completeRecognition();

  expect(getButton('Copy all')).toBeOnTheScreen();
  expect(listRowValues()).toEqual([CODE, PHONE]);
});

test('a deleted photo is explained, and its items are kept', async () => {
  await launchWithScreenshots(BOOKING_TEXT);
  device.photoLibrary.screenshots = [];

  await pressButton(`Details for ${CODE}`);

  expect(screen.getByText(/This photo was deleted/)).toBeOnTheScreen();
  expect(listRowValues()).toEqual([CODE, PHONE]);
});

describe('the screenshot', () => {
  function getImageScale(): number {
    const { transform } = getAnimatedStyle(screen.getByTestId('zoomed-image'));
    return transform.find(operation => 'scale' in operation).scale;
  }

  async function pinchImage(scale: number): Promise<void> {
    await act(async () => {
      const pinch = createGestureController('screenshot-pinch');
      pinch.begin();
      pinch.activate({ scale: 1 });
      pinch.update({ scale: 1 });
      pinch.update({ scale });
      pinch.end({ scale });
    });
    await settleApp();
  }

  beforeEach(async () => {
    await openCaptureDetail(BOOKING_TEXT);
    await fireEvent.layout(screen.getByTestId('screenshot-viewer'), {
      width: 358,
    });
    await settleApp();
  });

  test('zooms with a pinch', async () => {
    const startScale = getImageScale();

    await pinchImage(2);

    expect(getImageScale()).toBeCloseTo(2 * startScale);
  });

  test('shrinks no further than its full height', async () => {
    const fittedHeight = 248;
    const imageHeight = 844;

    await pinchImage(0.1);

    expect(getImageScale()).toBeCloseTo(fittedHeight / imageHeight);
  });

  test('grows with the enlarge button', async () => {
    const startScale = getImageScale();

    await pressButton('Enlarge screenshot');

    expect(getImageScale()).toBeGreaterThan(startScale);
  });
});
