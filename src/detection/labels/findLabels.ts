import {
  SUFFIX_TERMS,
  TERMS_BY_ROLE,
  UNSPACED_TERMS,
} from '../tables/labelTerms';
import { findSpans, matchAt } from '../text/spans';
import { LETTERS } from '../text/words';
import type { Label, LabelRole, TextSpan } from '../types';

interface Term {
  text: string;
  role: LabelRole | 'suffix';
}

const MAX_LABEL_LENGTH = 40;
const WORD = new RegExp(
  [`[${LETTERS}]+`, '#', ...UNSPACED_TERMS].join('|'),
  'g',
);
const LETTER = new RegExp(`[${LETTERS}]`, 'y');
const TERM_SEPARATOR = /^(?:\.? ?|-)$/;
const IDENTIFIER_CONTINUATION = /-?[A-Z]{0,4}\d|[_@]|\.com/y;
const IDENTIFIER_PREFIX = /[\d_@]/;

function indexTermsByFirstWord(): Map<string, Term[]> {
  const terms: Term[] = [
    ...SUFFIX_TERMS.map(text => ({ text, role: 'suffix' as const })),
    ...UNSPACED_TERMS.map(text => ({ text, role: 'secret' as const })),
    ...Object.entries(TERMS_BY_ROLE).flatMap(([role, texts]) =>
      texts.map(text => ({ text, role: role as LabelRole })),
    ),
  ].sort((first, second) => second.text.length - first.text.length);
  const termsByFirstWord = new Map<string, Term[]>();
  for (const term of terms) {
    const firstWord = term.text.match(WORD)?.[0] ?? term.text;
    termsByFirstWord.set(firstWord, [
      ...(termsByFirstWord.get(firstWord) ?? []),
      term,
    ]);
  }
  return termsByFirstWord;
}

const TERMS_BY_FIRST_WORD = indexTermsByFirstWord();

export function findWords(foldedText: string): TextSpan[] {
  return findSpans(foldedText, WORD);
}

function findTerm(foldedText: string, word: TextSpan): Term | undefined {
  return TERMS_BY_FIRST_WORD.get(word.text)?.find(
    term =>
      term.text === word.text ||
      (foldedText.startsWith(term.text, word.startIndex) &&
        matchAt(foldedText, word.startIndex + term.text.length, LETTER) === ''),
  );
}

/** True for the `RMA` of `RMA-7741902`, and false for the `Reference` of `Reference88K2TQ`. */
function isPartOfIdentifier(
  text: string,
  startIndex: number,
  endIndex: number,
): boolean {
  const termText = text.slice(startIndex, endIndex);
  return (
    /^[A-Za-z]/.test(termText) &&
    (IDENTIFIER_PREFIX.test(text[startIndex - 1] ?? '') ||
      (!/^[A-Z][a-z]/.test(termText) &&
        matchAt(text, endIndex, IDENTIFIER_CONTINUATION) !== ''))
  );
}

/** The last term decides, so `Order tracking` is tracking and `Order total` is not an item. */
function combineRoles(labelRole: LabelRole, termRole: Term['role']): LabelRole {
  if (termRole === 'suffix') {
    return labelRole === 'subject' ? 'reference' : labelRole;
  }
  const isQualifiedCode =
    termRole === 'subject' &&
    (labelRole === 'secret' || labelRole === 'reference');
  return isQualifiedCode ? labelRole : termRole;
}

/** Finds each run of label terms among `words`, the words of `foldedText`. */
export function findLabels(
  text: string,
  foldedText: string,
  words: TextSpan[],
): Label[] {
  const labels: Label[] = [];
  let lastLabel: Label | undefined;
  for (const word of words) {
    const { startIndex } = word;
    const term = findTerm(foldedText, word);
    if (!term || (lastLabel && startIndex < lastLabel.endIndex)) {
      continue;
    }
    const endIndex = startIndex + term.text.length;
    if (isPartOfIdentifier(text, startIndex, endIndex)) {
      continue;
    }
    if (lastLabel && continuesLabel(text, lastLabel, term, startIndex)) {
      lastLabel.text = text.slice(lastLabel.startIndex, endIndex);
      lastLabel.endIndex = endIndex;
      lastLabel.role = combineRoles(lastLabel.role, term.role);
    } else if (term.role !== 'suffix') {
      lastLabel = {
        text: text.slice(startIndex, endIndex),
        startIndex,
        endIndex,
        role: term.role,
      };
      labels.push(lastLabel);
    }
  }
  return labels;
}

/**
 * Only a suffix continues a complete label, and only a subject takes a further term, so the
 * column headings `Flight Booking ref Seat` are three labels.
 */
function continuesLabel(
  text: string,
  label: Label,
  term: Term,
  termIndex: number,
): boolean {
  if (termIndex - label.startIndex > MAX_LABEL_LENGTH) {
    return false;
  }
  const separator = text.slice(label.endIndex, termIndex);
  if (term.role === 'suffix') {
    return TERM_SEPARATOR.test(separator);
  }
  const isCodeNoun = /^(?:code|ref|reference)$/.test(term.text);
  const isOpen =
    label.role === 'subject' ||
    (isCodeNoun &&
      /^(?:conf|confirmation|pin|otp|ref|reference|locator|pnr)$/i.test(
        label.text.slice(label.text.lastIndexOf(' ') + 1),
      ));
  return separator === ' ' && isOpen;
}
