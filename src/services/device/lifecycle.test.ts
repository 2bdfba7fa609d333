import {
  resetDevice,
  setAppState,
  shareToApp,
} from '../../../test/deviceDoubles';
import { lifecycle } from './lifecycle';

beforeEach(resetDevice);

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the app state %s as %s', (appState, expected) => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  setAppState(appState);

  expect(listener.mock.calls).toEqual([[expected]]);
  expect(lifecycle.getState()).toBe(expected);
});

test('reports a share as a url event', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  shareToApp('https://news.example');

  expect(listener.mock.calls).toEqual([['url']]);
});

test('stops notifying an unsubscribed listener', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener)();

  setAppState('background');
  shareToApp('https://news.example');

  expect(listener).not.toHaveBeenCalled();
});
