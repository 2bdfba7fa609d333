import {
  isFlightNumber,
  isKnownNonCode,
  isPronounceable,
} from '../evidence/codeShapes';
import { isMeasurement, isQuantity } from '../evidence/quantities';
import { formatCaption } from '../labels/formatCaption';
import {
  getLinePrefix,
  getLineSuffix,
  isAloneOnLine,
  isAloneOnScreen,
} from '../text/spans';
import { removeWhitespace } from '../text/words';
import type { Candidate, LabelRole, Screen, Token } from '../types';

const CODE_ROLES: LabelRole[] = ['secret', 'reference', 'subject'];
/** The `G-` of `G-482913` names the sender and is not typed in. */
const SENDER_PREFIX = /^(?:G|FB)-(?=\d{5,8}$)/;
const HYPHENATED_SIX_DIGITS = /^(\d{3})-(\d{3})$/;
const BASELINE_SHAPE = /^(?=.*\d)(?=.*[A-Z])[A-Z\d]{5,8}$/;
const WORD_AND_NUMBER = /^(?=[A-Z]*[AEIOU])[A-Z]{4,}\d+$/;
const UK_POSTCODE = /^[A-Z]{1,2}\d[A-Z\d]?\d[ABD-HJLNP-UW-Z]{2}$/;
const REQUESTED_SHAPE = /^(?:(?=.*\d)[A-Z\d-]{4,16}|\d{3} \d{3})$/;
const SIX_DIGITS = /^(?!\d+000$)\d{3} ?\d{3}$/;
const SHORT_CODE_BEFORE = /\b(?:to|from|of) $/i;
const REQUEST_BEFORE = /\b(?:use|enter|type|quote|show|apply|redeem):? $/i;
const PURPOSE_AFTER =
  /^ (?:at (?:checkout|the)|(?:to|for) (?:verify|confirm|log ?in|sign[ -]?in|reset|access|activate|authenticate|complete|continue|unlock|get|save|collect|open|\d+%))/i;
/** A brand, an article, a number or a path: what precedes a product or file name. */
const NAME_BEFORE =
  /(?:\b[A-Z][A-Za-z]*|\b(?:the|an?|my|new|old|vs)|\d) \(?$|[#@/.=_-]$/;
const NAME_AFTER = /^ [A-Z\d]|^\.[a-z]/;

function createCandidate(token: Token, label: string | null): Candidate {
  const code = token.text.replace(SENDER_PREFIX, '');
  return {
    kind: 'confirmation',
    startIndex: token.endIndex - code.length,
    endIndex: token.endIndex,
    normalized: removeWhitespace(code).replace(HYPHENATED_SIX_DIGITS, '$1$2'),
    label,
  };
}

export function detectLabeledCodes(screen: Screen): Candidate[] {
  return [...screen.labeledTokens.values()]
    .filter(token => CODE_ROLES.includes(token.label.role))
    .map(token => createCandidate(token, formatCaption(token.label.text)));
}

/** `Use 482913 to sign in`, `Enter SAVE20 at checkout` */
function isRequestedCode(text: string, token: Token): boolean {
  return (
    REQUESTED_SHAPE.test(token.text) &&
    PURPOSE_AFTER.test(getLineSuffix(text, token)) &&
    REQUEST_BEFORE.test(getLinePrefix(text, token))
  );
}

function containsWord(value: string): boolean {
  return (value.match(/[A-Z]{3,}/g) ?? []).some(isPronounceable);
}

/** Generated codes alternate letters and digits; names are a word and a number (`HTML5`). */
function isRandomLooking(value: string): boolean {
  const runCount = value.match(/[A-Z]+|\d+/g)?.length ?? 0;
  return runCount >= (containsWord(value) ? 5 : 3);
}

function isBaselineCode({ text, topics }: Screen, token: Token): boolean {
  const value = token.text;
  if (
    !BASELINE_SHAPE.test(value) ||
    isFlightNumber(value) ||
    isMeasurement(value) ||
    isKnownNonCode(value) ||
    UK_POSTCODE.test(value)
  ) {
    return false;
  }
  const isExpected =
    topics.has('promotion') ||
    (topics.has('booking') && !WORD_AND_NUMBER.test(value));
  if (
    isAloneOnScreen(text, token) ||
    (isExpected && isAloneOnLine(text, token))
  ) {
    return true;
  }
  const isPartOfName =
    NAME_BEFORE.test(getLinePrefix(text, token)) ||
    NAME_AFTER.test(getLineSuffix(text, token));
  return isRandomLooking(value) && !isPartOfName && !topics.has('technical');
}

/** The only code of a screen that needs one: `#1048` for an order, six digits for a sign-in. */
function isImpliedCode({ text, topics }: Screen, token: Token): boolean {
  if (SIX_DIGITS.test(token.text)) {
    // Six digits on a line of their own can be the sender's short code.
    return (
      topics.has('verification') &&
      !isAloneOnLine(text, token) &&
      !SHORT_CODE_BEFORE.test(getLinePrefix(text, token))
    );
  }
  return (
    topics.has('booking') &&
    REQUESTED_SHAPE.test(token.text) &&
    getLinePrefix(text, token) === '#' &&
    getLineSuffix(text, token) === ''
  );
}

export function detectUnlabeledCodes(
  screen: Screen,
  hasLabeledCode: boolean,
): Candidate[] {
  const { text } = screen;
  const isCode = (token: Token) =>
    hasLabeledCode
      ? isAloneOnLine(text, token) && isBaselineCode(screen, token)
      : isBaselineCode(screen, token) || isImpliedCode(screen, token);
  return screen.tokens
    .filter(
      token =>
        !screen.labeledTokens.has(token.startIndex) &&
        (isCode(token) || isRequestedCode(text, token)) &&
        !isQuantity(text, token),
    )
    .map(token => createCandidate(token, null));
}
