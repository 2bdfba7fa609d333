import { useCallback } from 'react';
import { listCaptureItems } from '../repositories/itemRepository';
import { listLiftedEntries } from '../repositories/liftedRepository';
import { findLink } from '../repositories/linkRepository';
import {
  findCapture,
  listCaptures,
} from '../repositories/screenshotRepository';
import type { ItemKind } from '../types/detection';
import { useLiveQuery } from './useLiveQuery';
import { usePagedQuery } from './usePagedQuery';

export function useLiftedEntries(kind: ItemKind | null, searchTerms: string[]) {
  return usePagedQuery(
    useCallback(
      (executor, limit) =>
        listLiftedEntries(executor, { kind, searchTerms }, limit),
      [kind, searchTerms],
    ),
    kind !== null || searchTerms.length > 0,
  );
}

export function useCaptures(searchTerms: string[]) {
  return usePagedQuery(
    useCallback(
      (executor, limit) => listCaptures(executor, searchTerms, limit),
      [searchTerms],
    ),
    searchTerms.length > 0,
  );
}

/** The data is null once the link is deleted. */
export function useLink(linkId: string) {
  return useLiveQuery(
    useCallback(executor => findLink(executor, linkId), [linkId]),
  );
}

/** The data is null once the capture is deleted. */
export function useCaptureWithItems(captureId: string) {
  return useLiveQuery(
    useCallback(
      async executor => {
        const [capture, items] = await Promise.all([
          findCapture(executor, captureId),
          listCaptureItems(executor, captureId),
        ]);
        return capture && { capture, items };
      },
      [captureId],
    ),
  );
}
