import { INTERFACE_WORDS } from '../tables/vocabulary';
import { isClockTimeSeries } from './quantities';

const FLIGHT_NUMBER = /^(?:[A-Z]{2}|[A-Z]\d|\d[A-Z])\d{2,4}$/;
/** Letter sequences that English words lack. */
const UNPRONOUNCEABLE =
  /^[^AEIOUY]+$|[^AEIOUYS]{4}|Q[^U]|[JV][^AEIOUY]|[^AEIOUYN]X|[^AEIOUYNDB]J|[^AEIOUYTZ]Z|Z[^AEIOUYZL]|[BCFGHKMPW][VGF]|^[^AEIOUYS][^AEIOUYHLRWN]/;
const STYLIZED_WORD = /^[A-Z]+[0134][A-Z]+$/;

const KNOWN_NON_CODES = [
  /^S\d\d?E\d\d?$/, // episode
  /^\d{3,4}[PI]\d\d$/i, // video mode
  /^\d\d?H\d\dM?$/i, // duration
  /^[AB]\d{3}(?:NEO|MAX|ER|X?LR)$/i, // aircraft
  /^(?:(?:Q[1-4]|H[12])FY\d+|FY\d+(?:Q[1-4]|H[12]))$/, // fiscal period
  /^(?:C\d\d?)?H\d\d?(?:[CNOPS]\d?\d?)+$/, // chemical formula
  /^M?\d{1,3}(?:X\d{1,3}){1,2}$/, // dimensions
  /^v?\d{1,3}\.\d\d?\.\d+$/, // version
  /^0x[\dA-F]+$/i, // hexadecimal constant
  /^\d+-(?:digits?|character|step|factor|days?|hours?|nights?)$/i, // description
];

export function isKnownNonCode(value: string): boolean {
  return (
    KNOWN_NON_CODES.some(pattern => pattern.test(value)) ||
    isClockTimeSeries(value)
  );
}

export function isFlightNumber(value: string): boolean {
  return FLIGHT_NUMBER.test(value);
}

export function isInterfaceWord(value: string): boolean {
  return INTERFACE_WORDS.has(value.toLowerCase());
}

/** True when the capital letters `value` could be a word. */
export function isPronounceable(value: string): boolean {
  return !UNPRONOUNCEABLE.test(value);
}

/** True for a word with a digit in place of a vowel, such as the user name `S1LENT`. */
export function isStylizedWord(value: string): boolean {
  return (
    STYLIZED_WORD.test(value) &&
    !/[AEIOU]\d|\d[AEIOU]/.test(value) &&
    isPronounceable(value.replace(/\d/, 'E'))
  );
}
