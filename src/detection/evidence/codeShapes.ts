import { INTERFACE_WORDS } from '../tables/vocabulary';

const FLIGHT_NUMBER = /^(?:[A-Z]{2}|[A-Z]\d|\d[A-Z])\d{2,4}$/;
const NORTH_AMERICAN_PHONE = /^(?:1-)?\d{3}([-.])\d{3}\1\d{4}$/;
/** Letter sequences that English words lack. */
const UNPRONOUNCEABLE =
  /^[^AEIOUY]+$|[^AEIOUYS]{4}|Q[^U]|[JV][^AEIOUY]|[^AEIOUYN]X|[^AEIOUYNDB]J|[^AEIOUYTZ]Z|Z[^AEIOUYZL]|[BCFGHKMPW][VGF]|^[^AEIOUYS][^AEIOUYHLRWN]/;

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
