import { CODE_NOUNS } from '../tables/labelTerms';
import { createSpan, getTextBefore, matchAt } from '../text/spans';
import { LETTERS } from '../text/words';
import type { Label, LabelRole, ScreenText, TextSpan } from '../types';
import { getTermsStartingWith } from './termIndex';
import type { Term } from './termIndex';

const MAX_LABEL_LENGTH = 40;
const LETTER = new RegExp(`[${LETTERS}]`, 'y');
const SUFFIX_SEPARATOR = /^(?:\.? ?|-)$/;
const IDENTIFIER_BEFORE = /(?:[\d_@]|\d[A-Z]{0,4}-)$/;
const IDENTIFIER_AFTER = /[A-Z]{0,4}\d|-[A-Z-]{0,8}\d|[_@]|\.com/y;
const CAPITALIZED = /^[A-Z][a-z]/;
const LATIN_START = /^[A-Za-z]/;

function findTerm(screen: ScreenText, word: TextSpan): Term | undefined {
  const { foldedText } = screen;
  return getTermsStartingWith(word.text)?.find(
    term =>
      (term.text === word.text ||
        (foldedText.startsWith(term.text, word.startIndex) &&
          matchAt(foldedText, word.startIndex + term.text.length, LETTER) ===
            '')) &&
      (!term.topic || screen.topics.has(term.topic)),
  );
}

/** True for the `RMA` of `RMA-7741902`, and false for the `Reference` of `Reference88K2TQ`. */
function isPartOfIdentifier(text: string, span: TextSpan): boolean {
  return (
    LATIN_START.test(span.text) &&
    (IDENTIFIER_BEFORE.test(getTextBefore(text, span.startIndex, 6)) ||
      (!CAPITALIZED.test(span.text) &&
        matchAt(text, span.endIndex, IDENTIFIER_AFTER) !== ''))
  );
}

/** A complete label takes no further subject, so `Flight Booking ref Seat` is three labels. */
function continuesLabel(
  text: string,
  label: Label,
  term: Term,
  termSpan: TextSpan,
): boolean {
  if (termSpan.endIndex - label.startIndex > MAX_LABEL_LENGTH) {
    return false;
  }
  const separator = text.slice(label.endIndex, termSpan.startIndex);
  if (term.role === 'suffix') {
    return SUFFIX_SEPARATOR.test(separator);
  }
  const takesCodeNoun = label.role === 'secret' || label.role === 'reference';
  return (
    separator === ' ' &&
    (label.role === 'qualifier' ||
      label.role === 'subject' ||
      (takesCodeNoun && CODE_NOUNS.has(term.text)))
  );
}

/** The last term decides, so `Order tracking` is tracking and `Order total` is not an item. */
function combineRoles(labelRole: LabelRole, term: Term): LabelRole {
  if (term.role !== 'suffix') {
    return term.role;
  }
  return labelRole === 'subject' || labelRole === 'qualifier'
    ? 'reference'
    : labelRole;
}

/** Finds each run of label terms among `wordSpans`, the words of `screen.foldedText`. */
export function findLabels(screen: ScreenText, wordSpans: TextSpan[]): Label[] {
  const { text } = screen;
  const labels: Label[] = [];
  let lastLabel: Label | undefined;
  for (const word of wordSpans) {
    const term = findTerm(screen, word);
    if (!term || (lastLabel && word.startIndex < lastLabel.endIndex)) {
      continue;
    }
    const termSpan = createSpan(
      text.slice(word.startIndex, word.startIndex + term.text.length),
      word.startIndex,
    );
    if (isPartOfIdentifier(text, termSpan)) {
      continue;
    }
    if (lastLabel && continuesLabel(text, lastLabel, term, termSpan)) {
      lastLabel.text = text.slice(lastLabel.startIndex, termSpan.endIndex);
      lastLabel.endIndex = termSpan.endIndex;
      lastLabel.role = combineRoles(lastLabel.role, term);
    } else if (term.role !== 'suffix') {
      const { startIndex, endIndex } = termSpan;
      lastLabel = {
        text: termSpan.text,
        startIndex,
        endIndex,
        role: term.role,
      };
      labels.push(lastLabel);
    }
  }
  return labels.filter(label => label.role !== 'qualifier');
}
