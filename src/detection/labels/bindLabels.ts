import { findPartitionIndex } from '../text/findPartitionIndex';
import type { Label, LabeledToken, Token } from '../types';
import {
  findAdjacentValue,
  findNextLineValue,
  findPrecedingValue,
  findPrefixedValue,
  findRowValue,
  findSentenceValue,
  findStackedValue,
} from './valueFinders';
import type { Neighborhood, ValueFinder } from './valueFinders';

const MAX_DISTANCE = 180;
const NEXT_TOKEN_COUNT = 8;
const PREVIOUS_TOKEN_COUNT = 3;
const MAX_LIST_LENGTH = 16;
const PLURAL_LABEL = /(?:codes|numbers)$/i;
const LIST_SEPARATOR = /^,?(?: and)?\s$/;

/** Stronger evidence comes first, so a remote label cannot take the value of an adjacent one. */
const FINDER_PASSES: ValueFinder[][] = [
  [findAdjacentValue, findPrefixedValue],
  [findPrecedingValue, findRowValue, findNextLineValue, findStackedValue],
  [findSentenceValue],
];

/** `firstToken` and the tokens of the same length that directly follow it. */
function readList(text: string, tokens: Token[], firstToken: Token): Token[] {
  const nextIndex = findPartitionIndex(
    tokens,
    token => token.startIndex < firstToken.endIndex,
  );
  const list = [firstToken];
  let { endIndex } = firstToken;
  for (const token of tokens.slice(
    nextIndex,
    nextIndex + MAX_LIST_LENGTH - 1,
  )) {
    if (
      token.text.length !== firstToken.text.length ||
      !LIST_SEPARATOR.test(text.slice(endIndex, token.startIndex))
    ) {
      break;
    }
    list.push(token);
    endIndex = token.endIndex;
  }
  return list;
}

/** Pairs each label with its value, and returns the pairs by the token's `startIndex`. */
export function bindLabels(
  text: string,
  labels: Label[],
  tokens: Token[],
): Map<number, LabeledToken> {
  const labeledTokens = new Map<number, LabeledToken>();

  function getNeighborhood(label: Label): Neighborhood {
    const nextIndex = findPartitionIndex(
      tokens,
      token => token.startIndex < label.endIndex,
    );
    const isAvailable = (token: Token) =>
      Math.abs(token.startIndex - label.endIndex) <= MAX_DISTANCE &&
      !labeledTokens.has(token.startIndex);
    return {
      text,
      label,
      nextTokens: tokens
        .slice(nextIndex, nextIndex + NEXT_TOKEN_COUNT)
        .filter(isAvailable),
      previousTokens: tokens
        .slice(Math.max(0, nextIndex - PREVIOUS_TOKEN_COUNT), nextIndex)
        .filter(isAvailable)
        .reverse(),
    };
  }

  function bindLabel(label: Label, finders: ValueFinder[]): boolean {
    const neighborhood = getNeighborhood(label);
    for (const findValue of finders) {
      const token = findValue(neighborhood);
      if (token) {
        const values = PLURAL_LABEL.test(label.text)
          ? readList(text, tokens, token)
          : [token];
        values.forEach(value =>
          labeledTokens.set(value.startIndex, { ...value, label }),
        );
        return true;
      }
    }
    return false;
  }

  let unboundLabels = labels;
  for (const finders of FINDER_PASSES) {
    unboundLabels = unboundLabels.filter(label => !bindLabel(label, finders));
  }
  return labeledTokens;
}
