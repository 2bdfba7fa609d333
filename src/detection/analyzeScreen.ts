import { findTopics } from './evidence/findTopics';
import { bindLabels } from './labels/bindLabels';
import { findLabels } from './labels/findLabels';
import { findWords } from './labels/termIndex';
import { findTokens } from './text/findTokens';
import { foldText } from './text/words';
import type { Screen, Span } from './types';

/** Replaces the sorted `spans` with spaces, which frees the value of `Reference88K2TQ`. */
function maskSpans(text: string, spans: Span[]): string {
  let maskedText = '';
  let index = 0;
  for (const { startIndex, endIndex } of spans) {
    maskedText +=
      text.slice(index, startIndex) + ' '.repeat(endIndex - startIndex);
    index = endIndex;
  }
  return maskedText + text.slice(index);
}

/** Finds the topics, labels and tokens of the normalized `text` once for all detectors. */
export function analyzeScreen(text: string): Screen {
  const foldedText = foldText(text);
  const words = findWords(foldedText);
  const topics = findTopics(words);
  const labels = findLabels({ text, foldedText, topics }, words);
  const tokens = findTokens(maskSpans(text, labels));
  const labeledTokens = bindLabels(text, labels, tokens);
  return { text, foldedText, topics, tokens, labeledTokens };
}
