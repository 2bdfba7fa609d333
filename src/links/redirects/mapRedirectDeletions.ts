import type { Deletion } from '../deletions';
import type { Redirect } from './unwrapRedirect';

/** Returns the deletions of the wrapper itself and of its target, as ranges of the wrapper. */
export function mapRedirectDeletions(
  wrapper: string,
  { rule, target, getWrapperIndex }: Redirect,
  targetDeletions: readonly Deletion[],
): Deletion[] {
  const createWrapperDeletion = (start: number, end: number): Deletion => ({
    kind: rule.kind,
    name: `${rule.family} redirect`,
    family: rule.family,
    start,
    end,
  });
  return [createWrapperDeletion(0, getWrapperIndex(0))]
    .concat(
      targetDeletions.map(({ kind, name, family, start, end }) => ({
        kind,
        name,
        family,
        start: getWrapperIndex(start),
        end: getWrapperIndex(end),
      })),
      createWrapperDeletion(getWrapperIndex(target.length), wrapper.length),
    )
    .filter(({ start, end }) => start < end);
}
