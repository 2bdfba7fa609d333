import { formatRemovedParams } from './formatRemovedParams';

test.each([
  [['a'], 'Removed 1: a'],
  [['a', 'b', 'c'], 'Removed 3: a, b, c'],
  [['a', 'b', 'c', 'd'], 'Removed 4: a, b, c +1'],
])('formats %j as "%s"', (names, expected) => {
  expect(formatRemovedParams(names)).toBe(expected);
});
