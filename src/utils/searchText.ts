const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Dropped, so that `wifi` finds `Wi-Fi`. */
const HYPHENS = /[-\u2010-\u2015]/g;

/** Letters that Unicode does not decompose, with the spelling that people type for them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Removes case, accents and hyphens. SQLite folds ASCII only, so rows store this form. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(HYPHENS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** A record matches `query` when its folded text contains every returned term. */
export function splitSearchTerms(query: string): string[] {
  return foldSearchText(query).match(/\S+/g) ?? [];
}
