/** Character class contents for Latin and Cyrillic letters. */
export const LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏЀ-ӿ';

/** Splits a comma-separated table into its entries. */
export function parseList(table: string): string[] {
  return table.split(',').map(entry => entry.trim());
}

export function parseSet(table: string): Set<string> {
  return new Set(parseList(table));
}

/** Regular expression source that matches any of `entries`, longest first. */
export function createAlternation(entries: string[]): string {
  return `(?:${[...entries]
    .sort((first, second) => second.length - first.length)
    .join('|')})`;
}

/** Lower case with spaces for hyphens. `İ` is replaced because its lower case is two characters. */
export function foldText(text: string): string {
  return text.replace(/İ/g, 'i').toLowerCase().replace(/-/g, ' ');
}

export function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}
