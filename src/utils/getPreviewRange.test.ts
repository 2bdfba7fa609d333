import { getPreviewRange } from './getPreviewRange';

const LINES = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'Café'];

function getPreviewLines(lines: string[], searchTerms: string[] = []) {
  const text = lines.join('\n');
  const { start, end } = getPreviewRange(text, searchTerms);
  return text.slice(start, end).split('\n');
}

test('covers the first six lines', () => {
  expect(getPreviewLines(LINES)).toEqual(LINES.slice(0, 6));
});

test('is empty for empty text', () => {
  expect(getPreviewRange('', [])).toEqual({ start: 0, end: 0 });
});

test('covers at most 800 characters', () => {
  expect(getPreviewRange('a'.repeat(5000), [])).toEqual({ start: 0, end: 800 });
});

test('starts one line above the first search match', () => {
  expect(getPreviewLines(LINES, ['cafe'])).toEqual(['seven', 'Café']);
});

test('starts at the first line when nothing matches', () => {
  expect(getPreviewLines(LINES, ['nine'])).toEqual(LINES.slice(0, 6));
});

test.each(['9:41', '9:41 LTE 87%', '10:05 PM 5G'])(
  'skips the status bar "%s"',
  statusBar => {
    expect(getPreviewLines([statusBar, 'one'])).toEqual(['one']);
  },
);

test('keeps a first line that has a time and words', () => {
  expect(getPreviewLines(['9:41 Gate B12', 'one'])).toEqual([
    '9:41 Gate B12',
    'one',
  ]);
});

test('keeps a status bar that is the only line', () => {
  expect(getPreviewLines(['9:41'])).toEqual(['9:41']);
});

test('keeps a status bar that matches the search', () => {
  expect(getPreviewLines(['9:41', 'one'], ['9:41'])).toEqual(['9:41', 'one']);
});
