import {
  AUSTRALIAN_STATES,
  BUILDING_WORDS,
  CANADIAN_PROVINCE_CODES,
  NAME_PARTICLES,
  NON_TOWN_WORDS,
  UNIT_WORDS,
  US_STATE_CODES,
} from '../tables/addressTerms';
import { getTextBefore, matchAt } from '../text/spans';
import { createAlternation, LETTERS } from '../text/words';

// Each `read` function returns the part of an address at an index, or an empty string.

const MAX_LOCALITY_LINE_COUNT = 4;
const SEPARATOR = ',?\\s';
const END = `(?![${LETTERS}\\d]|[-.,:/]\\d)`;
const PARTICLE = createAlternation(NAME_PARTICLES);
export const NAME_WORD = `(?:[A-ZÀ-Þ][${LETTERS}'-]{0,24}\\.?|${PARTICLE}(?= ))`;
/** Only an abbreviation keeps its full stop, so a town does not run into the next sentence. */
const TOWN_WORD = `(?:(?:Ste?|Mt|Ft|Pt|[NSEW])\\.|(?!${createAlternation(
  NON_TOWN_WORDS,
)}\\b)${NAME_WORD}(?<!\\.))`;
const TOWN = `${TOWN_WORD}(?: ${TOWN_WORD}){0,2}`;

const US_STATE = createAlternation([...US_STATE_CODES, 'D\\.C\\.']);
const AUSTRALIAN_STATE = createAlternation(AUSTRALIAN_STATES);
const PROVINCE = createAlternation(CANADIAN_PROVINCE_CODES);
const ZIP = '\\d{5}(?:-\\d{4})?';
export const UK_POSTCODE = '[A-Z]{1,2}\\d[A-Z\\d]? ?\\d[ABD-HJLNP-UW-Z]{2}';
const DISTINCTIVE_POSTCODE = [
  `${US_STATE}${SEPARATOR}${ZIP}`,
  `${AUSTRALIAN_STATE}${SEPARATOR}\\d{4}`,
  UK_POSTCODE,
  '[A-Z]\\d[A-Z] ?\\d[A-Z]\\d', // Canada
].join('|');
const NUMERIC_POSTCODE = `(?:${ZIP}|\\d{6}|(?!19|20)\\d{4})`;
const EUROPEAN_POSTCODE = '(?:\\d{4} ?[A-Z]{2}|\\d{4,5}|\\d{3} \\d\\d)';

const UNIT_WORD = createAlternation(UNIT_WORDS);
const UNIT_NUMBER = '(?:[A-Z]?\\d{1,5}[A-Z]?(?:-[A-Z\\d]{1,4})?|[A-Z])';
const FLOOR =
  '(?:\\d{1,3}(?:st|nd|rd|th)|ground|first|second|third) (?:floor|fl)';
const UNIT = `(?:${UNIT_WORD}\\b\\.? ?#?${UNIT_NUMBER}|# ?${UNIT_NUMBER}|${FLOOR})`;
const BUILDING = `(?:[A-Z][a-z']+ ){1,3}${createAlternation(BUILDING_WORDS)}`;

const ROUTE_NUMBER = new RegExp(
  `(?<=highway|hwy|route|interstate|(?:county|state|ranch) (?:road|rd)) \\d{1,4}${END}`,
  'iy',
);
const DIRECTION = new RegExp(
  `\\.? (?:[NS][EW]?|[EW]|North|South|East|West|Ouest|Est)${END}(?!['/-])`,
  'y',
);
const UNITS_AFTER = new RegExp(`(?:\\.?${SEPARATOR}${UNIT}${END}){1,2}`, 'iy');
const UNITS_BEFORE = new RegExp(
  `(?:\\b${UNIT}(?: - |${SEPARATOR})(?:${BUILDING}${SEPARATOR})?){1,2}$|\\b(?:no\\.?|unit|shop|flat|apt|suite) $`,
  'i',
);
const BUILDING_BEFORE = new RegExp(`\\b${BUILDING}${SEPARATOR}$`, 'i');

const DISTINCTIVE_LOCALITY = new RegExp(
  `\\.?(?:${SEPARATOR}${NAME_WORD}){0,7}?${SEPARATOR}(?:${DISTINCTIVE_POSTCODE})${END}`,
  'y',
);
const EUROPEAN_LOCALITY = new RegExp(
  `\\.?${SEPARATOR}${EUROPEAN_POSTCODE} ${NAME_WORD}(?<!\\.)${END}`,
  'y',
);
/** From most to least specific. A comma is required where the next line could be anything. */
const OTHER_LOCALITIES = [
  `(?:,\\s|\\s(?=${TOWN},))${TOWN}(?:,\\s${TOWN}){0,3}(?:,? | - )${NUMERIC_POSTCODE}${END}`,
  `${SEPARATOR}${TOWN},? (?:${US_STATE}|${AUSTRALIAN_STATE}|${PROVINCE})${END}`,
  `(?:, ${TOWN}){1,2}(?<!\\.)(?=[.,!?\\n]|$| [a-z(])`,
].map(source => new RegExp(`\\.?${source}`, 'y'));

/** The route number, direction and units after a street name: ` 12 NW, Suite 3`. */
export function readStreetDetails(text: string, index: number): string {
  return [ROUTE_NUMBER, DIRECTION, UNITS_AFTER].reduce(
    (details, pattern) =>
      details + matchAt(text, index + details.length, pattern),
    '',
  );
}

export function readUnitsBefore(text: string, index: number): string {
  return UNITS_BEFORE.exec(getTextBefore(text, index))?.[0] ?? '';
}

export function readBuildingBefore(text: string, index: number): string {
  return BUILDING_BEFORE.exec(getTextBefore(text, index))?.[0] ?? '';
}

/** Towns and a US, UK, Canadian or Australian postcode. */
export function readDistinctiveLocality(text: string, index: number): string {
  const locality = matchAt(text, index, DISTINCTIVE_LOCALITY);
  return locality.split('\n').length - 1 <= MAX_LOCALITY_LINE_COUNT
    ? locality
    : '';
}

/** A postcode before its town: `, 10115 Berlin`. */
export function readEuropeanLocality(text: string, index: number): string {
  return matchAt(text, index, EUROPEAN_LOCALITY);
}

/** A town, with a state or postcode after it if it has one. */
export function readLocality(text: string, index: number): string {
  return OTHER_LOCALITIES.reduce(
    (locality, pattern) => locality || matchAt(text, index, pattern),
    readDistinctiveLocality(text, index),
  );
}
