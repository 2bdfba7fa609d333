import { isFlightNumber, isPronounceable } from '../evidence/codeShapes';
import { hasTopic } from '../evidence/hasTopic';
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
const BASELINE_SHAPE = /^(?=.*\d)(?=.*[A-Z])[A-Z\d]{5,8}$/;
const REQUESTED_SHAPE = /^(?=.*\d)[A-Z\d-]{4,16}$/;
const KNOWN_NON_CODES = [
  /^S\d\d?E\d\d?$/, // episode
  /^\d{3,4}[PI]\d\d$/, // video mode
  /^\d\d?H\d\dM?$/, // duration
  /^[AB]\d{3}(?:NEO|MAX|ER|LR)$/, // aircraft
  /^(?:[A-Z]{1,2}\d[A-Z\d]?\d[A-Z]{2})$/, // UK postcode
  /^(?:Q[1-4]|H[12])FY\d+$/, // fiscal period
];
const REQUEST_BEFORE = /\b(?:use|enter|type|quote|show|apply|redeem):? $/i;
const PURPOSE_AFTER =
  /^ (?:at (?:checkout|the)|(?:to|for) (?:verify|confirm|log ?in|sign[ -]?in|reset|access|activate|authenticate|complete|continue|unlock|get|save|collect|open|\d+%))/i;
const NAME_BEFORE = /(?:\b[A-Z][A-Za-z]*|\d) \(?$|[#@/.=_-]$/;
const NAME_AFTER = /^ [A-Z\d]|^\.[a-z]/;

function createCandidate(token: Token, label: string | null): Candidate {
  const code = token.text.replace(SENDER_PREFIX, '');
  return {
    kind: 'confirmation',
    startIndex: token.endIndex - code.length,
    endIndex: token.endIndex,
    normalized: removeWhitespace(code).replace(/^(\d{3})-(\d{3})$/, '$1$2'),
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

/** Generated codes alternate letters and digits; names are a word and a number (`HTML5`). */
function isRandomLooking(value: string): boolean {
  const runs = value.match(/[A-Z]+|\d+/g) ?? [];
  const hasWord = runs.some(
    run => /^[A-Z]{3,}$/.test(run) && isPronounceable(run),
  );
  return runs.length >= (hasWord ? 5 : 3);
}

function isBaselineCode(screen: Screen, token: Token): boolean {
  const { text } = screen;
  const value = token.text;
  if (
    !BASELINE_SHAPE.test(value) ||
    isFlightNumber(value) ||
    isMeasurement(value) ||
    KNOWN_NON_CODES.some(pattern => pattern.test(value))
  ) {
    return false;
  }
  if (isAloneOnScreen(text, token)) {
    return true;
  }
  if (hasTopic(screen, 'booking') && isAloneOnLine(text, token)) {
    return true;
  }
  const isPartOfName =
    NAME_BEFORE.test(getLinePrefix(text, token)) ||
    NAME_AFTER.test(getLineSuffix(text, token));
  return (
    isRandomLooking(value) && !isPartOfName && !hasTopic(screen, 'technical')
  );
}

export function detectUnlabeledCodes(screen: Screen): Candidate[] {
  return screen.tokens
    .filter(
      token =>
        !screen.labeledTokens.has(token.startIndex) &&
        (isBaselineCode(screen, token) ||
          isRequestedCode(screen.text, token)) &&
        !isQuantity(screen.text, token),
    )
    .map(token => createCandidate(token, null));
}
