import {
  isFlightNumber,
  isFormattedPhone,
  isInterfaceWord,
  isPronounceable,
} from '../evidence/codeShapes';
import { isMeasurement, isQuantity, isYear } from '../evidence/quantities';
import { getTextBefore, matchAt } from '../text/spans';
import { getDigits, removeWhitespace } from '../text/words';
import type { Label, Token } from '../types';

/** `adjacent` is directly after the label on its line; `remote` is anywhere else. */
export type Proximity = 'adjacent' | 'remote';

const MIN_CODE_LENGTH = 4;
const MAX_CODE_LENGTH = 40;
const MIN_SUBJECT_VALUE_LENGTH = 5;
const MIN_TRACKING_LENGTH = 8;
const MIN_TRACKING_DIGIT_COUNT = 4;
const RECORD_LOCATOR_LENGTH = 6;
const STREET_NAME =
  / (?:[A-Z][A-Za-z]* ){1,2}(?:St|Street|Ave|Avenue|Rd|Road|Blvd|Dr|Drive|Lane|Ln|Way)\b/y;

function acceptsLetters(
  text: string,
  label: Label,
  token: Token,
  proximity: Proximity,
): boolean {
  const value = token.text;
  if (!/^[A-Z][A-Z-]+$/.test(value) || isInterfaceWord(value)) {
    return false;
  }
  if (value.length > MIN_CODE_LENGTH && !isPronounceable(value)) {
    return true;
  }
  const standsOut =
    label.text !== label.text.toUpperCase() || text[label.endIndex] === ':';
  if (label.role === 'subject' || !standsOut) {
    return false;
  }
  return proximity === 'adjacent' || value.length === RECORD_LOCATOR_LENGTH;
}

function acceptsCode(
  text: string,
  label: Label,
  token: Token,
  proximity: Proximity,
): boolean {
  const value = removeWhitespace(token.text);
  if (value.length < MIN_CODE_LENGTH || value.length > MAX_CODE_LENGTH) {
    return false;
  }
  if (!/\d/.test(value)) {
    return acceptsLetters(text, label, token, proximity);
  }
  if (
    isQuantity(text, token) ||
    (/[+(]$/.test(getTextBefore(text, token.startIndex, 1)) &&
      /^\d{1,3}\b/.test(token.text)) ||
    text[token.startIndex - 1] === '+'
  ) {
    return false;
  }
  if (label.role !== 'subject' && proximity === 'adjacent') {
    return true;
  }
  return (
    !(
      label.role === 'subject' &&
      value.length < MIN_SUBJECT_VALUE_LENGTH &&
      text[label.endIndex] !== ':'
    ) &&
    !isYear(value) &&
    !(isMeasurement(value) && label.role !== 'secret') &&
    !(isFlightNumber(value) && label.role === 'subject') &&
    !isFormattedPhone(value) &&
    !/^[A-Z]?[a-z]{3,}-?\d{1,2}$/.test(value) &&
    matchAt(text, token.endIndex, STREET_NAME) === ''
  );
}

/** True when `token` has a shape that the value of `label` can have. */
export function acceptsValue(
  text: string,
  label: Label,
  token: Token,
  proximity: Proximity,
): boolean {
  switch (label.role) {
    case 'other':
    case 'phone':
      return /\d/.test(token.text);
    case 'tracking':
      return (
        token.text.length >= MIN_TRACKING_LENGTH &&
        getDigits(token.text).length >= MIN_TRACKING_DIGIT_COUNT &&
        acceptsCode(text, label, token, 'remote')
      );
    default:
      return acceptsCode(text, label, token, proximity);
  }
}
