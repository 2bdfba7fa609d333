import { INTERFACE_WORDS } from '../tables/vocabulary';

const FLIGHT_NUMBER = /^(?:[A-Z]{2}|[A-Z]\d|\d[A-Z])\d{2,4}$/;
const NORTH_AMERICAN_PHONE = /^(?:1-)?\d{3}([-.])\d{3}\1\d{4}$/;
/** Letter sequences that English words lack. */
const UNPRONOUNCEABLE =
  /^[^AEIOUY]+$|[^AEIOUYS]{4}|Q[^U]|[JV][^AEIOUY]|[^AEIOUYN]X|[^AEIOUYNDB]J|[^AEIOUYTZ]Z|Z[^AEIOUYZL]|[BCFGHKMPW][VGF]|^[^AEIOUYS][^AEIOUYHLRWN]/;

const KNOWN_NON_CODES = [
  /^S\d\d?E\d\d?$/, // episode
  /^\d{3,4}[PI]\d\d$/i, // video mode
  /^\d\d?H\d\dM?$/i, // duration
  /^[AB]\d{3}(?:NEO|MAX|ER|LR)$/i, // aircraft
  /^(?:Q[1-4]|H[12])FY\d+$/, // fiscal period
  /^0x[\dA-F]+$/i, // hexadecimal constant
  /^(?:[01]\d|2[0-3])[0-5][05]-(?:[01]\d|2[0-4])[0-5][05]$/, // opening hours
  /^\d+-(?:digits?|character|step|factor|days?|hours?|nights?)$/i, // description
];

export function isKnownNonCode(value: string): boolean {
  return KNOWN_NON_CODES.some(pattern => pattern.test(value));
}

export function isFlightNumber(value: string): boolean {
  return FLIGHT_NUMBER.test(value);
}

export function isFormattedPhone(value: string): boolean {
  return NORTH_AMERICAN_PHONE.test(value);
}

export function isInterfaceWord(value: string): boolean {
  return INTERFACE_WORDS.has(value.toLowerCase());
}

/** True when the capital letters `value` could be a word. */
export function isPronounceable(value: string): boolean {
  return !UNPRONOUNCEABLE.test(value);
}
