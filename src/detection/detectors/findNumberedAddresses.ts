import {
  AMBIGUOUS_STREET_TYPES,
  COUNTED_WORDS,
  LEADING_STREET_TYPES,
  NON_STREET_PHRASES,
  STREET_TYPES,
} from '../tables/addressTerms';
import {
  findSpans,
  getLinePrefix,
  getTextBefore,
  matchAt,
} from '../text/spans';
import { createAlternation, LETTERS } from '../text/words';
import type { Screen, Span, TextSpan } from '../types';
import {
  NAME_WORD,
  readDistinctiveLocality,
  readEuropeanLocality,
  readLocality,
  readStreetDetails,
  readUnitsBefore,
} from './addressParts';

const ORDINAL = '\\d{1,3}(?:st|nd|rd|th|ST|ND|RD|TH)';
const NUMBER = '\\d{1,5}[A-Za-z]?';
const NOT_IN_PRICE_OR_TIME = '(?<![$£€/#-]|\\d[:.,])';
const HOUSE_NUMBER = new RegExp(
  `\\b(?=\\d|One)${NOT_IN_PRICE_OR_TIME}(?:${NUMBER}(?:[-/]${NUMBER}| 1/2)?|One),? (?=[${LETTERS}]|${ORDINAL} )`,
  'g',
);
const STATE_ROUTE = '[A-Z]{1,2}-\\d{1,3}';
const WORD = `(?:${STATE_ROUTE}|${NAME_WORD}|${ORDINAL})`;
const LEADING_TYPE = createAlternation([...LEADING_STREET_TYPES]);
const NAME = new RegExp(
  `(?:${LEADING_TYPE}\\.? )?${WORD}(?: ${WORD}){0,5}(?![${LETTERS}\\d])`,
  'y',
);
const WRAPPED_NAME = new RegExp(
  `${WORD}(?: ${WORD}){0,2}\\n${WORD}(?: ${WORD})?(?=,)`,
  'y',
);
const LOWER_CASE_NAME =
  /(?:(?!the )[A-Za-z]+ ){1,2}(?:street|st|road|rd|avenue|ave|lane|blvd|crescent|terrace)\b/y;
