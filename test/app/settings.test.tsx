import { screen } from '@testing-library/react-native';
import { listTrackerFamilies } from '../../src/links/listTrackerFamilies';
import { PALETTES } from '../../src/theme/palettes';
import { expectLoggedFailure } from './support/consoleGuard';
import { rejectWrites } from './support/database';
import {
  device,
  launchApp,
  launchWithClipboard,
  reopenApp,
  restartApp,
  takeScreenshots,
} from './support/device';
import {
  getButton,
  getHeading,
  getOption,
  listCardTexts,
  listFamilyNames,
  listRowValues,
  listToasts,
  queryButton,
} from './support/queries';
import {
  BOOKING_TEXT,
  CODE,
  LINK_TITLE,
  PHONE,
  SAVE_FAILED_MESSAGE,
  TRACKED_LINK,
} from './support/samples';
import {
  enterSearch,
  openTab,
  pressButton,
  pressElement,
  selectOption,
} from './support/userActions';

const AUTO_CLEAN = /Auto-clean clipboard/;
const AUTO_IMPORT = /Auto-import screenshots/;

function getSwitch(name: RegExp) {
  return screen.getByRole('switch', { name });
}

async function openSettings(): Promise<void> {
  await launchApp();
  await pressButton('Settings');
}

test('a fresh install has both toggles on and the System theme', async () => {
  await openSettings();

  expect(getSwitch(AUTO_CLEAN)).toBeChecked();
  expect(getSwitch(AUTO_IMPORT)).toBeChecked();
  expect(getOption('System')).toBeChecked();
  expect(screen.getByText('Nothing leaves this device.')).toBeOnTheScreen();
});

describe('the toggles', () => {
  beforeEach(openSettings);

  test('auto-clean off stops clipboard reads, also after a restart', async () => {
    await pressElement(getSwitch(AUTO_CLEAN));
    expect(getSwitch(AUTO_CLEAN)).not.toBeChecked();
    device.clipboard.readText.mockClear();

    await reopenApp();
    await restartApp();

    expect(device.clipboard.readText).not.toHaveBeenCalled();
  });

  test('auto-import off leaves screenshots until "Import now"', async () => {
    await pressElement(getSwitch(AUTO_IMPORT));
    await pressButton('Back');
    await openTab('Captures');
    takeScreenshots('Note 1');

    await reopenApp();
    expect(listCardTexts()).toEqual([]);

    await pressButton('Import now');
    expect(listCardTexts()).toEqual(['Note 1']);
  });

  test('a failed save shows an error and leaves the toggle on', async () => {
    rejectWrites();

    await pressElement(getSwitch(AUTO_CLEAN));

    expect(getSwitch(AUTO_CLEAN)).toBeChecked();
    expect(listToasts()).toEqual([SAVE_FAILED_MESSAGE]);
    expectLoggedFailure();
  });
});

describe('the theme', () => {
  test('Light overrides a dark device', async () => {
    device.appearance.setSystemScheme('dark');
    await openSettings();

    await selectOption('Light');

    expect(getHeading('Settings')).toHaveStyle({ color: PALETTES.light.text });
  });

  test('is applied to native dialogs', async () => {
    await openSettings();

    await selectOption('Dark');

    expect(device.appearance.setThemeMode).toHaveBeenLastCalledWith('dark');
  });

  test('is kept after a restart', async () => {
    await openSettings();
    await selectOption('Dark');

    await restartApp();

    expect(getHeading('Lifted')).toHaveStyle({ color: PALETTES.dark.text });
  });
});

describe('the photo access row', () => {
  test.each([
    ['full', 'Full', () => device.externalActions.openSystemSettings],
    ['denied', 'Off', () => device.externalActions.openSystemSettings],
    ['limited', 'Limited', () => device.photoLibrary.manageSelection],
    ['notAsked', 'Not set', () => device.photoLibrary.requestAccess],
  ])(
    'shows %s access as "%s" and opens the fitting system UI',
    async (access, status, getExpectedAction) => {
      device.photoLibrary.access = access;
      await openSettings();
      expect(screen.getByText(status)).toBeOnTheScreen();

      await pressButton(/Photo access/);

      expect(getExpectedAction()).toHaveBeenCalledTimes(1);
    },
  );
});

