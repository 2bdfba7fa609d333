import type { Removal, TextRange } from '../types/removal';
import { MAX_NAME_LENGTH } from './limits';

/** One contiguous range to delete from a URL, and its reason. */
export type Deletion = TextRange & Omit<Removal, 'ranges'>;

const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** `ranges` must be sorted and must not overlap. */
export function deleteRanges(
  text: string,
  ranges: readonly TextRange[],
): string {
  let result = '';
  let keptStart = 0;
  ranges.forEach(range => {
    result += text.slice(keptStart, range.start);
    keptStart = range.end;
  });
  return result + text.slice(keptStart);
}

function truncateName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) {
    return name;
  }
  const head = name.slice(0, MAX_NAME_LENGTH - 1);
  return `${head.replace(TRAILING_HIGH_SURROGATE_PATTERN, '')}…`;
}

/** Returns one removal per case-insensitive name, in order of first appearance. */
export function groupDeletions(deletions: readonly Deletion[]): Removal[] {
  const removals: Removal[] = [];
  const removalsByName = new Map<string, Removal>();
  deletions.forEach(({ kind, name: fullName, family, start, end }) => {
    const name = truncateName(fullName);
    const lowerCaseName = name.toLowerCase();
    let removal = removalsByName.get(lowerCaseName);
    if (removal === undefined) {
      removal = { kind, name, family, ranges: [] };
      removalsByName.set(lowerCaseName, removal);
      removals.push(removal);
    }
    removal.ranges.push({ start, end });
  });
  return removals;
}
