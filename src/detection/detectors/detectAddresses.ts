import {
  AMBIGUOUS_STREET_TYPES,
  COUNTED_WORDS,
  LEADING_STREET_TYPES,
  NON_STREET_PHRASES,
  STREET_ENDINGS,
  STREET_TYPES,
} from '../tables/addressTerms';

import { findSpans, getTextBefore, matchAt } from '../text/spans';
import { createAlternation, LETTERS } from '../text/words';
import type { Candidate, Screen, Span, TextSpan } from '../types';
import {
  NAME_WORD,
  readBuildingBefore,
  readDirection,
  readDistinctiveLocality,
  readLocality,
  readNumericLocality,
  readRouteNumber,
  readUnits,
  readUnitsBefore,
} from './addressParts';

const HOUSE_NUMBER = new RegExp(
  `\\b(?=\\d|One)(?<![$£€/#-]|\\d[:.,])(?:(?:\\d{1,5}[A-Za-z]?[-/])?\\d{1,5}[A-Za-z]?|One),? (?=[${LETTERS}]|\\d{1,3}(?:st|nd|rd|th) )`,
  'g',
);
const STREET_WORD = `(?:${NAME_WORD}|\\d{1,3}(?:st|nd|rd|th|ST|ND|RD|TH))`;
const STREET_NAME = new RegExp(
  `(?:${createAlternation([
    ...LEADING_STREET_TYPES,
  ])}\\.? )?${STREET_WORD}(?: ${STREET_WORD}){0,5}(?![${LETTERS}\\d])`,
  'y',
);
const WRAPPED_STREET_NAME = new RegExp(
  `${STREET_WORD}(?: ${STREET_WORD}){0,2}\\n${STREET_WORD}(?: ${STREET_WORD})?(?=,)`,
  'y',
);
const LOWER_CASE_STREET_NAME =
  /(?:[a-z]+ ){1,2}(?:street|st|road|rd|avenue|ave|lane|blvd|crescent|terrace)\b/y;