describe('the paste prompt row', () => {
  test('opens the system settings', async () => {
    await openSettings();

    await pressButton(/Skip the paste prompt/);

    expect(device.externalActions.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('is absent on a device without a paste prompt', async () => {
    device.clipboard.hasPastePrompt = false;

    await openSettings();

    expect(queryButton(/paste prompt/)).toBeNull();
  });
});

describe('clearing the history', () => {
  beforeEach(async () => {
    takeScreenshots(BOOKING_TEXT, 'Note 1');
    await launchWithClipboard(TRACKED_LINK);
    await pressButton(`Pin ${PHONE}`);
    await pressButton('Settings');
  });

  test('keeps only a pinned item and the capture that owns it', async () => {
    await pressButton(/Clear unpinned history/);
    expect(listToasts()).toContain('History cleared');

    await pressButton('Back');
    expect(listRowValues()).toEqual([PHONE]);
    await openTab('Captures');
    expect(listCardTexts()).toEqual([BOOKING_TEXT]);
  });

  test('changes nothing when it is cancelled', async () => {
    device.confirmationDialog.confirm.mockResolvedValue(false);

    await pressButton(/Clear unpinned history/);
    await pressButton('Back');

    expect(listRowValues()).toEqual([PHONE, LINK_TITLE, CODE]);
  });

  test('shows an error when the save fails', async () => {
    rejectWrites();

    await pressButton(/Clear unpinned history/);

    expect(listToasts()).toContain(SAVE_FAILED_MESSAGE);
    expectLoggedFailure();
  });
});

test('the tracker families row shows the number of bundled families', async () => {
  await openSettings();

  expect(getButton(/Tracker families covered/)).toHaveTextContent(
    new RegExp(`covered${listTrackerFamilies().length}\\D*$`),
  );
});

describe('the tracker family list', () => {
  function getFamilyName(key: string): string {
    return listTrackerFamilies().find(({ keys }) => keys.includes(key)).name;
  }

  beforeEach(async () => {
    await openSettings();
    await pressButton(/Tracker families covered/);
  });

  test('starts with the best-known family that applies on every site', () => {
    expect(getHeading('On every site')).toBeOnTheScreen();
    expect(listFamilyNames()[0]).toBe('Campaign tags');
  });

  test('shows all the parameters of a long family on request', async () => {
    const { keys } = listTrackerFamilies().find(
      ({ name }) => name === 'Google Ads',
    );
    const lastKey = new RegExp(` ${keys.at(-1)}$`);
    expect(screen.queryByText(lastKey)).toBeNull();

    await pressButton(/^Google Ads/);

    expect(screen.getByText(lastKey)).toBeOnTheScreen();
  });

  test('finds a family by a parameter, in any case', async () => {
    await enterSearch('MSCLKID');

    expect(listFamilyNames()).toEqual([getFamilyName('msclkid')]);
  });

  test('finds a prefix family by a parameter that it covers', async () => {
    await enterSearch('utm_source');

    expect(listFamilyNames()).toContain(getFamilyName('utm_*'));
  });

  test('finds a family by its site', async () => {
    await enterSearch('netflix.com');

    expect(getHeading('On specific sites')).toBeOnTheScreen();
    expect(listFamilyNames()).toEqual(['Netflix']);
  });

  test('returns from no results with "Show all"', async () => {
    const initialNames = listFamilyNames();
    await enterSearch('no-such-tracker');
    expect(getHeading('No results')).toBeOnTheScreen();

    await pressButton('Show all');

    expect(listFamilyNames()[0]).toBe(initialNames[0]);
  });
});
