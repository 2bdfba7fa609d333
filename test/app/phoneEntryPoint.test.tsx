import {
  device,
  moveToBackground,
  moveToForeground,
  resetDevice,
  shareToApp,
} from '../deviceDoubles';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import './support/consoleGuard';
import { CLEAN_LINK, TRACKED_LINK } from './support/samples';
import './support/timers';

let registeredName;
let PhoneApp;

beforeAll(async () => {
  await resetDevice();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, getComponent] = registerComponent.mock.lastCall;
  registeredName = name;
  PhoneApp = getComponent();
});

beforeEach(resetDevice);

test('index.js registers the name that the native projects launch', () => {
  expect(registeredName).toBe(appName);
});

test('the phone app cleans a link that is shared while it is closed', async () => {
  shareToApp(TRACKED_LINK);

  await render(<PhoneApp />);

  expect(
    await screen.findByRole('heading', { name: '2 trackers removed' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(CLEAN_LINK)).toBeOnTheScreen();
  expect(device.clip).toEqual({ text: CLEAN_LINK });
  expect(device.pendingShares).toEqual([]);
});

test('the phone app cleans a link that is copied while it is in the background', async () => {
  await render(<PhoneApp />);
  await screen.findByText('Nothing lifted yet');
  await act(async () => moveToBackground());
  device.clip = { text: TRACKED_LINK };

  await act(async () => moveToForeground());

  expect(await screen.findByText(/^Removed 2/)).toBeOnTheScreen();
  expect(device.clip).toEqual({ text: CLEAN_LINK });
});
