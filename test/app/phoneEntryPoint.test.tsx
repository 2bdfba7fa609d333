import { device, resetDevice, shareToApp } from '../deviceDoubles';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import './support/consoleGuard';
import { CLEAN_URL, TRACKED_URL } from './support/samples';
import './support/timers';

beforeEach(resetDevice);

test('the component that index.js registers cleans a shared link', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [registeredName, getComponent] = registerComponent.mock.lastCall;
  const PhoneApp = getComponent();
  shareToApp(TRACKED_URL);

  await render(<PhoneApp />);

  expect(registeredName).toBe(appName);
  expect(
    await screen.findByRole('heading', { name: '2 trackers removed' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(CLEAN_URL)).toBeOnTheScreen();
  expect(device.clip).toEqual({ text: CLEAN_URL });
  expect(device.pendingShares).toEqual([]);
});