const STARTS_WITH_DIRECTION = /^(?:[NS][EW]?|[EW])\.? \w{3}/;
const PREPOSITION_BEFORE = /\b(?:at|to|on|is|it's|its|address:?) $/i;
const MAX_RANK = 10;
const RANK_CONTEXT_LENGTH = 80;

function followsPreposition(text: string, span: Span): boolean {
  return PREPOSITION_BEFORE.test(getTextBefore(text, span.startIndex, 10));
}

function getFoldedWords(name: string): string[] {
  return name.replace(/\./g, '').toLowerCase().split(/\s/);
}

/** `name` up to the first of `streetTypes` and those directly after it, or an empty string. */
function cutAfterStreetType(name: string, streetTypes: Set<string>): string {
  const words = name.split(/\s/);
  const isType = getFoldedWords(name).map(
    (word, index) =>
      streetTypes.has(word) && (index > 0 || word === 'broadway'),
  );
  let typeIndex = isType.indexOf(true);
  if (typeIndex === -1) {
    return '';
  }
  while (isType[typeIndex + 1] && !words[typeIndex]?.endsWith('.')) {
    typeIndex += 1;
  }
  return words
    .slice(0, typeIndex + 1)
    .join(' ')
    .replace(/\.$/, '');
}

/** The street name that ends in a street type after `houseNumber`, or an empty string. */
function readTypedName(text: string, houseNumber: TextSpan): string {
  const patterns = followsPreposition(text, houseNumber)
    ? [NAME, WRAPPED_NAME, LOWER_CASE_NAME]
    : [NAME, WRAPPED_NAME];
  return patterns.reduce(
    (name, pattern) =>
      name ||
      cutAfterStreetType(
        matchAt(text, houseNumber.endIndex, pattern),
        STREET_TYPES,
      ),
    '',
  );
}

/** True for `5 Ways Wall Street` and `2 TB Hard Drive`. */
function isPhrase(name: string): boolean {
  const words = getFoldedWords(name);
  return (
    COUNTED_WORDS.has(words[0] ?? '') ||
    NON_STREET_PHRASES.has(words.slice(-2).join(' '))
  );
}

/** True when `houseNumber` starts a line, and a nearby line starts with the next or previous integer. */
function isRank(text: string, houseNumber: TextSpan): boolean {
  const rank = Number(houseNumber.text);
  const context =
    getTextBefore(text, houseNumber.startIndex, RANK_CONTEXT_LENGTH) +
    text.slice(
      houseNumber.startIndex,
      houseNumber.endIndex + RANK_CONTEXT_LENGTH,
    );
  return (
    rank <= MAX_RANK &&
    getLinePrefix(text, houseNumber) === '' &&
    [rank - 1, rank + 1].some(neighbor =>
      new RegExp(`^${neighbor} [A-Z]`, 'm').test(context),
    )
  );
}

function isStreetWithoutLocality(
  screen: Screen,
  houseNumber: TextSpan,
  name: string,
): boolean {
  const isTitle =
    screen.topics.has('media') && !followsPreposition(screen.text, houseNumber);
  const isOtherNumber =
    screen.labeledTokens.get(houseNumber.startIndex)?.label.role === 'other';
  return (
    !isTitle &&
    !isOtherNumber &&
    !isPhrase(name) &&
    !isRank(screen.text, houseNumber)
  );
}

/** The possible end indexes of `48 Linden Ave`, which needs no locality. */
function findTypedEnds(
  screen: Screen,
  houseNumber: TextSpan,
  name: string,
): number[] {
  const nameEndIndex = houseNumber.endIndex + name.length;
  const streetEndIndex =
    nameEndIndex + readStreetDetails(screen.text, nameEndIndex).length;
  const locality = readLocality(screen.text, streetEndIndex);
  return [
    ...(locality === '' ? [] : [streetEndIndex + locality.length]),
    ...(isStreetWithoutLocality(screen, houseNumber, name)
      ? [streetEndIndex]
      : []),
  ];
}

/** The possible end indexes of `12 rue de Rivoli` or `9 Primrose Hill`, which need more evidence. */
function findUntypedEnds({ text }: Screen, houseNumber: TextSpan): number[] {
  const name = matchAt(text, houseNumber.endIndex, NAME).replace(/\.$/, '');
  if (name === '' || isPhrase(name)) {
    return [];
  }
  const nameEndIndex = houseNumber.endIndex + name.length;
  const streetEndIndex =
    nameEndIndex + readStreetDetails(text, nameEndIndex).length;
  const hasLeadingType =
    name.includes(' ') &&
    LEADING_STREET_TYPES.has(getFoldedWords(name)[0] ?? '');
  const hasType =
    hasLeadingType || cutAfterStreetType(name, AMBIGUOUS_STREET_TYPES) === name;
  const locality =
    (hasLeadingType && readEuropeanLocality(text, streetEndIndex)) ||
    (hasType
      ? readLocality(text, streetEndIndex)
      : readDistinctiveLocality(text, streetEndIndex));
  const isInSentence =
    (hasType || STARTS_WITH_DIRECTION.test(name)) &&
    followsPreposition(text, houseNumber);
  return locality !== '' || isInSentence
    ? [streetEndIndex + locality.length]
    : [];
}

/**
 * Addresses that start with a unit or house number. An address is followed by its street alone,
 * which remains if the locality overlaps an item of higher precedence.
 */
export function findNumberedAddresses(screen: Screen): Span[] {
  const { text } = screen;
  return findSpans(text, HOUSE_NUMBER).flatMap(houseNumber => {
    const name = readTypedName(text, houseNumber);
    const typedEndIndexes =
      name === '' ? [] : findTypedEnds(screen, houseNumber, name);
    const endIndexes =
      typedEndIndexes.length > 0
        ? typedEndIndexes
        : findUntypedEnds(screen, houseNumber);
    return endIndexes.map(endIndex => ({
      startIndex:
        houseNumber.startIndex -
        readUnitsBefore(text, houseNumber.startIndex).length,
      endIndex,
    }));
  });
}
