import { device, resetDevice } from '../../../test/deviceDoubles';
import { externalActions } from './externalActions';

beforeEach(resetDevice);

test.each([
  [['tel'], true],
  [['https'], false],
])('with handlers for %j, canCall is %p', async (schemes, expected) => {
  device.openableSchemes = schemes;

  expect(await externalActions.canCall()).toBe(expected);
});

test('opens a URL unchanged', async () => {
  await externalActions.openUrl('http://shop.example/?q=a%26b#top');

  expect(device.openedUrls).toEqual(['http://shop.example/?q=a%26b#top']);
});

test('rejects when no app opens the URL', async () => {
  device.openableSchemes = [];

  await expect(externalActions.openUrl('geo:0,0?q=x')).rejects.toThrow();
});

test('shares text as the only item', async () => {
  await externalActions.shareText('https://shop.example');

  expect(device.sharedContents).toEqual([{ message: 'https://shop.example' }]);
});

test('opens the system settings', async () => {
  await externalActions.openSystemSettings();

  expect(device.settingsOpenCount).toBe(1);
});
