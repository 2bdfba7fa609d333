import { resetDevice, setSystemColorScheme } from '../../../test/deviceDoubles';
import { appearance } from './appearance';

function waitForChange() {
  return new Promise(resolve => {
    const unsubscribe = appearance.subscribe(() => resolve(unsubscribe()));
  });
}

beforeEach(resetDevice);

test('follows the system scheme', async () => {
  const change = waitForChange();

  setSystemColorScheme('dark');
  await change;

  expect(appearance.getColorScheme()).toBe('dark');
});

test('overrides the system scheme in a manual mode', async () => {
  appearance.setThemeMode('dark');
  await waitForChange();

  expect(appearance.getColorScheme()).toBe('dark');
});

test('returns to the system scheme after a manual mode', async () => {
  appearance.setThemeMode('dark');
  await waitForChange();

  appearance.setThemeMode('system');
  await waitForChange();

  expect(appearance.getColorScheme()).toBe('light');
});

test('stops notifying an unsubscribed listener', () => {
  const listener = jest.fn();
  appearance.subscribe(listener)();

  setSystemColorScheme('dark');

  expect(listener).not.toHaveBeenCalled();
});
