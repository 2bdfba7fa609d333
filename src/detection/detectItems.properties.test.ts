import fc from 'fast-check';
import { detectItems } from './detectItems';

const RUN_OPTIONS = { seed: 20_270_110, numRuns: 1_000 };

const fragments = fc.constantFrom(
  'Booking ref',
  'Your code is',
  'Order #',
  'Tracking number',
  'Call',
  'Wi-Fi password:',
  'Network',
  '验证码',
  'T8WM3D',
  '508 113',
  '702-5518203',
  '+44 20 7946 0123',
  '(206) 555-0173',
  '1Z999AA10123456784',
  'https://example.com/a-',
  'example.com/b?utm_source=c',
  'desk@mail.',
  'desk@example.org',
  '48 Linden Ave',
  'Salem, OR 97301',
  'oat-milk77',
  '2027-01-10',
  '$12.50',
  'İstanbul',
);
const codeUnits = fc
  .oneof(
    fc.integer({ min: 0, max: 0x7f }),
    fc.integer({ min: 0xd800, max: 0xdfff }),
    fc.integer({ min: 0, max: 0xffff }),
  )
  .map(codeUnit => String.fromCharCode(codeUnit));
const separators = fc.constantFrom(' ', '\n', ', ', ': ', '');

function joinPairs(first, second) {
  return fc
    .array(fc.tuple(first, second), { maxLength: 12, size: 'max' })
    .map(pairs => pairs.flat().join(''));
}

const plainTexts = joinPairs(fragments, separators);
const noisyTexts = joinPairs(
  fc.oneof(fragments, fc.string({ unit: codeUnits })),
  fc.oneof(separators, codeUnits),
);

function assertProperty(texts, predicate) {
  fc.assert(fc.property(texts, predicate), RUN_OPTIONS);
}

function getItemsWithoutSource(text) {
  return detectItems(text, 'US').map(({ kind, normalized, label }) => ({
    kind,
    normalized,
    label,
  }));
}

test('accepts any text and region code', () => {
  assertProperty(
    fc.tuple(noisyTexts, fc.string({ maxLength: 3 })),
    ([text, regionCode]) => {
      expect(() => detectItems(text, regionCode)).not.toThrow();
    },
  );
});

test('each value is the trimmed, non-empty substring at startIndex', () => {
  assertProperty(noisyTexts, text => {
    for (const { value, startIndex } of detectItems(text, 'US')) {
      expect(text.slice(startIndex, startIndex + value.length)).toBe(value);
      expect(value).toMatch(/^\S(?:[^]*\S)?$/);
    }
  });
});

test('items are sorted and do not overlap', () => {
  assertProperty(noisyTexts, text => {
    let endIndex = 0;
    for (const { value, startIndex } of detectItems(text, 'US')) {
      expect(startIndex).toBeGreaterThanOrEqual(endIndex);
      endIndex = startIndex + value.length;
    }
  });
});

test('items are unique by kind and normalized form', () => {
  assertProperty(noisyTexts, text => {
    const keys = detectItems(text, 'US').map(
      ({ kind, normalized }) => `${kind} ${normalized}`,
    );
    expect(keys).toEqual([...new Set(keys)]);
  });
});

test.each([
  ['no-break spaces', / /g, '\u00a0'],
  ['narrow no-break spaces', / /g, '\u202f'],
  ['double spaces', / /g, '  '],
  ['en dashes', /-/g, '\u2013'],
  ['non-breaking hyphens', /-/g, '\u2011'],
  ['CRLF', /\n/g, '\r\n'],
])(
  'text with %s has the same items as plain text',
  (_name, pattern, replacement) => {
    assertProperty(plainTexts, text => {
      expect(getItemsWithoutSource(text.replace(pattern, replacement))).toEqual(
        getItemsWithoutSource(text),
      );
    });
  },
);
