import type { Deletion } from '../deletions';
import { getSourceIndex } from '../syntax/decodedText';
import type { Redirect } from './unwrapRedirect';

function getWrapperIndex(redirect: Redirect, targetIndex: number): number {
  return redirect.targetStart + getSourceIndex(redirect.target, targetIndex);
}

function createWrapperDeletion(
  { rule: { kind, family } }: Redirect,
  start: number,
  end: number,
): Deletion {
  return { kind, name: `${family} redirect`, family, start, end };
}

/** Returns the deletions of the wrapper itself and of its target, as ranges of the wrapper. */
export function mapRedirectDeletions(
  wrapper: string,
  redirect: Redirect,
  targetDeletions: readonly Deletion[],
): Deletion[] {
  const targetEnd = getWrapperIndex(redirect, redirect.target.text.length);
  return [createWrapperDeletion(redirect, 0, getWrapperIndex(redirect, 0))]
    .concat(
      targetDeletions.map(({ kind, name, family, start, end }) => ({
        kind,
        name,
        family,
        start: getWrapperIndex(redirect, start),
        end: getWrapperIndex(redirect, end),
      })),
      createWrapperDeletion(redirect, targetEnd, wrapper.length),
    )
    .filter(({ start, end }) => start < end);
}