const QUADRANT_STREET = /^(?:[NS][EW]?|[EW])\.? \w{3}/;
const PO_BOX = /\b(?:G?P\.? ?O\.? ?Box|Locked Bag) \d{1,6}\b/gi;
const NUMBER_AFTER_STREET = / \d{1,4}[a-z]?(?=(?:,? |,?\n)\d{3})/g;
const STREET_BEFORE_NUMBER = new RegExp(
  `(?:\\b(?:Calle|Avenida|Paseo|Carrer|Via|Viale|Piazza|Corso|Rua)(?: ${NAME_WORD}){1,4},?|(?:[A-ZÀ-Þ][${LETTERS}-]*|[A-ZÀ-Þ][${LETTERS}]+ [A-Z])${createAlternation(
    [...STREET_ENDINGS, 'traße', 'trasse'],
  )}\\.?)$`,
);
const UK_POSTCODE = /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/g;
const STREET_WITHOUT_NUMBER =
  /(?:[A-Z][a-z']+ ){1,2}(?:Street|St|Road|Rd|Lane|Avenue|Drive|Way|Square|Place|Close)\b/g;
const PREPOSITION_BEFORE = /\b(?:at|to|on|is|it's|its|address:?) $/i;

function followsPreposition(text: string, span: Span): boolean {
  return PREPOSITION_BEFORE.test(getTextBefore(text, span.startIndex, 10));
}

function foldWord(word: string): string {
  return word.replace('.', '').toLowerCase();
}

/** The index after the direction, units and locality that follow a street name. */
function findAddressEnd(
  text: string,
  streetEndIndex: number,
  readTown: typeof readLocality,
): { endIndex: number; hasLocality: boolean } {
  const directionIndex =
    streetEndIndex + readRouteNumber(text, streetEndIndex).length;
  const unitIndex = directionIndex + readDirection(text, directionIndex).length;
  const localityIndex = unitIndex + readUnits(text, unitIndex).length;
  const locality = readTown(text, localityIndex);
  return {
    endIndex: localityIndex + locality.length,
    hasLocality: locality !== '',
  };
}

/** The length of `words` up to the street type that ends the street name, or 0. */
function measureToStreetType(
  words: string[],
  streetTypes: Set<string>,
): number {
  const isTypeAt = (index: number) =>
    streetTypes.has(foldWord(words[index] ?? ''));
  let typeIndex = words.findIndex(
    (word, index) =>
      isTypeAt(index) && (index > 0 || foldWord(word) === 'broadway'),
  );
  if (typeIndex === -1) {
    return 0;
  }
  while (isTypeAt(typeIndex + 1) && !words[typeIndex]?.endsWith('.')) {
    typeIndex += 1;
  }
  return words
    .slice(0, typeIndex + 1)
    .join(' ')
    .replace(/\.$/, '').length;
}

/** True for `5 Ways Wall Street` and `2 TB Hard Drive`. */
function isPhrase(words: string[]): boolean {
  const foldedWords = words.map(foldWord);
  return (
    COUNTED_WORDS.has(foldedWords[0] ?? '') ||
    NON_STREET_PHRASES.has(foldedWords.slice(-2).join(' '))
  );
}

function readStreetName(text: string, houseNumber: TextSpan): string {
  const { endIndex } = houseNumber;
  const name = matchAt(text, endIndex, STREET_NAME);
  if (name === '') {
    const lowerCaseName = matchAt(text, endIndex, LOWER_CASE_STREET_NAME);
    return lowerCaseName !== '' &&
      !lowerCaseName.includes('the ') &&
      followsPreposition(text, houseNumber)
      ? lowerCaseName
      : '';
  }
  const isCut =
    text[endIndex + name.length] === '\n' &&
    measureToStreetType(name.split(' '), STREET_TYPES) === 0;
  const wrappedName = isCut ? matchAt(text, endIndex, WRAPPED_STREET_NAME) : '';
  return measureToStreetType(wrappedName.split(/\s/), STREET_TYPES) > 0
    ? wrappedName
    : name;
}

function findEndAfterHouseNumber(
  screen: Screen,
  houseNumber: TextSpan,
): number | undefined {
  const { text } = screen;
  const nameIndex = houseNumber.endIndex;
  const name = readStreetName(text, houseNumber);
  if (name === '') {
    return undefined;
  }
  const words = name.split(/\s/);
  const typedLength = measureToStreetType(words, STREET_TYPES);
  if (typedLength > 0) {
    const { endIndex, hasLocality } = findAddressEnd(
      text,
      nameIndex + typedLength,
      readLocality,
    );
    const isTitleOrPhrase =
      isPhrase(name.slice(0, typedLength).split(/\s/)) ||
      (screen.topics.has('media') && !followsPreposition(text, houseNumber)) ||
      screen.labeledTokens.get(houseNumber.startIndex)?.label.role === 'other';
    if (hasLocality || !isTitleOrPhrase) {
      return endIndex;
    }
  }
  const nameEndIndex = nameIndex + name.replace(/\.$/, '').length;
  const hasLeadingType = LEADING_STREET_TYPES.has(foldWord(words[0] ?? ''));
  const hasAmbiguousType =
    measureToStreetType(words, AMBIGUOUS_STREET_TYPES) > 0;
  if (!hasLeadingType && !hasAmbiguousType && isPhrase(words.slice(0, 1))) {
    return undefined;
  }
  const readTown =
    (hasLeadingType && words.length > 1) || hasAmbiguousType
      ? readLocality
      : readDistinctiveLocality;
  const { endIndex, hasLocality } = findAddressEnd(
    text,
    nameEndIndex,
    readTown,
  );
  const isSpokenAddress =
    followsPreposition(text, houseNumber) && QUADRANT_STREET.test(name);
  return hasLocality || isSpokenAddress ? endIndex : undefined;
}

/** `Flat 2, 18 Park Row, Leeds LS1 5JA` */
function findNumberedAddresses(screen: Screen): Span[] {
  return findSpans(screen.text, HOUSE_NUMBER).flatMap(houseNumber => {
    const endIndex = findEndAfterHouseNumber(screen, houseNumber);
    if (endIndex === undefined) {
      return [];
    }
    return {
      startIndex:
        houseNumber.startIndex -
        readUnitsBefore(screen.text, houseNumber.startIndex).length,
      endIndex,
    };
  });
}

/** `PO Box 4410, Reno, NV 89505` */
function findPostOfficeBoxes(text: string): Span[] {
  return findSpans(text, PO_BOX).map(({ startIndex, endIndex }) => ({
    startIndex,
    endIndex: endIndex + readLocality(text, endIndex).length,
  }));
}

/** `Hauptstraße 5, 10115 Berlin` */
function findStreetFirstAddresses(text: string): Span[] {
  return findSpans(text, NUMBER_AFTER_STREET).flatMap(
    ({ startIndex, endIndex }) => {
      const locality = readNumericLocality(text, endIndex);
      const street =
        locality &&
        STREET_BEFORE_NUMBER.exec(getTextBefore(text, startIndex, 50))?.[0];
      return street
        ? {
            startIndex: startIndex - street.length,
            endIndex: endIndex + locality.length,
          }
        : [];
    },
  );
}

/** `Rose Cottage, Mill Lane, Hawkshead LA22 0NT` */
function findUnnumberedAddresses(text: string): Span[] {
  if (text.search(UK_POSTCODE) === -1) {
    return [];
  }
  return findSpans(text, STREET_WITHOUT_NUMBER).flatMap(
    ({ startIndex, endIndex }) => {
      const locality = readDistinctiveLocality(text, endIndex);
      return locality === ''
        ? []
        : {
            startIndex:
              startIndex - readBuildingBefore(text, startIndex).length,
            endIndex: endIndex + locality.length,
          };
    },
  );
}

export function detectAddresses(screen: Screen): Candidate[] {
  const { text } = screen;
  return [
    ...findPostOfficeBoxes(text),
    ...findNumberedAddresses(screen),
    ...findStreetFirstAddresses(text),
    ...findUnnumberedAddresses(text),
  ].map(({ startIndex, endIndex }) => ({
    kind: 'address',
    startIndex,
    endIndex,
    normalized: text.slice(startIndex, endIndex).replace(/,?\n/g, ', '),
    label: null,
  }));
}
