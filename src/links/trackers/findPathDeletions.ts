import type { Deletion } from '../deletions';
import type { PathRule } from '../rules/ruleSchemas';

/**
 * Applies the first of `rules` that matches `path`; the ranges index `path`.
 * A match is deleted except for its first capture group, which is a prefix to keep.
 */
export function findPathDeletions(
  path: string,
  rules: readonly PathRule[],
): Deletion[] {
  for (const { family, name, pattern } of rules) {
    const deletions = Array.from(
      path.matchAll(pattern),
      (match): Deletion => ({
        kind: 'path',
        name,
        family,
        start: match.index + (match[1]?.length ?? 0),
        end: match.index + match[0].length,
      }),
    );
    if (deletions.length > 0) {
      return deletions;
    }
  }
  return [];
}
