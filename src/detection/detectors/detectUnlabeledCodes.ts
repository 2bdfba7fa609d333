import {
  isFlightNumber,
  isKnownNonCode,
  isPronounceable,
  isStylizedWord,
} from '../evidence/codeShapes';
import { isMeasurement, isQuantity, isYear } from '../evidence/quantities';
import {
  getLinePrefix,
  getLineSuffix,
  getTextBefore,
  isAloneOnLine,
  isAloneOnScreen,
} from '../text/spans';
import type { Candidate, Screen, Token } from '../types';
import { UK_POSTCODE } from './addressParts';
import { createCodeCandidate } from './createCodeCandidate';

/** A screen with more words of capitals and digits than this lists products or user names. */
const MAX_UNEXPLAINED_CODE_COUNT = 2;
const BASELINE_SHAPE = /^(?=.*\d)(?=.*[A-Z])[A-Z\d]{5,8}$/;
const LETTERS_AND_DIGITS = /^(?=.*\d)(?=.*[A-Z])[A-Z\d]{4,8}$/;
const POSTCODE = new RegExp(`^${UK_POSTCODE}$`);
const WORD_AND_NUMBER = /^(?=[A-Z]*[AEIOU])[A-Z]{4,12}\d{1,4}$/;
const LICENSE_KEY =
  /^(?=.*\d[A-Z])(?=.*[A-Z]\d)[A-Z\d]{4,5}(?:-[A-Z\d]{4,6}){2,5}$/;
const SIX_DIGITS = /^(?!\d+00$)\d{3} ?\d{3}$/;
const REQUESTED_SHAPE =
  /^(?:(?=.*\d)[A-Z\d-]{4,16}|\d{3} \d{3}|[A-Z]{4}-[A-Z]{4})$/;
const REQUEST_BEFORE = /\b(?:use|enter|type|quote|show|apply|redeem):?\s$/i;
const PURPOSE_AFTER =
  /^ (?:at checkout|(?:at|on|in|into) the|when |on arrival|(?:to|for) (?:verify|confirm|log ?in|sign[ -]?in|reset|access|activate|authenticate|complete|continue|unlock|get|save|collect|open|\d+%))/i;
const OFFER_BEFORE =
  /\b(?:off|save|discount|free)\b.{0,30} (?:with|use|using|enter) $/i;
const SHORT_CODE_BEFORE = /\b(?:to|from|of) $/i;
/** A brand, an article, a number or a path: what precedes a product or file name. */
const NAME_BEFORE =
  /(?:\b[A-Z][A-Za-z]*|\b(?:the|an?|my|new|old|vs)|\d) \(?$|[#@/.=_-]$/;
const NAME_AFTER = /^ [A-Z\d]|^\.[a-z]/;

function hasBaselineShape({ text: value }: Token): boolean {
  return (
    BASELINE_SHAPE.test(value) &&
    !isFlightNumber(value) &&
    !isMeasurement(value) &&
    !isKnownNonCode(value) &&
    !POSTCODE.test(value)
  );
}

/** Generated codes alternate letters and digits; names are a word and a number (`HTML5`). */
function isRandomLooking(value: string): boolean {
  const runs = value.match(/[A-Z]+|\d+/g) ?? [];
  const hasWord = runs.some(
    run => /^[A-Z]{3}/.test(run) && isPronounceable(run),
  );
  return runs.length >= (hasWord ? 5 : 3) && !isStylizedWord(value);
}

/** `Use 482913 to sign in`, `15% off with SPRING15`, or a license key. */
function isSelfEvident({ text, topics }: Screen, token: Token): boolean {
  if (LICENSE_KEY.test(token.text)) {
    return !topics.has('technical');
  }
  if (
    WORD_AND_NUMBER.test(token.text) &&
    OFFER_BEFORE.test(getLinePrefix(text, token))
  ) {
    return true;
  }
  return (
    REQUESTED_SHAPE.test(token.text) &&
    !isYear(token.text) &&
    !isMeasurement(token.text) &&
    (PURPOSE_AFTER.test(getLineSuffix(text, token)) ||
      isAloneOnLine(text, token)) &&
    REQUEST_BEFORE.test(getTextBefore(text, token.startIndex, 10))
  );
}

/** A code-shaped word that stands apart on a screen about a booking or an offer. */
function isProminent({ text, topics }: Screen, token: Token): boolean {
  const isExpected =
    topics.has('promotion') ||
    (topics.has('booking') && !WORD_AND_NUMBER.test(token.text));
  return (
    isExpected &&
    hasBaselineShape(token) &&
    !isStylizedWord(token.text) &&
    isAloneOnLine(text, token)
  );
}

/** The value that the topic calls for: six digits for a sign-in, `#1048` for an order. */
function isImpliedByTopic({ text, topics }: Screen, token: Token): boolean {
  if (
    topics.has('verification') &&
    REQUEST_BEFORE.test(getLinePrefix(text, token))
  ) {
    return REQUESTED_SHAPE.test(token.text);
  }
  if (SIX_DIGITS.test(token.text)) {
    // Six digits on a line of their own can be the sender's short code.
    return (
      topics.has('verification') &&
      !isAloneOnLine(text, token) &&
      !SHORT_CODE_BEFORE.test(getLinePrefix(text, token))
    );
  }
  if (
    !topics.has('booking') ||
    !REQUESTED_SHAPE.test(token.text) ||
    getLineSuffix(text, token) !== ''
  ) {
    return false;
  }
  const linePrefix = getLinePrefix(text, token);
  return (
    linePrefix === '#' ||
    (linePrefix.endsWith(': ') &&
      hasBaselineShape(token) &&
      !WORD_AND_NUMBER.test(token.text))
  );
}

/** A code-shaped word that nothing around it explains as a name. */
function isUnexplained({ text, topics }: Screen, token: Token): boolean {
  if (isAloneOnScreen(text, token)) {
    return true;
  }
  const isPartOfName =
    NAME_BEFORE.test(getLinePrefix(text, token)) ||
    NAME_AFTER.test(getLineSuffix(text, token));
  return (
    !isPartOfName && !topics.has('technical') && isRandomLooking(token.text)
  );
}

function isListOfNames(tokens: Token[]): boolean {
  const names = tokens.filter(
    ({ text: value }) =>
      LETTERS_AND_DIGITS.test(value) &&
      !isFlightNumber(value) &&
      !isMeasurement(value),
  );
  return names.length > MAX_UNEXPLAINED_CODE_COUNT;
}

/** With `hasLabeledCode`, the screen labels its codes, so weak evidence no longer counts. */
export function detectUnlabeledCodes(
  screen: Screen,
  hasLabeledCode: boolean,
): Candidate[] {
  const tokens = screen.tokens.filter(
    token => !screen.labeledTokens.has(token.startIndex),
  );
  const isList = isListOfNames(tokens);
  const hasStrongEvidence = (token: Token) =>
    isSelfEvident(screen, token) || isProminent(screen, token);
  const hasWeakEvidence = (token: Token) =>
    isImpliedByTopic(screen, token) ||
    (!isList && hasBaselineShape(token) && isUnexplained(screen, token));
  return tokens
    .filter(
      token =>
        hasStrongEvidence(token) || (!hasLabeledCode && hasWeakEvidence(token)),
    )
    .filter(token => !isQuantity(screen.text, token))
    .map(token => createCodeCandidate(token));
}
