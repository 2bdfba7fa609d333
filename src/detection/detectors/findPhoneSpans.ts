import { isPossiblePhoneNumber } from 'libphonenumber-js';
import { findNorthAmericanNumbers } from '../evidence/phoneShapes';
import { trimTrailingCount } from '../evidence/quantities';
import { createSpan, findSpans, matchAt } from '../text/spans';
import { getDigits } from '../text/words';
import type { TextSpan } from '../types';

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;
/** An international number of this many digits or fewer has no digits to drop. */
const USUAL_DIGIT_COUNT = 11;
const VANITY_NUMBER =
  '\\b1[-. ]8\\d\\d[-. ](?=[-A-Z\\d]{0,4}[A-Z]{3})[A-Z\\d](?:-?[A-Z\\d]){6,9}\\b';
const RUN_START = '(?:\\(?\\+ ?|\\(|\\b)(?=[\\d().\\s-]{7})';
const WRAPPED_SEPARATOR = '-\\n|\\)\\n(?=\\d{3}-\\d{4})';
const GROUP_SEPARATOR = `(?:${WRAPPED_SEPARATOR}| ?\\)[ -]?| ?\\( ?|[ .-]| - (?=\\d{3}))`;
/** Not the start of a word, time, fraction or amount; `x` starts an extension. */
const GROUP_END = '(?![\\dA-Za-wyz%]|[:/,]\\d)';
const RUN = new RegExp(
  `${VANITY_NUMBER}|${RUN_START}\\d+(?:${GROUP_SEPARATOR}\\d+${GROUP_END}){0,12}${GROUP_END}`,
  'g',
);
const NEXT_LINE_GROUPS = new RegExp(
  `\\n\\d{2,6}(?:[ -]\\d{2,4}){0,2}${GROUP_END}`,
  'y',
);
/** A digit group in which the recognizer read a letter: `O187`. */
const MISREAD_GROUP = /[ -](?=\w{0,3}\d)[\dOoIl]{3,4}\b/y;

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

/** Drops digits that follow a complete international number, as in `+44 20 7946 0958 2027`. */
function trimInternational(run: TextSpan): TextSpan {
  const groups = run.text.split(' ');
  for (let groupCount = groups.length; groupCount > 0; groupCount -= 1) {
    const value = groups.slice(0, groupCount).join(' ');
    if (hasPhoneLength(value) && isPossiblePhoneNumber(value)) {
      return createSpan(value, run.startIndex);
    }
  }
  return run;
}

/** Completes a short international number from the next line, or drops it if its end is misread. */
function completeInternational(text: string, run: TextSpan): TextSpan[] {
  if (matchAt(text, run.endIndex, MISREAD_GROUP) !== '') {
    return [];
  }
  const nextLineGroups = matchAt(text, run.endIndex, NEXT_LINE_GROUPS);
  const isWrapped =
    nextLineGroups !== '' &&
    !isPossiblePhoneNumber(run.text) &&
    isPossiblePhoneNumber(`+${getDigits(run.text + nextLineGroups)}`);
  return [
    isWrapped ? createSpan(run.text + nextLineGroups, run.startIndex) : run,
  ];
}

/** A run of digit groups is one number, unless complete numbers stand among other digits. */
function splitRun(text: string, run: TextSpan): TextSpan[] {
  if (run.text.includes('+')) {
    return getDigits(run.text).length > USUAL_DIGIT_COUNT
      ? [trimInternational(run)]
      : completeInternational(text, run);
  }
  const numbers = findNorthAmericanNumbers(run.text).map(number =>
    createSpan(number.text, run.startIndex + number.startIndex),
  );
  return numbers.length > 0 ? numbers : [run];
}

/** The runs of 7 to 15 digits with phone punctuation, whatever their context. */
export function findPhoneSpans(text: string): TextSpan[] {
  return findSpans(text, RUN)
    .map(run => trimTrailingCount(text, trimParenthesis(run)))
    .flatMap(run => splitRun(text, run))
    .filter(span => hasPhoneLength(span.text));
}
