import { isPossiblePhoneNumber } from 'libphonenumber-js';
import { createSpan, findSpans } from '../text/spans';
import { getDigits } from '../text/words';
import type { TextSpan } from '../types';

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;
/** An international number of this many digits is taken whole, without parsing. */
const USUAL_DIGIT_COUNT = 11;
const VANITY_NUMBER =
  '\\b1[-. ]8\\d\\d[-. ](?=[-\\d]{0,4}[A-Z]{3})[A-Z\\d](?:-?[A-Z\\d]){6,9}\\b';
const RUN_START = '(?:\\(?\\+ ?|\\(|\\b)(?=[\\d(). -]{7})';
const GROUP_SEPARATOR = '(?:\\)[ -]?| ?\\(|[ .-]| - (?=\\d{3}))';
/** Not the start of a word, time, fraction or amount; `x` starts an extension. */
const GROUP_END = '(?![\\dA-Za-wyz%]|[:/,]\\d)';
const RUN = new RegExp(
  `${VANITY_NUMBER}|${RUN_START}\\d+(?:${GROUP_SEPARATOR}\\d+${GROUP_END}){0,12}${GROUP_END}`,
  'g',
);
const NORTH_AMERICAN_NUMBER =
  /(?:\b1[-. ]?)?(?:\([2-9]\d\d\)[ -]?\d{3}[-. ]?|\b[2-9]\d\d(?:[- ]\d{3}-|\.\d{3}\.))\d{4}\b(?![-.]\d)/g;

/** True for `(206) 555-0173`, `206-555-0173` and `206.555.0173`. */
export function isNorthAmericanNumber(value: string): boolean {
  return value.search(NORTH_AMERICAN_NUMBER) === 0;
}

function hasPhoneLength(value: string): boolean {
  const digitCount = value.replace(/[^\dA-Z]/g, '').length;
  return digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
}

/** Removes an opening parenthesis that belongs to the sentence. */
function trimParenthesis(run: TextSpan): TextSpan {
  const isUnclosed =
    run.text.startsWith('(') &&
    run.text.split('(').length > run.text.split(')').length;
  return isUnclosed ? createSpan(run.text.slice(1), run.startIndex + 1) : run;
}

/** Drops digits that follow a complete international number, as in `+44 20 7946 0958 24 hours`. */
function trimInternational(run: TextSpan): TextSpan {
  if (getDigits(run.text).length <= USUAL_DIGIT_COUNT) {
    return run;
  }
  const groups = run.text.split(' ');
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
  const numbers = findSpans(run.text, NORTH_AMERICAN_NUMBER).map(number =>
    createSpan(number.text, run.startIndex + number.startIndex),
  );
  return numbers.length > 0 ? numbers : [run];
}

/** The runs of 7 to 15 digits with phone punctuation, whatever their context. */
export function findPhoneSpans(text: string): TextSpan[] {
  return findSpans(text, RUN)
    .map(trimParenthesis)
    .flatMap(splitRun)
    .filter(span => hasPhoneLength(span.text));
}
