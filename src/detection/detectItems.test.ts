import { detectItems } from './detectItems';
import { MAX_TEXT_LENGTH } from './limits';

const padTo = (endIndex, text) => text.padStart(endIndex, '\n');

test('returns each item with its index, normalized form and label', () => {
  expect(detectItems('Booking ref K7QX2M, call +1 555 010 2288', 'US')).toEqual(
    [
      {
        kind: 'confirmation',
        value: 'K7QX2M',
        normalized: 'K7QX2M',
        startIndex: 12,
        label: 'Booking ref',
      },
      {
        kind: 'phone',
        value: '+1 555 010 2288',
        normalized: '+15550102288',
        startIndex: 25,
        label: null,
      },
    ],
  );
});

test('returns nothing for empty text', () => {
  expect(detectItems('')).toEqual([]);
});

test('keeps the source characters in value', () => {
  expect(
    detectItems('Ship to\r\n\r\n48\u00a0Linden  Ave\r\nSalem, OR 97301\r\n'),
  ).toMatchObject([
    {
      value: '48\u00a0Linden  Ave\r\nSalem, OR 97301',
      startIndex: 11,
      normalized: '48 Linden Ave, Salem, OR 97301',
    },
  ]);
});

test('merges two spellings of one item into the first', () => {
  expect(detectItems('(206) 555-0173 or +1 206 555 0173', 'US')).toMatchObject([
    { value: '(206) 555-0173' },
  ]);
});

test('gives a merged item the label of a later occurrence', () => {
  expect(detectItems('T8WM3D\nBooking ref T8WM3D')).toMatchObject([
    { startIndex: 0, label: 'Booking ref' },
  ]);
});

test.each([
  ['https://example.com/1Z999AA10123456784', 'url'],
  ['2065550173@example.com', 'email'],
  ['Order 1Z999AA10123456784', 'tracking'],
  ['Reference +442079460123', 'phone'],
  ['Wi-Fi passcode: 77309124', 'wifi'],
])('resolves the overlap in %j to %s', (text, kind) => {
  expect(detectItems(text, 'US')).toMatchObject([{ kind }]);
});

test('finds an item that ends at MAX_TEXT_LENGTH', () => {
  expect(
    detectItems(`${padTo(MAX_TEXT_LENGTH, 'Code: 604417')}\nmore`),
  ).toMatchObject([{ value: '604417' }]);
});

test.each(['Code: 604417', `https://example.com/${'a'.repeat(2_000)}`])(
  'drops an item that crosses MAX_TEXT_LENGTH (%#)',
  text => {
    expect(detectItems('\n'.repeat(MAX_TEXT_LENGTH - 10) + text)).toEqual([]);
  },
);

test('ignores an item after MAX_TEXT_LENGTH', () => {
  expect(detectItems(padTo(MAX_TEXT_LENGTH + 100, 'Code: 604417'))).toEqual([]);
});
