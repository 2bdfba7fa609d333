import { CURRENCY_PREFIXES, MONTHS, UNITS } from '../tables/vocabulary';
import { createSpan, getTextBefore, matchAt } from '../text/spans';
import { createAlternation, LETTERS } from '../text/words';
import type { TextSpan } from '../types';

const MONTH = createAlternation(MONTHS);
const YEAR = '(?:19|20)\\d\\d';
const DAY = '(?:[0-2]?\\d|3[01])';
const DATE = new RegExp(
  `^(?:${[
    `${YEAR}([-/. ])${DAY}\\1${DAY}(?!\\d)`,
    `${DAY}([-/.])${DAY}\\2(?:${YEAR}(?!\\d)|\\d\\d$)`,
    `${DAY} ${DAY} ${YEAR}$`,
    `${DAY}/(?:${YEAR}|\\d\\d)$`,
    `${YEAR} ?[-/] ?(?:${YEAR}|\\d\\d)$`,
    `${DAY}[-/]?${MONTH}(?:[-/]?(?:\\d\\d){1,2})?$`,
    `${MONTH}-?(?:${DAY}|${YEAR})$`,
  ].join('|')})`,
  'i',
);
const WHOLE_YEAR = new RegExp(`^${YEAR}$`);
const DECIMAL_OR_TIME = /\d:\d|\d,\d|^\d+\.\d+[a-z]*$/i;
const NUMBER_WITH_SUFFIX = /^\d+(?:[-x]\d+)?-?([a-z]+)$/i;
const ORDINAL_OR_DIMENSIONS = /^\d+(?:st|nd|rd|th|x\d+)$/i;
const CURRENCY_BEFORE = new RegExp(
  `(?:[$£€¥₹₩]|\\b${createAlternation(CURRENCY_PREFIXES)}\\.?) ?$`,
  'i',
);
const SYMBOL_AFTER = / ?(?:[%°€£円元원](?!\d)|[×=÷] )/y;
const NEXT_WORD = new RegExp(` [${LETTERS}]{2,}(?![\\d:'-])`, 'y');
const MASK_BEFORE = /(?:[*•·●]{2}|\.{3}|…|\b[xX]{2,})[ -]?$|\*$/;
const MASK_AFTER = /[ -]?(?:[*•●]{2}|[xX]{4})/y;
const CLOCK_TIME_SERIES = /^(?:(?:[01]\d|2[0-4])[0-5][05](?:[ -]+|$)){2,}$/;
const SHORT_LAST_GROUP = / \d\d?$/;
const RANGE_END = / to \d\d?(?!\d)/y;
const AFFIX_LENGTH = 8;

export function isDate(value: string): boolean {
  return DATE.test(value);
}

export function isYear(value: string): boolean {
  return WHOLE_YEAR.test(value);
}

/** True for `0900-1730` and `0715 0745 0815`. */
export function isClockTimeSeries(value: string): boolean {
  return CLOCK_TIME_SERIES.test(value);
}

/** True for `512GB`, `21st` and `1920x1080`. */
export function isMeasurement(value: string): boolean {
  const suffix = NUMBER_WITH_SUFFIX.exec(value)?.[1] ?? '';
  return UNITS.has(suffix.toLowerCase()) || ORDINAL_OR_DIMENSIONS.test(value);
}

function isFollowedByUnit(text: string, index: number): boolean {
  return UNITS.has(matchAt(text, index, NEXT_WORD).slice(1).toLowerCase());
}

/** Removes a last digit group that belongs to the next phrase: the `24` of `24 hours`, the `9` of `9 to 5`. */
export function trimTrailingCount(text: string, span: TextSpan): TextSpan {
  const startsPhrase =
    isFollowedByUnit(text, span.endIndex) ||
    matchAt(text, span.endIndex, RANGE_END) !== '';
  return startsPhrase
    ? createSpan(span.text.replace(SHORT_LAST_GROUP, ''), span.startIndex)
    : span;
}

/** True when the text around `span` makes it a price, a count or part of a masked number. */
export function hasQuantityContext(text: string, span: TextSpan): boolean {
  const prefix = getTextBefore(text, span.startIndex, AFFIX_LENGTH);
  return (
    CURRENCY_BEFORE.test(prefix) ||
    MASK_BEFORE.test(prefix) ||
    matchAt(text, span.endIndex, MASK_AFTER) !== '' ||
    matchAt(text, span.endIndex, SYMBOL_AFTER) !== '' ||
    (!/[a-z]/i.test(span.text) && isFollowedByUnit(text, span.endIndex))
  );
}

/** True for a date, time, decimal, price, count or masked number, which no label makes a code. */
export function isQuantity(text: string, span: TextSpan): boolean {
  return (
    DECIMAL_OR_TIME.test(span.text) ||
    isDate(span.text) ||
    hasQuantityContext(text, span)
  );
}
