import {
  device,
  isIos,
  resetDevice,
  shareToApp,
} from '../../../test/deviceDoubles';
import { openDeviceDatabase } from '../../database/openDeviceDatabase';
import { createDeviceServices } from './createDeviceServices';

const services = createDeviceServices(openDeviceDatabase);

beforeEach(resetDevice);

test('excludes the database directory from iOS backups', async () => {
  await services.openDatabase();

  expect(device.backupExcludedDirectoryNames).toEqual(
    isIos ? ['database'] : [],
  );
});

test("uses the platform's photo library", () => {
  expect(services.photoLibrary.getImageUri('7')).toBe(
    isIos ? 'ph://7' : 'content://media/external/images/media/7',
  );
});

test('keeps a share queued until it is deleted', async () => {
  shareToApp('first');
  shareToApp('second');

  const [first, second] = await services.shareInbox.listPendingShares();
  await services.shareInbox.deletePendingShare(first.id);

  expect(second.text).toBe('second');
  expect(await services.shareInbox.listPendingShares()).toEqual([second]);
});

test.each([
  ['GB', 'GB'],
  ['419', undefined],
  ['', undefined],
])('reports the locale region %p as %p', (regionCode, expected) => {
  device.regionCode = regionCode;

  expect(services.getRegionCode()).toBe(expected);
});

test('plays the system haptics', () => {
  services.haptics.playSuccess();
  services.haptics.playSelection();

  expect(device.hapticTypes).toEqual(['notificationSuccess', 'selection']);
});
