import { logError } from './logError';

afterEach(() => jest.restoreAllMocks());

test.each([
  [new TypeError('https://private.example'), 'save failed with TypeError'],
  ['https://private.example', 'save failed with string'],
])('logs the type of %p but not its content', (error, expected) => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  logError('save', error);

  expect(warn.mock.calls).toEqual([[expected]]);
});
