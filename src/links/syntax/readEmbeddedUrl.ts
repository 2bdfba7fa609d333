/** Whitespace, controls, zero-width and bidirectional marks, and angle brackets end a URL in prose. */
const TERMINATOR_PATTERN =
  // eslint-disable-next-line no-control-regex
  /[\x00-\x20\s<>\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/;
/** CJK text has no spaces. Punctuation after another CJK character may be part of a page title. */
const CJK_PUNCTUATION_PATTERN = /[!-~][，。、；：！？（）「」『』【】《》]/;
/** Encyclopedia titles such as `Washington,_D.C.` and `Apple_Inc.` end with a period. */
const ABBREVIATION_PATTERN = /_(?:(?:[A-Z]\.){2,4}|(?:Inc|Ltd|Co|Jr|Sr)\.)$/;
const MAX_ABBREVIATION_LENGTH = 9;
const TRAILING_PUNCTUATION = '.,;:!?…\'"‘’“”«»`*';
/** Bounds the interpreted work on a very long run of punctuation. */
const MAX_TRAILING_PUNCTUATION_LENGTH = 100;

const CLOSING_DELIMITERS: Readonly<Record<string, string>> = {
  '(': ')',
  '[': ']',
  '{': '}',
  '"': '"',
  '`': '`',
  '“': '”',
  '«': '»',
  '「': '」',
  '（': '）',
};
const BRACKET_PAIRS = ['()', '[]', '{}'];

/** Returns the index of the first `closing` that no `opening` of `token` precedes, or -1. */
function findUnmatched(token: string, opening: string, closing: string) {
  if (!token.includes(closing)) {
    return -1;
  }
  let depth = 0;
  for (let index = 0; index < token.length; index += 1) {
    if (token[index] === closing) {
      if (depth === 0) {
        return index;
      }
      depth -= 1;
    } else if (token[index] === opening) {
      depth += 1;
    }
  }
  return -1;
}

function trimTrailingPunctuation(token: string): string {
  const unmatchedIndexes = BRACKET_PAIRS.map(pair =>
    findUnmatched(token, pair.charAt(0), pair.charAt(1)),
  );
  const isPunctuation = (index: number) =>
    unmatchedIndexes.includes(index) ||
    (TRAILING_PUNCTUATION.includes(token.charAt(index)) &&
      !ABBREVIATION_PATTERN.test(
        token.slice(
          Math.max(0, index + 1 - MAX_ABBREVIATION_LENGTH),
          index + 1,
        ),
      ));
  const minimumEnd = Math.max(
    0,
    token.length - MAX_TRAILING_PUNCTUATION_LENGTH,
  );
  let end = token.length;
  while (end > minimumEnd && isPunctuation(end - 1)) {
    end -= 1;
  }
  return token.slice(0, end);
}

/**
 * Returns the URL at the start of `text` without the punctuation of the surrounding sentence.
 * `precedingCharacter` tells whether the URL is enclosed in quotes or brackets.
 */
export function readEmbeddedUrl(
  text: string,
  precedingCharacter: string,
): string {
  const terminatorIndex = text.search(TERMINATOR_PATTERN);
  const token = terminatorIndex < 0 ? text : text.slice(0, terminatorIndex);
  if (precedingCharacter === '<' && text[terminatorIndex] === '>') {
    return token;
  }
  const closing = CLOSING_DELIMITERS[precedingCharacter];
  const closingIndex =
    closing === undefined
      ? -1
      : findUnmatched(token, precedingCharacter, closing);
  const enclosed = closingIndex < 0 ? token : token.slice(0, closingIndex);
  const cjkIndex = enclosed.search(CJK_PUNCTUATION_PATTERN);
  return trimTrailingPunctuation(
    cjkIndex < 0 ? enclosed : enclosed.slice(0, cjkIndex + 1),
  );
}
