import {
  AUSTRALIAN_STATES,
  BUILDING_WORDS,
  CANADIAN_PROVINCE_CODES,
  NAME_PARTICLES,
  UNIT_WORDS,
  US_STATE_CODES,
} from '../tables/addressTerms';
import { getTextBefore, matchAt } from '../text/spans';
import { createAlternation, LETTERS } from '../text/words';

const SEPARATOR = '(?:,? |,?\\n)';
const END = `(?![${LETTERS}\\d]|[-.,:/]\\d)`;
export const NAME_WORD = `(?:[A-ZÀ-Þ][${LETTERS}'-]{0,24}\\.?|${createAlternation(
  NAME_PARTICLES,
)}(?= ))`;
const TOWN = `${NAME_WORD}(?: ${NAME_WORD}){0,2}`;
const TOWNS = `(?:${SEPARATOR}${NAME_WORD}){0,7}`;
const US_STATE = createAlternation(US_STATE_CODES);
const AUSTRALIAN_STATE = createAlternation(AUSTRALIAN_STATES);
const STATE = `(?:${US_STATE}|${AUSTRALIAN_STATE}|${createAlternation(
  CANADIAN_PROVINCE_CODES,
)})`;
const ZIP = '\\d{5}(?:-\\d{4})?';
const DISTINCTIVE_POSTCODE = [
  `${US_STATE}${SEPARATOR}${ZIP}`,
  `${AUSTRALIAN_STATE}${SEPARATOR}\\d{4}`,
  '[A-Z]{1,2}\\d[A-Z\\d]? ?\\d[A-Z]{2}',
  '[A-Z]\\d[A-Z] ?\\d[A-Z]\\d',
].join('|');
const UNIT_NUMBER = '(?:[A-Z]?\\d{1,5}[A-Z]?(?:-[A-Z\\d]{1,4})?|[A-Z])';
const UNIT = `(?:${createAlternation(
  UNIT_WORDS,
)}\\.? ?#?${UNIT_NUMBER}|# ?${UNIT_NUMBER}|(?:\\d{1,3}(?:st|nd|rd|th)|ground|first|second|third) (?:floor|fl))`;
const BUILDING = `(?:[A-Z][a-z']+ ){1,3}${createAlternation(BUILDING_WORDS)}`;

const ROUTE_NUMBER_AFTER = new RegExp(
  `(?<=highway|hwy|route|(?:county|state|ranch) (?:road|rd)) \\d{1,4}${END}`,
  'iy',
);
const DIRECTION_AFTER = new RegExp(
  `\\.? (?:[NS][EW]?|[EW]|North|South|East|West|Ouest|Est)${END}(?!['/-])`,
  'y',
);
const UNITS_AFTER = new RegExp(`(?:\\.?${SEPARATOR}${UNIT}${END}){1,2}`, 'iy');
const UNITS_BEFORE = new RegExp(
  `(?:\\b${UNIT}${SEPARATOR}(?:${BUILDING}${SEPARATOR})?){1,2}$|\\bNo\\.? $|\\b(?:unit|shop|flat|apt|suite) (?=$)`,
  'i',
);
const BUILDING_BEFORE = new RegExp(`\\b${BUILDING}${SEPARATOR}$`, 'i');
const DISTINCTIVE_LOCALITY = new RegExp(
  `\\.?${TOWNS}?${SEPARATOR}(?:${DISTINCTIVE_POSTCODE})${END}`,
  'y',
);
const NUMERIC_LOCALITY = new RegExp(
  `\\.?(?:,? |,?\\n)(?:(?:\\d{4,5}|\\d{4} ?[A-Z]{2}|\\d{3} \\d\\d) ${NAME_WORD}(?<!\\.)|${TOWN}(?:(?:,\\n|, )${TOWN}){0,3}(?:,? | - )(?:${ZIP}|\\d{6}|(?!19|20)\\d{4}))${END}`,
  'y',
);
const TOWN_AND_STATE = new RegExp(
  `\\.?${SEPARATOR}${TOWN},? ${STATE}${END}`,
  'y',
);
const TOWN_ONLY = new RegExp(
  `\\.?, ${TOWN}(?<!\\.)(?=[.,!?\\n]|$| [a-z(])`,
  'y',
);

/** The `12` of `County Road 12`. */
export function readRouteNumber(text: string, index: number): string {
  return matchAt(text, index, ROUTE_NUMBER_AFTER);
}

export function readDirection(text: string, index: number): string {
  return matchAt(text, index, DIRECTION_AFTER);
}

export function readUnits(text: string, index: number): string {
  return matchAt(text, index, UNITS_AFTER);
}

export function readUnitsBefore(text: string, index: number): string {
  return UNITS_BEFORE.exec(getTextBefore(text, index, 60))?.[0] ?? '';
}

export function readBuildingBefore(text: string, index: number): string {
  return BUILDING_BEFORE.exec(getTextBefore(text, index, 40))?.[0] ?? '';
}

/** The towns and the US, UK, Canadian or Australian postcode at `index`. */
export function readDistinctiveLocality(text: string, index: number): string {
  const locality = matchAt(text, index, DISTINCTIVE_LOCALITY);
  return locality.split('\n').length <= 5 ? locality : '';
}

/** A town with a postcode of digits only, in either order. */
export function readNumericLocality(text: string, index: number): string {
  return matchAt(text, index, NUMERIC_LOCALITY);
}

/** The longest locality at `index`, with or without a postcode. */
export function readLocality(text: string, index: number): string {
  return (
    readDistinctiveLocality(text, index) ||
    readNumericLocality(text, index) ||
    matchAt(text, index, TOWN_AND_STATE) ||
    matchAt(text, index, TOWN_ONLY)
  );
}
