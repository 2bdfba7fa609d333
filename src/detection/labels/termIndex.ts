import { SUFFIX_TERMS, TERMS_BY_ROLE, TOPIC_TERMS } from '../tables/labelTerms';
import { findSpans } from '../text/spans';
import { LETTERS } from '../text/words';
import type { LabelRole, TextSpan, Topic } from '../types';

export interface Term {
  text: string;
  role: LabelRole | 'suffix';
  /** The term applies only on a screen with this topic. */
  topic?: Topic;
}

const SPACED_SCRIPT = new RegExp(`^[${LETTERS}]`);
/** Terms outside the Latin and Cyrillic scripts, where spaces may not separate words. */
const UNSPACED_TERMS = Object.values(TERMS_BY_ROLE)
  .flat()
  .filter(term => !SPACED_SCRIPT.test(term));
const WORD = new RegExp(
  [`[${LETTERS}]+`, '#', ...UNSPACED_TERMS].join('|'),
  'g',
);

export function findWords(foldedText: string): TextSpan[] {
  return findSpans(foldedText, WORD);
}

function indexTermsByFirstWord(): Map<string, Term[]> {
  const terms: Term[] = [
    ...TOPIC_TERMS,
    ...SUFFIX_TERMS.map(text => ({ text, role: 'suffix' as const })),
    ...Object.entries(TERMS_BY_ROLE).flatMap(([role, texts]) =>
      texts.map(text => ({ text, role: role as LabelRole })),
    ),
  ];
  const termsByFirstWord = new Map<string, Term[]>();
  for (const term of terms) {
    const firstWord = term.text.match(WORD)?.[0] ?? term.text;
    termsByFirstWord.set(firstWord, [
      ...(termsByFirstWord.get(firstWord) ?? []),
      term,
    ]);
  }
  termsByFirstWord.forEach(group =>
    group.sort(
      (first, second) =>
        second.text.length - first.text.length ||
        Number(!first.topic) - Number(!second.topic),
    ),
  );
  return termsByFirstWord;
}

const TERMS_BY_FIRST_WORD = indexTermsByFirstWord();

/** Longest first; of two equal terms, the one with a topic comes first. */
export function getTermsStartingWith(word: string): Term[] | undefined {
  return TERMS_BY_FIRST_WORD.get(word);
}
