import { isPossiblePhoneNumber } from 'libphonenumber-js';
import { hasQuantityContext, isDate } from '../evidence/quantities';
import {
  createSpan,
  findSpans,
  getTextBefore,
  isAloneOnScreen,
} from '../text/spans';
import { getDigits } from '../text/words';
import type { Candidate, Screen, TextSpan } from '../types';
import { normalizePhone, resolveNationalPhone } from './normalizePhone';

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;
const VANITY =
  '\\b1[-. ]8\\d\\d[-. ](?=(?:[-\\d]{0,4})[A-Z]{3})[A-Z\\d](?:-?[A-Z\\d]){6,9}\\b';
const GROUP_END = '(?![\\dA-Za-wyz%]|[:/,]\\d)';
const DIGIT_RUN = `(?:\\(?\\+ ?|\\(|\\b)(?=[\\d(). -]{7})\\d+(?:(?:\\)[ -]?| ?\\(|[ .-]| - (?=\\d{3}))\\d+${GROUP_END}){0,12}${GROUP_END}`;
const RUN = new RegExp(`${VANITY}|${DIGIT_RUN}`, 'g');
const NORTH_AMERICAN =
  /(?:\b1[-. ]?)?(?:\([2-9]\d\d\)[ -]?\d{3}[-. ]?|\b[2-9]\d\d(?:[- ]\d{3}-|\.\d{3}\.))\d{4}\b(?![-.]\d)/g;
/** Groupings that are phone numbers in any region. */
const NATIONAL_FORMATS = [
  /^1[-. ]8\d\d[-. ].*[A-Z]/, // vanity
  /^(?:1 ?)?[2-9]\d\d \d{3} \d{4}$/, // North America, with spaces
  /^\(0\d{1,4}\) ?\d{3,4}[ -]?\d{3,4}$/, // area code in parentheses
  /^(?=(?:\D?\d){10,12}$)0[1-9]\d{0,4}[ -]\d{3,8}(?:[ -]\d{2,4}){0,2}$/, // trunk prefix
  /^0[1-9](?:[ .]\d\d){4}$/, // France
  /^07\d{9}$|^04\d{8}$/, // UK and Australian mobiles
  /^1[38]00[ -]\d{3}[ -]\d{3,4}$/, // Australian and Indian service numbers
  /^00[1-9]\d{0,2}(?: \d{1,5}){2,5}$/, // international call prefix
];
const LOCAL_NUMBER = /^[2-9]\d\d-\d{4}$/;
const KNOWN_NON_PHONES = [
  /^[+(]?\d+\.\d+(?:$|[ -])/, // decimal or coordinates
  /^\d{1,3}(?:\.\d{1,3}){3}$/, // IPv4 address
  /^\d{5}-\d{4}$/, // ZIP+4
  /^\+?\d{1,3}(?: \d{3})+\.\d+$/, // amount with grouped thousands
  /^(?:(?:[01]\d|2[0-3])[0-5][05](?:[ -]+|$)){2,}$/, // clock times
];
const IDENTIFIER_BEFORE = /(?:[\w][-/_]|\d[.,:]|[#=])$/;
const PREPOSITION_BEFORE =
  /\b(?:call|text|ring|dial|phone|reach|contact|whatsapp|number)\b[a-z' ]{0,24}(?: (?:on|at|is)|:) $/i;

function hasPhoneLength(value: string): boolean {
  const digitCount = value.replace(/[^\dA-Z]/g, '').length;
  return digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
}

/** Drops digits that follow a complete international number, as in `+44 20 7946 0958 24 hours`. */
function trimInternational(run: TextSpan): TextSpan {
  const groups = run.text.split(' ');
  if (getDigits(run.text).length <= 11) {
    return run;
  }
  for (let groupCount = groups.length; groupCount > 0; groupCount -= 1) {
    const value = groups.slice(0, groupCount).join(' ');
    if (hasPhoneLength(value) && isPossiblePhoneNumber(value)) {
      return createSpan(value, run.startIndex);
    }
  }
  return run;
}

/** A run of digit groups is one number, unless complete numbers stand among other digits. */
function splitRun(run: TextSpan): TextSpan[] {
  if (run.text.includes('+')) {
    return [trimInternational(run)];
  }
  const numbers = findSpans(run.text, NORTH_AMERICAN);
  return numbers.length > 0
    ? numbers.map(({ text, startIndex }) =>
        createSpan(text, run.startIndex + startIndex),
      )
    : [run];
}

/** Removes an opening parenthesis that belongs to the sentence. */
function trimParenthesis(span: TextSpan): TextSpan {
  const isUnclosed =
    span.text.startsWith('(') &&
    span.text.split('(').length > span.text.split(')').length;
  return isUnclosed
    ? createSpan(span.text.slice(1), span.startIndex + 1)
    : span;
}

function isPhone(screen: Screen, span: TextSpan, regionCode?: string): boolean {
  const { text } = screen;
  const value = span.text;
  if (!hasPhoneLength(value)) {
    return false;
  }
  const isNorthAmerican = value.search(NORTH_AMERICAN) === 0;
  if (
    !isNorthAmerican &&
    (isDate(value) ||
      KNOWN_NON_PHONES.some(pattern => pattern.test(value)) ||
      hasQuantityContext(text, span))
  ) {
    return false;
  }
  if (value.includes('+')) {
    return true;
  }
  const label = screen.labeledTokens.get(
    span.startIndex + value.search(/\d/),
  )?.label;
  if (label?.role === 'phone') {
    return true;
  }
  const prefix = getTextBefore(text, span.startIndex, 40);
  if (IDENTIFIER_BEFORE.test(prefix)) {
    return false;
  }
  if (label) {
    const isOnLabelLine = !text
      .slice(label.endIndex, span.startIndex)
      .includes('\n');
    return isNorthAmerican && (value.includes('(') || !isOnLabelLine);
  }
  if (
    isNorthAmerican ||
    NATIONAL_FORMATS.some(pattern => pattern.test(value)) ||
    PREPOSITION_BEFORE.test(prefix) ||
    isAloneOnScreen(text, span)
  ) {
    return true;
  }
  if (LOCAL_NUMBER.test(value)) {
    return !/0-\d+0$/.test(value);
  }
  const isUsualGrouping =
    /^\d+$|^\(?\d{2,5}\)?(?:[ -]\d{2,8}){1,3}$/.test(value) &&
    !/^\d{1,3}(?: \d{3}){3}$|000$/.test(value);
  return (
    isUsualGrouping &&
    getDigits(value).length >= 8 &&
    !screen.topics.has('commerce') &&
    !screen.topics.has('technical') &&
    resolveNationalPhone(value, regionCode) !== undefined
  );
}

export function detectPhones(screen: Screen, regionCode?: string): Candidate[] {
  return findSpans(screen.text, RUN)
    .map(trimParenthesis)
    .flatMap(splitRun)
    .filter(span => isPhone(screen, span, regionCode))
    .map(({ text, startIndex, endIndex }) => ({
      kind: 'phone',
      startIndex,
      endIndex,
      normalized: normalizePhone(text, regionCode),
      label: null,
    }));
}
