/**
 * SQL that is true when `table.search_text` contains every term, with one
 * placeholder per term. Unlike LIKE, `instr` gives `%` and `_` no meaning.
 */
export function createSearchCondition(table: string, terms: string[]): string {
  const conditions = terms.map(() => `instr(${table}.search_text, ?) > 0`);
  return `(${conditions.join(' AND ') || 'TRUE'})`;
}
