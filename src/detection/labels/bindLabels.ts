import { findPartitionIndex } from '../text/findPartitionIndex';
import type { Label, LabeledToken, Token } from '../types';
import {
  findAdjacentValue,
  findColumnValue,
  findNextLineValue,
  findPrecedingValue,
  findPrefixedValue,
  findSentenceValue,
} from './valueFinders';
import type { Neighborhood, ValueFinder } from './valueFinders';

const MAX_DISTANCE = 180;
const NEXT_TOKEN_COUNT = 8;
const PREVIOUS_TOKEN_COUNT = 3;

/** Stronger evidence comes first, so a remote label cannot take the value of an adjacent one. */
const FINDER_PASSES: ValueFinder[][] = [
  [findAdjacentValue, findPrefixedValue],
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
        const { startIndex, endIndex } = token;
        labeledTokens.set(startIndex, {
          text: token.text,
          startIndex,
          endIndex,
          label,
        });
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
