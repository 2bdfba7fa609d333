import {
  STREET_ENDINGS,
  STREET_FIRST_TYPES,
  STREET_TYPES,
} from '../tables/addressTerms';
import { findSpans, getTextBefore } from '../text/spans';
import { createAlternation, LETTERS } from '../text/words';
import type { Candidate, Screen, Span } from '../types';
import {
  NAME_WORD,
  readBuildingBefore,
  readDistinctiveLocality,
  readEuropeanLocality,
  readLocality,
  UK_POSTCODE,
} from './addressParts';
import { findNumberedAddresses } from './findNumberedAddresses';

const PO_BOX = /\b(?:G?P\.? ?O\.? ?Box|Locked Bag) \d{1,6}\b/gi;
const NUMBER_BEFORE_POSTCODE = / \d{1,4}[a-z]?(?=,?\s\d{3})/g;
const FIRST_TYPE = createAlternation(STREET_FIRST_TYPES);
const ENDING = createAlternation(STREET_ENDINGS);
const STREET_BEFORE_NUMBER = new RegExp(
  `(?:\\b${FIRST_TYPE}(?: ${NAME_WORD}){1,4},?|[A-ZÀ-Þ][${LETTERS}-]*(?:${ENDING}|er Stra(?:ß|ss)e|er Str)\\.?)$`,
);
const HAS_UK_POSTCODE = new RegExp(`\\b${UK_POSTCODE}\\b`);
const CAPITALIZED_TYPE = createAlternation(
  [...STREET_TYPES].map(type => type.charAt(0).toUpperCase() + type.slice(1)),
);
const STREET_WITHOUT_NUMBER = new RegExp(
  `\\b(?:[A-Z][a-z']{1,24} ){1,2}${CAPITALIZED_TYPE}\\b`,
  'g',
);

/** `PO Box 4410, Reno, NV 89505` */
function findPostOfficeBoxes(text: string): Span[] {
  return findSpans(text, PO_BOX).map(({ startIndex, endIndex }) => ({
    startIndex,
    endIndex: endIndex + readLocality(text, endIndex).length,
  }));
}

/** `Hauptstraße 5, 10115 Berlin` */
function findStreetFirstAddresses(text: string): Span[] {
  return findSpans(text, NUMBER_BEFORE_POSTCODE).flatMap(number => {
    const locality = readEuropeanLocality(text, number.endIndex);
    const street =
      locality &&
      STREET_BEFORE_NUMBER.exec(getTextBefore(text, number.startIndex))?.[0];
    if (!street) {
      return [];
    }
    return {
      startIndex: number.startIndex - street.length,
      endIndex: number.endIndex + locality.length,
    };
  });
}

/** `Ivy Cottage, Back Lane, Malham BD23 4DA` */
function findUnnumberedAddresses(text: string): Span[] {
  if (!HAS_UK_POSTCODE.test(text)) {
    return [];
  }
  return findSpans(text, STREET_WITHOUT_NUMBER).flatMap(street => {
    const locality = readDistinctiveLocality(text, street.endIndex);
    if (locality === '') {
      return [];
    }
    const building = readBuildingBefore(text, street.startIndex);
    return {
      startIndex: street.startIndex - building.length,
      endIndex: street.endIndex + locality.length,
    };
  });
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
