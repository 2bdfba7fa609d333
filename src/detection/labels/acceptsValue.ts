import {
  isFlightNumber,
  isInterfaceWord,
  isKnownNonCode,
  isPronounceable,
} from '../evidence/codeShapes';
import { isNorthAmericanNumber } from '../evidence/phoneShapes';
import { isMeasurement, isQuantity, isYear } from '../evidence/quantities';
import { getTextBefore, isAloneOnLine, matchAt } from '../text/spans';
import { getDigits, removeWhitespace } from '../text/words';
import type { Label, Token } from '../types';

const MIN_CODE_LENGTH = 4;
const MAX_CODE_LENGTH = 40;

const MIN_TRACKING_LENGTH = 7;
const MIN_TRACKING_DIGIT_COUNT = 2;
const RECORD_LOCATOR_LENGTH = 6;
const CAPITAL_LETTERS = /^[A-Z][A-Z -]+$/;
const PHONE_START_BEFORE = /(?:\+|\+\d{1,3} |\(\d{2,4}\) ?)$/;
const STATE_BEFORE = /, [A-Z]{2,3} $/;
const PLACEHOLDER = /^(?:[0 -]{6,}|[X -]+)$/;
const ROUND_NUMBER = /^\d{1,3}00+$/;
const USER_NAME = /^[A-Z]?[a-z]{3,}-?\d{1,2}$|[a-z]_/;
const STREET_NAME_AFTER =
  / (?:[NSEW]\.? )?(?:\w+ ){1,2}(?:St|Street|Ave|Avenue|Rd|Road|Blvd|Dr|Drive|Lane|Ln|Way)\b/y;

export function isCodeLabel(label: Label): boolean {
  return label.role === 'secret' || label.role === 'reference';
}

function hasDigit(token: Token): boolean {
  return /\d/.test(token.text);
}

function hasIdentifierShape(text: string, label: Label, token: Token): boolean {
  const { length } = removeWhitespace(token.text);
  const isLongEnough =
    label.role === 'tracking'
      ? length >= MIN_TRACKING_LENGTH &&
        getDigits(token.text).length >= MIN_TRACKING_DIGIT_COUNT
      : length >= MIN_CODE_LENGTH;
  if (
    !isLongEnough ||
    PLACEHOLDER.test(token.text) ||
    length > MAX_CODE_LENGTH
  ) {
    return false;
  }
  return hasDigit(token)
    ? !isQuantity(text, token) &&
        !PHONE_START_BEFORE.test(getTextBefore(text, token.startIndex, 8))
    : CAPITAL_LETTERS.test(token.text) && !isInterfaceWord(token.text);
}

/** A word in capitals is a code only where the label is not in capitals too, or has a colon. */
function standsOutFromLabel(text: string, label: Label): boolean {
  return (
    label.role !== 'subject' &&
    (label.text !== label.text.toUpperCase() || text[label.endIndex] === ':')
  );
}

/** True for `Civil Code 1942` and `Design Conf 2027`. */
function isTitleWithYear(text: string, label: Label, token: Token): boolean {
  return (
    isYear(token.text) &&
    /^[A-Z][a-z]+ $/.test(text.slice(label.startIndex, token.startIndex))
  );
}

/** True when `token` can be the value of a `label` that is not directly before it. */
export function acceptsRemoteValue(
  text: string,
  label: Label,
  token: Token,
): boolean {
  if (label.role === 'other') {
    return hasDigit(token);
  }
  if (label.role === 'phone') {
    return /^\d/.test(token.text);
  }
  if (!hasIdentifierShape(text, label, token)) {
    return false;
  }
  const value = token.text;
  if (!hasDigit(token)) {
    const isLocatorLine =
      label.role === 'reference' && isAloneOnLine(text, token);
    return (
      (value.length > MIN_CODE_LENGTH && !isPronounceable(value)) ||
      (value.length === RECORD_LOCATOR_LENGTH &&
        (standsOutFromLabel(text, label) || isLocatorLine))
    );
  }
  const isWeakSubjectValue = ROUND_NUMBER.test(value) || isFlightNumber(value);
  return !(
    (label.role === 'subject' && isWeakSubjectValue) ||
    isYear(value) ||
    isMeasurement(value) ||
    isKnownNonCode(value) ||
    isNorthAmericanNumber(value) ||
    USER_NAME.test(value) ||
    STATE_BEFORE.test(getTextBefore(text, token.startIndex, 6)) ||
    matchAt(text, token.endIndex, STREET_NAME_AFTER) !== ''
  );
}

/** True when `token` can be the value of the `label` directly before it on its line. */
export function acceptsAdjacentValue(
  text: string,
  label: Label,
  token: Token,
): boolean {
  const isExplicit = isCodeLabel(label) && !isTitleWithYear(text, label, token);
  return (
    (isExplicit &&
      (hasDigit(token) || standsOutFromLabel(text, label)) &&
      hasIdentifierShape(text, label, token)) ||
    acceptsRemoteValue(text, label, token)
  );
}
