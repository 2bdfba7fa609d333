import { LinkifyIt } from 'linkify-it';
import { isInterfaceWord } from '../evidence/codeShapes';
import { ADDITIONAL_DOMAINS } from '../tables/topLevelDomains';
import {
  getLinePrefix,
  getTextBefore,
  isTruncated,
  matchAt,
} from '../text/spans';
import type { TextSpan } from '../types';

/** A URL or an email address. `text` has no line breaks, even if the span has. */
export interface Link extends TextSpan {
  /** `http:`, `https:`, `mailto:`, or empty for a bare domain. */
  schema: string;
}

/** linkify-it would cut a longer link, and a cut link opens the wrong page. */
const MAX_WORD_LENGTH = 10_000;
const MIN_WRAPPED_LINE_LENGTH = 24;
const LINK_HINT = /\.[A-Za-zЀ-ӿ]{2}|:\/\/|@/g;
const WORD_END = /[^\s\u3001-\u9fff]*/y;
const WORD_SEPARATOR = /[\s\u3001-\u9fff]/;
const NEXT_LINE_WORD = /\n\S{1,200}(?!\S)/y;
const STARTS_NEW_VALUE = /^(?:https?:|www\.|[\d/.:-]{3,10}$)|@|:$/i;
const INCOMPLETE_EMAIL = /\w@(?:[\w-]+\.?)?$/;
/** The start of an email address that wraps before its `@`. Without a label, a full stop ends a sentence. */
const WRAPPED_LOCAL_PART = /(?:^|\s)((?<=mail: )[a-z\d]+\.|[a-z\d]+[_-])\n$/;
const INCOMPLETE_URL =
  /(?:\.[a-z]+\/\S*[-_=&?%](?<!==)|:\/\/(?:[\w-]+[.-])?|^www\.)$/i;
const URL_WITH_PATH = /\.[a-z]+\/\S*[^.,!)]$|\.[a-z]+\/$/i;
const URL_REMAINDER =
  /^(?![\w-]+\.[a-z]{2,}(?:\/|$))(?:.*[=?%_]\w|(?!w\/|and\/or).*[a-z\d]\/|[a-z\d]+(?:-[a-z\d]+){2,}|[a-z\d-]*\.html?$|(?=.*\d)(?=.*[a-z])(?=.*[A-Z])\w{6,}$)/;
const ENDS_IN_SLUG = /[a-z\d]-[a-z\d]+$|\/$/;
const SLUG_REMAINDER = /^[a-z\d]+-[a-z\d]+$/;
const COMPLETE_HOST = /^[^/]*(?:\/\/[^/]*)?\.(?:com|org|net|edu|gov)$/i;
/** linkify-it takes no link after these, as in `Email:jo@example.com`. */
const BLOCKING_PREFIX = /^(?!mailto)[a-z-]*:(?!\/)|^['[]/i;
/** A sentence that starts without a space, as in `jo@example.com.Thanks`. */
const SENTENCE_AFTER_HOST = /(\.(?:com|org|net|edu|gov))\.(?=[A-Z][a-z]{2})/;

const linkify = new LinkifyIt({ fuzzyLink: true, urlAuth: true })
  .tlds(ADDITIONAL_DOMAINS, true)
  .add('ftp:', null)
  .add('//', null);

function isWrapped(
  word: string,
  nextWord: string,
  lineLength: number,
): boolean {
  const isCaption = /^[A-Z]/.test(nextWord) && isInterfaceWord(nextWord);
  if (isCaption || STARTS_NEW_VALUE.test(nextWord)) {
    return false;
  }
  const wordEnd = word.slice(-200);
  if (INCOMPLETE_EMAIL.test(wordEnd)) {
    return (
      /^\.?[a-z]/.test(nextWord) &&
      /\.[a-z]{2}|^(?:com|org|net)\b/.test(nextWord)
    );
  }
  const isRemainder =
    URL_REMAINDER.test(nextWord) ||
    (ENDS_IN_SLUG.test(wordEnd) && SLUG_REMAINDER.test(nextWord));
  return (
    INCOMPLETE_URL.test(wordEnd) ||
    (lineLength >= MIN_WRAPPED_LINE_LENGTH &&
      URL_WITH_PATH.test(wordEnd) &&
      isRemainder)
  );
}

/** The word around `hintIndex`, with the lines that it wraps onto. */
function readWord(text: string, hintIndex: number): TextSpan {
  let startIndex = hintIndex;
  while (startIndex > 0 && !WORD_SEPARATOR.test(text.charAt(startIndex - 1))) {
    startIndex -= 1;
  }
  let word = matchAt(text, startIndex, WORD_END);
  let endIndex = startIndex + word.length;
  const wrappedStart =
    word.includes('@') &&
    WRAPPED_LOCAL_PART.exec(getTextBefore(text, startIndex))?.[1];
  if (wrappedStart) {
    word = wrappedStart + word;
    startIndex -= wrappedStart.length + 1;
  }
  let lineLength =
    getLinePrefix(text, { startIndex, endIndex }).length + word.length;
  while (word.length <= MAX_WORD_LENGTH) {
    const nextWord = matchAt(text, endIndex, NEXT_LINE_WORD).slice(1);
    if (nextWord === '' || !isWrapped(word, nextWord, lineLength)) {
      break;
    }
    word += nextWord;
    endIndex += nextWord.length + 1;
    lineLength = nextWord.length;
  }
  return { text: word, startIndex, endIndex };
}

/** The index after `characterCount` characters from `startIndex`, not counting line breaks. */
function skipCharacters(
  text: string,
  startIndex: number,
  characterCount: number,
): number {
  let index = startIndex;
  for (let count = 0; count < characterCount; count += 1) {
    index += text[index] === '\n' ? 2 : 1;
  }
  return index;
}

function findLinksInWord(text: string, word: TextSpan): Link[] {
  const searchText = word.text
    .replace(BLOCKING_PREFIX, prefix => ' '.repeat(prefix.length))
    .replace(SENTENCE_AFTER_HOST, '$1 ');
  let wordIndex = 0;
  let endIndex = word.startIndex;
  return (linkify.match(searchText) ?? []).map(match => {
    const startIndex =
      skipCharacters(text, endIndex, match.index - wordIndex + 1) - 1;
    endIndex = skipCharacters(text, startIndex, match.raw.length);
    wordIndex = match.lastIndex;
    return { text: match.raw, schema: match.schema, startIndex, endIndex };
  });
}

/** Runs linkify-it on only the words that could hold a link, which is much faster than on all of `text`. */
export function findLinks(text: string): Link[] {
  const links: Link[] = [];
  LINK_HINT.lastIndex = 0;
  for (let hint = LINK_HINT.exec(text); hint; hint = LINK_HINT.exec(text)) {
    const word = readWord(text, hint.index);
    if (word.text.length <= MAX_WORD_LENGTH) {
      links.push(...findLinksInWord(text, word));
    }
    LINK_HINT.lastIndex = word.endIndex;
  }
  return links.filter(
    link => !isTruncated(text, link) || COMPLETE_HOST.test(link.text),
  );
}
