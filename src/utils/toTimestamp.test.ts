import { toTimestamp } from './toTimestamp';

test('formats a time in UTC with milliseconds', () => {
  expect(toTimestamp(Date.UTC(2027, 2, 5, 9, 4, 0, 7))).toBe(
    '2027-03-05T09:04:00.007Z',
  );
});
