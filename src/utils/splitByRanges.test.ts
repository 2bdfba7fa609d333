import { splitByRanges } from './splitByRanges';

const TEXT = 'abcdefgh';

function toRange([start, end]: number[]) {
  return { start, end };
}

/** Joins the segments, with brackets around those in a range. */
function formatSegments(ranges: number[][], window = [0, TEXT.length]): string {
  return splitByRanges(TEXT, ranges.map(toRange), toRange(window))
    .map(({ text, isInRange }) => (isInRange ? `[${text}]` : text))
    .join('');
}

test('returns each segment with its start index', () => {
  expect(splitByRanges(TEXT, [toRange([2, 4])], toRange([0, 8]))).toEqual([
    { start: 0, text: 'ab', isInRange: false },
    { start: 2, text: 'cd', isInRange: true },
    { start: 4, text: 'efgh', isInRange: false },
  ]);
});

test('returns the whole text when there are no ranges', () => {
  expect(formatSegments([])).toBe(TEXT);
});

test('accepts ranges in any order', () => {
  expect(
    formatSegments([
      [6, 8],
      [0, 2],
    ]),
  ).toBe('[ab]cdef[gh]');
});

test('keeps adjacent ranges separate', () => {
  expect(
    formatSegments([
      [1, 3],
      [3, 5],
    ]),
  ).toBe('a[bc][de]fgh');
});

test('clips ranges to the window', () => {
  expect(
    formatSegments(
      [
        [0, 3],
        [5, 8],
      ],
      [2, 6],
    ),
  ).toBe('[c]de[f]');
});

test('omits ranges outside the window', () => {
  expect(
    formatSegments(
      [
        [0, 1],
        [7, 8],
      ],
      [2, 6],
    ),
  ).toBe('cdef');
});
