import { formatCount } from './formatCount';

test.each([
  [0, '0 trackers'],
  [1, '1 tracker'],
  [2, '2 trackers'],
  [8000, '8,000 trackers'],
])('formats %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'tracker')).toBe(expected);
});
