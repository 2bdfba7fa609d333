import { isCardNumberOrImei } from '../evidence/checkDigits';
import { isNorthAmericanNumber } from '../evidence/phoneShapes';
import {
  hasQuantityContext,
  isClockTimeSeries,
  isDate,
} from '../evidence/quantities';
import { getLinePrefix, isAloneOnScreen } from '../text/spans';
import type { Candidate, Label, Screen, TextSpan } from '../types';
import { findPhoneSpans } from './findPhoneSpans';
import { normalizePhone, resolveNationalPhone } from './normalizePhone';

/** Groupings that are phone numbers whatever the device's region. */
const NATIONAL_FORMATS = [
  /^1[-. ]8\d\d[-. ].*[A-Z]/, // vanity
  /^(?:1 ?)?[2-9]\d\d \d{3} \d{4}$/, // North America, with spaces
  /^(?!\d\d0-\d+0$)[2-9]\d\d-\d{4}$/, // North America, local, unless a round range
  /^\(0\d{1,4}\) ?\d{3,4}[ -]?\d{3,4}$/, // area code in parentheses
  /^(?=(?:\D?\d){10,12}$)0[1-9]\d{0,4}[ -]\d{3,8}(?:[ -]\d{2,4}){0,2}$/, // trunk prefix
  /^0[1-9](?:[ .]\d\d){4}$/, // France
  /^07\d{9}$|^04\d{8}$/, // UK and Australian mobiles
  /^1[38]00[ -]\d{3}[ -]\d{3,4}$/, // Australian and Indian service numbers
  /^00[1-9]\d{0,2}(?: \d{1,5}){2,5}$/, // international call prefix
];
const KNOWN_NON_PHONES = [
  /^[+(]?\d+\.\d+(?:$|[ -])/, // decimal or coordinates
  /^\d{1,3}(?:\.\d{1,3}){3}$/, // IPv4 address
  /^\d{5}-\d{4}$/, // ZIP+4
  /^\+?\d{1,3}(?: \d{3})+\.\d+$/, // amount with grouped thousands
  /^\+?[1-9](?: ?\d{3} ?000)$/, // round millions
];
const PLAIN_GROUPING =
  /^(?=(?:\D{0,2}\d){8})(?:\d+|\(?\d{2,5}\)?(?:[ -]\d{2,8}){1,3})$/;
const LARGE_QUANTITY = /^\d{1,3}(?: \d{3}){3}$|000$/;
const DRAWN_NUMBERS = /^\d\d?(?:[ -]\d\d?)+$/;
const IDENTIFIER_BEFORE = /(?:\w[-/_]|\d[.,:]|[#=])$/;
const INVITATION_BEFORE =
  /\b(?:call|text|ring|dial|phone|reach|contact|whatsapp|number)\b[a-z' ]{0,24}(?: (?:on|at|is)|:) $/i;

function isOtherNumber(text: string, span: TextSpan): boolean {
  const value = span.text;
  return (
    !isNorthAmericanNumber(value) &&
    (isDate(value) ||
      isClockTimeSeries(value) ||
      isCardNumberOrImei(value) ||
      KNOWN_NON_PHONES.some(pattern => pattern.test(value)) ||
      hasQuantityContext(text, span))
  );
}

/** Parentheses outrank any label, and the usual grouping outranks a label on another line. */
function outranksLabel(text: string, span: TextSpan, label: Label): boolean {
  const isOnLabelLine = !text
    .slice(label.endIndex, span.startIndex)
    .includes('\n');
  return (
    isNorthAmericanNumber(span.text) &&
    (span.text.includes('(') || !isOnLabelLine)
  );
}

/** Plain digits count if the region's numbering plan has them and the screen is not full of figures. */
function isValidPlainNumber(
  { topics }: Screen,
  value: string,
  regionCode?: string,
): boolean {
  return (
    !topics.has('commerce') &&
    !topics.has('technical') &&
    PLAIN_GROUPING.test(value) &&
    !LARGE_QUANTITY.test(value) &&
    resolveNationalPhone(value, regionCode) !== undefined
  );
}

function isPhone(screen: Screen, span: TextSpan, regionCode?: string): boolean {
  const { text } = screen;
  const value = span.text;
  if (isOtherNumber(text, span)) {
    return false;
  }
  const label = screen.labeledTokens.get(
    span.startIndex + value.search(/\d/),
  )?.label;
  if (value.includes('+') || label?.role === 'phone') {
    return true;
  }
  if (label) {
    return outranksLabel(text, span, label);
  }
  const linePrefix = getLinePrefix(text, span);
  return (
    !IDENTIFIER_BEFORE.test(linePrefix) &&
    !(screen.topics.has('lottery') && DRAWN_NUMBERS.test(value)) &&
    (isNorthAmericanNumber(value) ||
      NATIONAL_FORMATS.some(pattern => pattern.test(value)) ||
      INVITATION_BEFORE.test(linePrefix) ||
      isAloneOnScreen(text, span) ||
      isValidPlainNumber(screen, value, regionCode))
  );
}

export function detectPhones(screen: Screen, regionCode?: string): Candidate[] {
  return findPhoneSpans(screen.text)
    .filter(span => isPhone(screen, span, regionCode))
    .map(({ text, startIndex, endIndex }) => ({
      kind: 'phone',
      startIndex,
      endIndex,
      normalized: normalizePhone(text, regionCode),
      label: null,
    }));
}
