import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { expectLoggedFailure } from './support/consoleGuard';
import { rejectWrites } from './support/database';
import {
  device,
  launchWithClipboard,
  launchWithScreenshots,
  leaveApp,
  returnToApp,
} from './support/device';
import {
  getButton,
  getHeading,
  getRowBody,
  listRowValues,
  listToasts,
  queryButton,
} from './support/queries';
import {
  BOOKING_TEXT,
  CLEAN_LINK,
  CODE,
  HOUR_MS,
  LINK_TITLE,
  MINUTE_MS,
  PHONE,
  SAVE_FAILED_MESSAGE,
  TRACKED_LINK,
} from './support/samples';
import { advanceTimers } from './support/timers';
import { pressButton, pressElement, pressRow } from './support/userActions';

describe('pressing a row', () => {
  test('copies a tracking number without the groups that it shows', async () => {
    await launchWithScreenshots('USPS 9400 1112 0108 0805 4830 16');

    await pressRow('9400 1112 0108 0805 4830 16');

    expect(device.clipboard.text).toBe('9400111201080805483016');
  });

  test('copies its value, with haptic feedback and a toast', async () => {
    await launchWithScreenshots(BOOKING_TEXT);

    await pressRow(CODE);

    expect(device.clipboard.text).toBe(CODE);
    expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
    expect(listToasts()).toEqual(['Copied']);
  });

  test('copies the whole clean URL of a link in a screenshot', async () => {
    await launchWithScreenshots(`Order again at ${TRACKED_LINK}`);

    await pressRow(LINK_TITLE);

    expect(device.clipboard.text).toBe(CLEAN_LINK);
  });

  test('announces its toast to screen readers', async () => {
    await launchWithScreenshots(BOOKING_TEXT);
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressRow(CODE);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Copied'],
    ]);
  });

  test('shows its toast for two seconds', async () => {
    await launchWithScreenshots(BOOKING_TEXT);
    await pressRow(CODE);

    await advanceTimers(2_000);

    expect(listToasts()).toEqual([]);
  });
});

describe('the quick action', () => {
  const mapsPrefix = Platform.select({
    ios: 'https://maps.apple.com/?q=',
    android: 'geo:0,0?q=',
  });

  test.each([
    ['Call', `Call ${PHONE}`, 'tel:+15550102288'],
    ['Open', `Order again at ${TRACKED_LINK}`, CLEAN_LINK],
    ['Email', 'Write to help+eu@shop.example', 'mailto:help%2Beu@shop.example'],
    ['Map', 'Meet at 221 Baker Street', `${mapsPrefix}221%20Baker%20Street`],
  ])(
    '%s hands the value in "%s" to another app',
    async (verb, text, expectedUrl) => {
      await launchWithScreenshots(text);

      await pressButton(`${verb} ${listRowValues()[0]}`);

      expect(device.externalActions.openUrl.mock.calls).toEqual([
        [expectedUrl],
      ]);
    },
  );

  test.each([
    ['code', `Booking ref ${CODE}`, CODE],
    ['tracking number', 'UPS 1Z999AA10123456784', '1Z999AA10123456784'],
    ['Wi-Fi password', 'Wi-Fi: Harbour\nPassword: seaView42', 'seaView42'],
  ])('copies a %s', async (_kind, text, value) => {
    await launchWithScreenshots(text);

    await pressButton(`Copy ${value}`);

    expect(device.clipboard.text).toBe(value);
  });

  test('opens a cleaned link', async () => {
    await launchWithClipboard(TRACKED_LINK);

    await pressButton(`Open ${LINK_TITLE}`);

    expect(device.externalActions.openUrl).toHaveBeenCalledWith(CLEAN_LINK);
  });

  test('copies a phone number on a device that cannot call', async () => {
    device.externalActions.canCall.mockResolvedValue(false);
    await launchWithScreenshots(BOOKING_TEXT);

    await pressButton(`Copy ${PHONE}`);

    expect(device.clipboard.text).toBe(PHONE);
    expect(queryButton(`Call ${PHONE}`)).toBeNull();
  });

  test('copies the value and says so when no app accepts it', async () => {
    device.externalActions.openUrl.mockRejectedValue(new Error('No handler'));
    await launchWithScreenshots(BOOKING_TEXT);

    await pressButton(`Call ${PHONE}`);

    expect(device.clipboard.text).toBe(PHONE);
    expect(listToasts()).toEqual([
      'No app could open this, so it was copied instead.',
    ]);
    expectLoggedFailure();
  });
});

describe('pinning', () => {
  beforeEach(() =>
    launchWithScreenshots('Code 111111', 'Code 222222', 'Code 333333'),
  );

  test('puts the latest pin first', async () => {
    await pressButton('Pin 222222');
    device.clock.advance(1000);
    await pressButton('Pin 111111');

    expect(listRowValues()).toEqual(['111111', '222222', '333333']);
  });

  test('is confirmed with a toast', async () => {
    await pressButton('Pin 111111');

    expect(listToasts()).toEqual(['Pinned to top']);
  });

  test('is reversed by Unpin', async () => {
    await pressButton('Pin 111111');

    await pressButton('Unpin 111111');

    expect(listRowValues()).toEqual(['333333', '222222', '111111']);
  });

  test('shows an error and changes nothing when the save fails', async () => {
    rejectWrites();

    await pressButton('Pin 111111');

    expect(listToasts()).toEqual([SAVE_FAILED_MESSAGE]);
    expect(getButton('Pin 111111')).toBeOnTheScreen();
    expectLoggedFailure();
  });
});

describe("a row's source", () => {
  test('opens Capture detail from the kind icon', async () => {
    await launchWithScreenshots(BOOKING_TEXT);

    await pressButton(`Details for ${CODE}`);

    expect(getHeading('Capture')).toBeOnTheScreen();
  });

  test('opens Link detail from the badge, without copying', async () => {
    await launchWithClipboard(TRACKED_LINK);
    device.clipboard.writeText.mockClear();

    await pressElement(screen.getByText(/^2 removed/));

    expect(getHeading('2 trackers removed')).toBeOnTheScreen();
    expect(device.clipboard.writeText).not.toHaveBeenCalled();
  });
});

describe("a row's relative time", () => {
  beforeEach(() => launchWithScreenshots(BOOKING_TEXT));

  test("follows the item's label", () => {
    expect(getRowBody(CODE)).toHaveTextContent(/Booking ref · now$/);
  });

  test('advances while the app is open', async () => {
    device.clock.advance(MINUTE_MS);
    await advanceTimers(MINUTE_MS);

    expect(getRowBody(CODE)).toHaveTextContent(/1m ago$/);
  });

  test('is current as soon as the user returns', async () => {
    await leaveApp();
    device.clock.advance(3 * HOUR_MS);
    await returnToApp();

    expect(getRowBody(CODE)).toHaveTextContent(/3h ago$/);
  });
});
