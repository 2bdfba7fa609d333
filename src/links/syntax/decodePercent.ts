import type { Anchor, DecodedText } from './decodedText';

const TAIL = '%[89ab][0-9a-f]';
/** One well-formed UTF-8 sequence (RFC 3629, section 4), excluding ASCII controls and space. */
const ESCAPED_CHARACTER_PATTERN = new RegExp(
  [
    '%(?:2[1-9a-f]|[3-6][0-9a-f]|7[0-9a-e])',
    `%(?:c[2-9a-f]|d[0-9a-f])${TAIL}`,
    `%(?:e0%[ab][0-9a-f]|e[1-9abcef]${TAIL}|ed%[89][0-9a-f])${TAIL}`,
    `%(?:f0%[9ab][0-9a-f]|f[1-3]${TAIL}|f4%8[0-9a-f])${TAIL}${TAIL}`,
  ].join('|'),
  'gi',
);
const WHITESPACE_PATTERN = /\s/;
const ASCII_ESCAPE_LENGTH = 3;

/**
 * Percent-decodes `source` once. Malformed escapes, whitespace and control characters stay
 * encoded, so a decoded URL is still one token.
 */
export function decodePercent(source: string): DecodedText {
  const anchors: Anchor[] = [];
  let removedLength = 0;
  const text = source.replace(
    ESCAPED_CHARACTER_PATTERN,
    (escape: string, index: number) => {
      const character = decodeURIComponent(escape);
      if (
        escape.length > ASCII_ESCAPE_LENGTH &&
        WHITESPACE_PATTERN.test(character)
      ) {
        return escape;
      }
      const sourceIndex = index + escape.length;
      removedLength += escape.length - character.length;
      anchors.push({ textIndex: sourceIndex - removedLength, sourceIndex });
      return character;
    },
  );
  return { text, anchors };
}
