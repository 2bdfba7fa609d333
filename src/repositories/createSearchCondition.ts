/**
 * SQL that is true when `table.search_text` contains every term, with one
 * placeholder for each of `createSearchPatterns(terms)`. GLOB scans faster than
 * `instr`, and gives `%` and `_` no meaning.
 */
export function createSearchCondition(table: string, terms: string[]): string {
  const conditions = terms.map(() => `${table}.search_text GLOB ?`);
  return `(${conditions.join(' AND ') || 'TRUE'})`;
}

/** Longest first: a longer term tends to be rarer, and the first miss ends a row's test. */
export function createSearchPatterns(terms: string[]): string[] {
  return [...terms]
    .sort((left, right) => right.length - left.length)
    .map(term => `*${term.replace(/[*?[]/g, '[$&]')}*`);
}
