import { createSectionRows } from './createSectionRows';

function groupByInitial(words: string[]) {
  return createSectionRows(
    words,
    word => word,
    word => word[0],
  );
}

test('returns no rows for no items', () => {
  expect(groupByInitial([])).toEqual([]);
});

test('puts a header before each run of equal section keys', () => {
  const rows = groupByInitial(['ant', 'ape', 'bee']);

  expect(rows.map(row => row.key)).toEqual([
    'header:a',
    'ant',
    'ape',
    'header:b',
    'bee',
  ]);
});

test('gives a header the first item of its section', () => {
  const [header] = groupByInitial(['ant', 'ape']);

  expect(header).toMatchObject({ type: 'header', firstItem: 'ant' });
});

test('marks the first and the last item of each section', () => {
  const rows = groupByInitial(['ant', 'ape', 'asp', 'bee']);

  expect(rows.filter(row => row.type === 'item')).toMatchObject([
    { item: 'ant', isFirst: true, isLast: false },
    { item: 'ape', isFirst: false, isLast: false },
    { item: 'asp', isFirst: false, isLast: true },
    { item: 'bee', isFirst: true, isLast: true },
  ]);
});
