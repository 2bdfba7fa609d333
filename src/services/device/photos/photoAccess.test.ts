import { device, isIos, resetDevice } from '../../../../test/deviceDoubles';
import { NativeModules } from 'react-native';
import { androidPhotoLibrary } from './androidPhotoLibrary';
import { iosPhotoLibrary } from './iosPhotoLibrary';

const photoLibrary = isIos ? iosPhotoLibrary : androidPhotoLibrary;

beforeEach(resetDevice);

test.each([
  ['full', 'full'],
  ['limited', 'limited'],
  ['notAsked', isIos ? 'notAsked' : 'notGranted'],
  ['denied', isIos ? 'denied' : 'notGranted'],
])('reports %s access as %s without a prompt', async (access, expected) => {
  device.photoAccess = access;

  expect(await photoLibrary.getAccess()).toBe(expected);
  expect(device.photoPromptCount).toBe(0);
});

test.each(['full', 'limited'])('obtains %s access', async answer => {
  device.photoPromptAnswer = answer;

  await photoLibrary.requestAccess();

  expect(await photoLibrary.getAccess()).toBe(answer);
});

test('opens the selection picker under limited access', async () => {
  device.photoAccess = 'limited';

  await photoLibrary.manageSelection();

  expect(device.photoPromptCount).toBe(1);
});

if (isIos) {
  test('reports restricted access as denied', async () => {
    jest
      .spyOn(NativeModules.RNPermissions, 'check')
      .mockResolvedValueOnce('unavailable');

    expect(await photoLibrary.getAccess()).toBe('denied');
  });
} else {
  test.each([24, 32, 33, 34, 37])(
    'obtains full access on API level %i',
    async apiLevel => {
      device.androidApiLevel = apiLevel;

      await photoLibrary.requestAccess();

      expect(await photoLibrary.getAccess()).toBe('full');
    },
  );
}
