import { removeBackground } from './removeBackground';

const LUMINANCES = { ' ': 255, '#': 0 };
const MIN_BACKGROUND_AREA = 6;

function processRows(rows) {
  const width = rows[0].length;
  const pixels = Uint8ClampedArray.from(
    rows.join(''),
    character => LUMINANCES[character],
  );
  const result = removeBackground({ pixels, width }, MIN_BACKGROUND_AREA);
  const characters = Array.from(result.pixels, luminance =>
    luminance < 128 ? '#' : ' ',
  ).join('');
  return rows.map((_, index) =>
    characters.slice(index * width, (index + 1) * width),
  );
}

test('keeps dark text on a light background', () => {
  const rows = ['     ', ' ##  ', '     '];

  expect(processRows(rows)).toEqual(rows);
});

test('inverts light text on a dark background', () => {
  expect(processRows(['#####', '#  ##', '#####'])).toEqual([
    '     ',
    ' ##  ',
    '     ',
  ]);
});

test('removes a dark button and keeps its label', () => {
  expect(
    processRows(['      ', ' #### ', ' #  # ', ' #### ', '      ']),
  ).toEqual(['      ', '      ', '  ##  ', '      ', '      ']);
});

test('erases a textured photo', () => {
  const width = 128;
  const texture = Uint8ClampedArray.from(
    { length: width * width },
    (_, index) => (index * 37) % 251,
  );

  const { pixels } = removeBackground(
    { pixels: texture, width },
    MIN_BACKGROUND_AREA,
  );

  expect(new Set(pixels)).toEqual(new Set([255]));
});
