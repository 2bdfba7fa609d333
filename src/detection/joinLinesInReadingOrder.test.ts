import { joinLinesInReadingOrder } from './joinLinesInReadingOrder';

const createLine = (text, left, top, height = 20) => ({
  text,
  left,
  top,
  width: 100,
  height,
});

test('orders rows from top to bottom', () => {
  expect(
    joinLinesInReadingOrder([
      createLine('second', 0, 30),
      createLine('first', 200, 0),
    ]),
  ).toBe('first\nsecond');
});

test('joins the lines of a row from left to right', () => {
  expect(
    joinLinesInReadingOrder([
      createLine('value', 200, 0),
      createLine('Label', 0, 4),
    ]),
  ).toBe('Label value');
});

test('keeps rows apart when their frames overlap slightly', () => {
  expect(
    joinLinesInReadingOrder([
      createLine('first', 200, 0),
      createLine('second', 0, 16),
    ]),
  ).toBe('first\nsecond');
});

test('does not merge two rows beside one tall line', () => {
  const lines = [
    createLine('42', 0, 0, 50),
    createLine('first', 200, 0),
    createLine('second', 200, 30),
  ];
  expect(joinLinesInReadingOrder(lines)).toBe('42 first\nsecond');
});

test('drops blank lines', () => {
  expect(joinLinesInReadingOrder([createLine(' ', 0, 0)])).toBe('');
});
