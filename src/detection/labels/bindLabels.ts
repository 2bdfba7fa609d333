import { isFlightNumber } from '../evidence/codeShapes';
import { LINKING_WORDS } from '../tables/vocabulary';
import { findPartitionIndex } from '../text/findPartitionIndex';
import {
  createSpan,
  getLinePrefix,
  getLineSuffix,
  getTextBefore,
  isAloneOnLine,
} from '../text/spans';
import { LETTERS } from '../text/words';
import type { Label, LabeledToken, Token } from '../types';
import { acceptsValue } from './acceptsValue';

/** A label and the tokens around it that have no label yet, nearest first. */
interface Neighborhood {
  text: string;
  label: Label;
  nextTokens: Token[];
  previousTokens: Token[];
}

type ValueFinder = (neighborhood: Neighborhood) => Token | undefined;

const MAX_DISTANCE = 180;
const MAX_TOKEN_COUNT = 8;
const MAX_LINKING_LENGTH = 32;
const MAX_HEADING_LINE_COUNT = 4;
const GAP_WORD = new RegExp(`[${LETTERS}\\d']+`, 'g');
const PARENTHESIZED = /\([^()\n]*\)/g;
const SENTENCE_BREAK = /[,;!?]|[a-z]\. /;
const PROSE = /[,!?]|\.$|\b[a-z]+ [a-z]+ [a-z]+\b/;
const INTRODUCES_VALUE =
  /(?:\b(?:is|est|es|é|è|ist|lautet|use|enter|adalah)|[:是为為は])[ \n:'"[]*$/i;
const PRECEDES_LABEL =
  /^['"]?[ \n](?:is|as|est|es|é|è|ist|är|er|adalah|-)[ \n](?:[^.!?\d]|\d[A-Z-]){0,50}$|^ ?(?:是|が)/i;
const REQUEST_BEFORE = /\b(?:use|enter|type|input)[ :]+$/i;

function isCodeLabel(label: Label): boolean {
  return label.role === 'secret' || label.role === 'reference';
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
    !SENTENCE_BREAK.test(bareGap) &&
    (bareGap.match(GAP_WORD) ?? []).every(
      word => word === "'" || LINKING_WORDS.has(word),
    )
  );
}

/** `Booking ref: K7QX2M` */
const findAdjacentValue: ValueFinder = ({
  text,
  label,
  nextTokens: [token],
}) => {
  if (!token) {
    return undefined;
  }
  const gap = getGap(text, label, token);
  const isAdjacent =
    label.role === 'subject'
      ? /^(?: is)?[ :#-]*$/.test(gap)
      : !gap.includes('\n') && isLinking(gap);
  return isAdjacent && acceptsValue(text, label, token, 'adjacent')
    ? token
    : undefined;
};

/** `482913 is your sign-in code` */
const findPrecedingValue: ValueFinder = ({ text, label, previousTokens }) =>
  isCodeLabel(label)
    ? previousTokens.find(
        token =>
          PRECEDES_LABEL.test(text.slice(token.endIndex, label.startIndex)) &&
          /\d/.test(token.text) &&
          acceptsValue(text, label, token, 'remote'),
      )
    : undefined;

/** `Booking ref` above `K7QX2M` */
const findNextLineValue: ValueFinder = ({
  text,
  label,
  nextTokens: [token],
}) => {
  if (!token) {
    return undefined;
  }
  const gap = getGap(text, label, token);
  if (
    gap.split('\n').length !== 2 ||
    (gap.startsWith('.\n') && !/(?:no|nr|ref|tel)$/i.test(label.text)) ||
    !isLinking(gap)
  ) {
    return undefined;
  }
  const isWeakLabel = label.role === 'subject' || label.role === 'other';
  if (
    isWeakLabel &&
    (getLinePrefix(text, label).split(' ').length > 2 ||
      (label.role === 'subject' && !isAloneOnLine(text, token)))
  ) {
    return undefined;
  }
  const isFirstOfColumns =
    !isAloneOnLine(text, token) && isFlightNumber(token.text);
  return !(isFirstOfColumns && isCodeLabel(label)) &&
    acceptsValue(text, label, token, 'remote')
    ? token
    : undefined;
};

/** Headings side by side or stacked, followed by their values in the same order. */
const findColumnValue: ValueFinder = ({ text, label, nextTokens }) => {
  const headingLine =
    getLinePrefix(text, label) + label.text + getLineSuffix(text, label);
  if (
    label.role === 'subject' ||
    /\d/.test(headingLine) ||
    PROSE.test(headingLine.replace(/\bno\./gi, ''))
  ) {
    return undefined;
  }
  const needsCode = isCodeLabel(label) || label.role === 'tracking';
  return nextTokens.find(token => {
    const gapLines = getGap(text, label, token).split('\n');
    const headingLines = gapLines.slice(1, -1);
    if (
      gapLines.length === 1 ||
      PROSE.test(gapLines.slice(1).join(' ').replace(/,/g, ''))
    ) {
      return false;
    }
    const isInValueRow =
      headingLines.length === 0
        ? headingLine !== label.text
        : needsCode &&
          headingLines.length <= MAX_HEADING_LINE_COUNT &&
          isAloneOnLine(text, token);
    return (
      isInValueRow &&
      !(needsCode && isFlightNumber(token.text)) &&
      acceptsValue(text, label, token, 'remote')
    );
  });
};

/** `The OTP for your purchase at Booknook is 905162`, or the value on a line of its own. */
const findSentenceValue: ValueFinder = ({
  text,
  label,
  nextTokens,
  previousTokens,
}) => {
  if (!isCodeLabel(label) && label.role !== 'tracking') {
    return undefined;
  }
  const isIntroduced = (token: Token) => {
    const gap = getGap(text, label, token);
    const followsColonLabel =
      /\n[^\n]{1,24}: ?$/.test(gap) &&
      !/[a-z] [a-z]+ [a-z]/.test(getLinePrefix(text, token));
    if (label.role !== 'secret') {
      return (
        !/[.!?]\s/.test(gap) && !followsColonLabel && INTRODUCES_VALUE.test(gap)
      );
    }
    return (
      (INTRODUCES_VALUE.test(gap) && !followsColonLabel) ||
      isAloneOnLine(text, token)
    );
  };
  const isRequested = (token: Token) =>
    REQUEST_BEFORE.test(getTextBefore(text, token.startIndex, 8));
  return [
    ...nextTokens.filter(isIntroduced),
    ...previousTokens.filter(isRequested),
  ].find(token => acceptsValue(text, label, token, 'remote'));
};

/** Stronger evidence comes first, so a remote label cannot take the value of an adjacent one. */
const FINDER_PASSES: ValueFinder[][] = [
  [findAdjacentValue],
  [findPrecedingValue, findColumnValue, findNextLineValue],
  [findSentenceValue],
];

/** Pairs each label with at most one token, and returns the pairs by the token's `startIndex`. */
export function bindLabels(
  text: string,
  labels: Label[],
  tokens: Token[],
): Map<number, LabeledToken> {
  const labeledTokens = new Map<number, LabeledToken>();

  function getNeighborhood(label: Label): Neighborhood {
    const nextIndex = findPartitionIndex(
      tokens,
      token => token.endIndex <= label.endIndex,
    );
    const isFree = (token: Token) => !labeledTokens.has(token.startIndex);
    return {
      text,
      label,
      nextTokens: tokens
        .slice(nextIndex, nextIndex + MAX_TOKEN_COUNT)
        .map(token =>
          token.startIndex < label.endIndex
            ? createSpan(
                text
                  .slice(label.endIndex, token.endIndex)
                  .replace(/^[-/_]/, ''),
                label.endIndex +
                  (/[-/_]/.test(text[label.endIndex] ?? '') ? 1 : 0),
              )
            : token,
        )
        .filter(
          token =>
            token.startIndex - label.endIndex <= MAX_DISTANCE && isFree(token),
        ),
      previousTokens: tokens
        .slice(Math.max(0, nextIndex - 3), nextIndex)
        .filter(
          token =>
            token.endIndex <= label.startIndex &&
            label.startIndex - token.endIndex <= MAX_DISTANCE &&
            isFree(token),
        )
        .reverse(),
    };
  }

  let unboundLabels = labels;
  for (const finders of FINDER_PASSES) {
    unboundLabels = unboundLabels.filter(label => {
      const neighborhood = getNeighborhood(label);
      for (const findValue of finders) {
        const token = findValue(neighborhood);
        if (token) {
          labeledTokens.set(token.startIndex, { ...token, label });
          return false;
        }
      }
      return true;
    });
  }
  return labeledTokens;
}
