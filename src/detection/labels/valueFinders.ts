import { isFlightNumber } from '../evidence/codeShapes';
import { isQuantity } from '../evidence/quantities';
import { LINKING_WORDS } from '../tables/vocabulary';
import {
  createSpan,
  getLinePrefix,
  getLineSuffix,
  isAloneOnLine,
  matchAt,
} from '../text/spans';
import { LETTERS } from '../text/words';
import type { Label, Token } from '../types';
import {
  acceptsAdjacentValue,
  acceptsRemoteValue,
  isCodeLabel,
} from './acceptsValue';

/** A label and the tokens around it that have no label yet, nearest first. */
export interface Neighborhood {
  text: string;
  label: Label;
  nextTokens: Token[];
  previousTokens: Token[];
}

export type ValueFinder = (neighborhood: Neighborhood) => Token | undefined;

const MAX_LINKING_LENGTH = 32;
const MAX_STACKED_LINE_COUNT = 5;
const GAP_WORD = new RegExp(`[${LETTERS}\\d][${LETTERS}\\d']*`, 'g');
const PARENTHESIZED = /\([^()\n]*\)/g;
const CLAUSE_BREAK = /[,;!?]|[a-z]\. /;
const SENTENCE_BREAK = /[.!?]\s/;
const SUBJECT_GAP = /^(?: is)?[ :#(-]*$/;
const PREFIXED_GAP = /^[ .:#\n]+([A-Z]{2,3} )$/;
const ABBREVIATED_LABEL = /\b(?:no|nr|ref|tel|conf)$/i;
const PROSE = /[!?]|[a-z]{3}\.$|\b[a-z]+ [a-z]+ [a-z]+\b/;
const COPULA = '(?:is|est(?: le)?|es|é|è|ist|lautet|är|er|adalah)';
const INTRODUCTION = new RegExp(
  `(?:\\s(?:${COPULA}|use|enter|(?:set|reset|changed) to)|[:是为為は])[\\s:'"[]*$`,
  'i',
);
const FEW_WORDS = new RegExp(
  `^(?!.* (?:to|from|in) $)(?: [${LETTERS}]+){1,3} $`,
);
const WHOLE_SENTENCES = /^[^\d\n]*[a-z]{2}[.!] $/;
const BACK_REFERENCE = /^\n[A-Za-z ]{0,24}\b(?:this|above) $/i;
const DIGITS_ENDING_SENTENCE = /\d{4,8}(?:[.,]\s|\.?$)/y;
const OTHER_FIELD = /\n\S+(?: \S+){0,2}: ?$/;
const LABEL_FOLLOWS = new RegExp(
  `^['"]?\\s(?:${COPULA}|as|-)\\s(?:[^.!?\\d]|\\d[A-Z-]){0,50}$|^ ?[是が]`,
  'i',
);
const REQUEST_BEFORE = /\b(?:use|enter|type|input)[ :]+$/i;
/** Distinguishes `your code` from the mass noun of `clean code`. */
const DETERMINER_BEFORE =
  /(?:^|\b(?:your|the|this|a|following|digit|enter|votre|le|ton|uw|je|dein|ihr)\b.{0,24})$/i;

function isIdentifierLabel(label: Label): boolean {
  return isCodeLabel(label) || label.role === 'tracking';
}

function getGap(text: string, label: Label, token: Token): string {
  return text.slice(label.endIndex, token.startIndex);
}

/** True when `gap` holds only punctuation, a parenthesized note and linking words. */
function isLinking(gap: string): boolean {
  if (gap.length > MAX_LINKING_LENGTH) {
    return false;
  }
  const bareGap = gap.replace(PARENTHESIZED, '').toLowerCase();
  return (
    !CLAUSE_BREAK.test(bareGap) &&
    (bareGap.match(GAP_WORD) ?? []).every(word => LINKING_WORDS.has(word))
  );
}

/** `Booking ref: K7QX2M` */
export function findAdjacentValue({
  text,
  label,
  nextTokens: [token],
}: Neighborhood): Token | undefined {
  if (!token) {
    return undefined;
  }
  const gap = getGap(text, label, token);
  const isAdjacent =
    label.role === 'subject'
      ? SUBJECT_GAP.test(gap)
      : !gap.includes('\n') && isLinking(gap);
  return isAdjacent && acceptsAdjacentValue(text, label, token)
    ? token
    : undefined;
}

/** `Order ref ARG 482193746`, where the value starts with a short word in capitals. */
export function findPrefixedValue({
  text,
  label,
  nextTokens: [token],
}: Neighborhood): Token | undefined {
  const prefix = token && PREFIXED_GAP.exec(getGap(text, label, token))?.[1];
  if (
    !prefix ||
    !isIdentifierLabel(label) ||
    !/^\d{3}/.test(token.text) ||
    isQuantity(text, token)
  ) {
    return undefined;
  }
  const value = createSpan(
    prefix + token.text,
    token.startIndex - prefix.length,
  );
  return acceptsAdjacentValue(text, label, value) ? value : undefined;
}

/** `482913 is your sign-in code` */
export function findPrecedingValue({
  text,
  label,
  previousTokens,
}: Neighborhood): Token | undefined {
  if (!isIdentifierLabel(label)) {
    return undefined;
  }
  return previousTokens.find(
    token =>
      LABEL_FOLLOWS.test(text.slice(token.endIndex, label.startIndex)) &&
      /\d/.test(token.text) &&
      acceptsRemoteValue(text, label, token),
  );
}

/** `Booking ref` above `K7QX2M` */
export function findNextLineValue({
  text,
  label,
  nextTokens: [token],
}: Neighborhood): Token | undefined {
  if (!token) {
    return undefined;
  }
  const gap = getGap(text, label, token);
  const endsSentence =
    gap.startsWith('.') && !ABBREVIATED_LABEL.test(label.text);
  if (gap.split('\n').length !== 2 || endsSentence || !isLinking(gap)) {
    return undefined;
  }
  const isHeading = getLinePrefix(text, label).split(' ').length <= 2;
  const isAlone = isAloneOnLine(text, token);
  const isPlausible = isIdentifierLabel(label)
    ? isAlone || !isFlightNumber(token.text)
    : isHeading && (isAlone || label.role !== 'subject');
  return isPlausible && acceptsRemoteValue(text, label, token)
    ? token
    : undefined;
}

/** True when the line of `label` consists of headings, and `label` is a whole one. */
function isInHeadingLine(text: string, label: Label): boolean {
  const lineSuffix = getLineSuffix(text, label);
  const line = getLinePrefix(text, label) + label.text + lineSuffix;
  const isWholeHeading = label.role === 'other' || !/^ [a-z]/.test(lineSuffix);
  return (
    label.role !== 'subject' &&
    isWholeHeading &&
    !/[\d,]/.test(line) &&
    !PROSE.test(line)
  );
}

/** The first acceptable token at most `maxLineCount` lines below, with no prose in between. */
function findCell(
  { text, label, nextTokens }: Neighborhood,
  maxLineCount: number,
  isCell: (token: Token) => boolean,
): Token | undefined {
  return nextTokens.find(token => {
    const linesBelow = getGap(text, label, token).split('\n').slice(1);
    return (
      linesBelow.length > 0 &&
      linesBelow.length <= maxLineCount &&
      isCell(token) &&
      !linesBelow.some(line => PROSE.test(line)) &&
      !(isIdentifierLabel(label) && isFlightNumber(token.text)) &&
      acceptsRemoteValue(text, label, token)
    );
  });
}

/** `Flight Seat Booking ref` above `NZ281 14C P4XR8N` */
export function findRowValue(neighborhood: Neighborhood): Token | undefined {
  const { text, label } = neighborhood;
  return !isAloneOnLine(text, label) && isInHeadingLine(text, label)
    ? findCell(neighborhood, 1, token => !isAloneOnLine(text, token))
    : undefined;
}

/** Headings on consecutive lines, followed by their values on consecutive lines. */
export function findStackedValue(
  neighborhood: Neighborhood,
): Token | undefined {
  const { text, label } = neighborhood;
  const isButton = label.role === 'secret' && !isAloneOnLine(text, label);
  return isIdentifierLabel(label) && !isButton && isInHeadingLine(text, label)
    ? findCell(neighborhood, MAX_STACKED_LINE_COUNT, token =>
        isAloneOnLine(text, token),
      )
    : undefined;
}

/** True when the text between `label` and the later `token` leads up to `token`. */
function isIntroduced(text: string, label: Label, token: Token): boolean {
  const gap = getGap(text, label, token);
  const isSecret = label.role === 'secret';
  const standsAlone =
    isAloneOnLine(text, token) &&
    !/[a-z]/.test(token.text) &&
    (isSecret || gap.split('\n').length === 2);
  const endsMessage =
    isSecret &&
    (FEW_WORDS.test(gap) || WHOLE_SENTENCES.test(gap)) &&
    matchAt(text, token.startIndex, DIGITS_ENDING_SENTENCE) !== '';
  const followsIntroduction =
    INTRODUCTION.test(gap) &&
    !OTHER_FIELD.test(gap) &&
    (isSecret || !SENTENCE_BREAK.test(gap));
  return standsAlone || endsMessage || followsIntroduction;
}

/** True for the earlier `token` of `Use 2209 as the PIN`, or one directly above `Use this code`. */
function isReferredTo(text: string, label: Label, token: Token): boolean {
  return (
    REQUEST_BEFORE.test(getLinePrefix(text, token)) ||
    (isAloneOnLine(text, token) &&
      BACK_REFERENCE.test(text.slice(token.endIndex, label.startIndex)))
  );
}

/** `The OTP for your purchase at Booknook is 905162`, or the value on a line of its own. */
export function findSentenceValue({
  text,
  label,
  nextTokens,
  previousTokens,
}: Neighborhood): Token | undefined {
  const isMassNoun =
    label.text.toLowerCase() === 'code' &&
    !DETERMINER_BEFORE.test(getLinePrefix(text, label));
  if (!isIdentifierLabel(label) || isMassNoun) {
    return undefined;
  }
  return [
    ...nextTokens.filter(token => isIntroduced(text, label, token)),
    ...previousTokens.filter(token => isReferredTo(text, label, token)),
  ].find(token => acceptsRemoteValue(text, label, token));
}
