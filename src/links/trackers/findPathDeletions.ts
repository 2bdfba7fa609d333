import type { Deletion } from '../deletions';
import type { PathRule } from '../rules/ruleSchemas';
import type { ParsedUrl } from '../syntax/parseUrl';

/**
 * Applies the first of `rules` that matches the path.
 * A match is deleted except for its first capture group, which is a prefix to keep.
 */
export function findPathDeletions(
  { origin, path }: ParsedUrl,
  rules: readonly PathRule[],
): Deletion[] {
  for (const { family, name, pattern } of rules) {
    const deletions = Array.from(
      path.matchAll(pattern),
      (match): Deletion => ({
        kind: 'path',
        name,
        family,
        start: origin.length + match.index + (match[1]?.length ?? 0),
        end: origin.length + match.index + match[0].length,
      }),
    );
    if (deletions.length > 0) {
      return deletions;
    }
  }
  return [];
}
