import { bindLabels } from './labels/bindLabels';
import { findLabels, findWords } from './labels/findLabels';
import { findTokens } from './text/findTokens';
import { foldText } from './text/words';
import type { Screen } from './types';

/** Finds the words, labels and tokens of the normalized `text` once for all detectors. */
export function analyzeScreen(text: string): Screen {
  const foldedText = foldText(text);
  const words = findWords(foldedText);
  const labels = findLabels(text, foldedText, words);
  const tokens = findTokens(text);
  return {
    text,
    foldedText,
    words: new Set(words.map(word => word.text)),
    labels,
    tokens,
    labeledTokens: bindLabels(text, labels, tokens),
  };
}
