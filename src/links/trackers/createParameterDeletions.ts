import type { Deletion } from '../deletions';
import type { Parameter } from '../syntax/parseParameters';
import type { MatchedRules } from './matchRules';

/**
 * Returns the deletions, with their separators, for the `parameters` that have a rule at the same
 * index of `rules`. A list that loses all its parameters also loses its leading `?` or `#`.
 */
export function createParameterDeletions(
  url: string,
  parameters: readonly Parameter[],
  rules: MatchedRules,
): Deletion[] {
  const deletions: Deletion[] = [];
  const isListEmptied = parameters.every(
    ({ start, end }, index) => rules[index] !== undefined || start === end,
  );
  let followsKeptParameter = false;
  parameters.forEach(({ name, start, end }, index) => {
    const rule = rules[index];
    if (rule === undefined) {
      followsKeptParameter = true;
      return;
    }
    const shift = followsKeptParameter || isListEmptied ? 0 : 1;
    deletions.push({
      kind: 'parameter',
      name,
      family: rule.family,
      start: start - 1 + shift,
      end: end + shift,
    });
  });
  if (isListEmptied) {
    extendOverList(url, deletions, parameters);
  }
  return deletions;
}

/** Extends `deletions` over the empty components of the list. */
function extendOverList(
  url: string,
  deletions: Deletion[],
  parameters: readonly Parameter[],
): void {
  const listStart = parameters[0]?.start ?? 0;
  const listEnd = parameters[parameters.length - 1]?.end ?? 0;
  // A text directive that follows the list still needs the `#`.
  const isDelimiterKept = url[listEnd] === ':';
  deletions.forEach((deletion, index) => {
    if (index === 0) {
      deletion.start = isDelimiterKept ? listStart : listStart - 1;
    }
    deletion.end = deletions[index + 1]?.start ?? listEnd;
  });
}
