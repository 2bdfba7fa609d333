import { useMemo } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { useToastControls } from '../context/ToastProvider';
import type { HistoryRecord, RecordKey } from '../types/history';
import {
  deleteRecord,
  purgeDeletions,
  undoDeletions,
  type Deletion,
} from '../usecases/history/deleteRecord';
import { setRecordPinned } from '../usecases/history/setRecordPinned';
import { formatCount } from '../utils/formatCount';
import { logError } from '../utils/logError';
import { useFailureToast } from './useFailureToast';

const DELETED_MESSAGES: Record<RecordKey['type'], string> = {
  link: 'Link deleted',
  item: 'Item deleted',
  capture: 'Capture deleted',
};

function describeDeletion(record: RecordKey, deletion: Deletion): string {
  const { pendingCount, pinnedItemCount } = deletion;
  const summary =
    pendingCount > 1
      ? `${pendingCount} deleted`
      : DELETED_MESSAGES[record.type];
  return pinnedItemCount > 0
    ? `${summary}, with ${formatCount(pinnedItemCount, 'pinned item')}`
    : summary;
}

/** Pinning and deleting a link, an item or a capture. */
export function useRecordActions() {
  const dependencies = useDependencies();
  const { showToast } = useToastControls();
  const createFailureHandler = useFailureToast();

  return useMemo(() => {
    function offerUndo(message: string): void {
      showToast({
        slot: 'deletion',
        tone: 'info',
        message,
        onUndo: () =>
          undoDeletions(dependencies).catch(error => {
            offerUndo(message);
            createFailureHandler('undoDeletions')(error);
          }),
        // The next launch purges whatever this leaves marked.
        onExpire: () =>
          purgeDeletions(dependencies).catch(error =>
            logError('purgeDeletions', error),
          ),
      });
    }

    return {
      togglePin(record: HistoryRecord) {
        const isPinned = record.pinnedAt === null;
        dependencies.haptics.playSelection();
        setRecordPinned(dependencies, record, isPinned).then(
          () => showToast({ message: isPinned ? 'Pinned to top' : 'Unpinned' }),
          createFailureHandler('setRecordPinned'),
        );
      },

      /** Consecutive deletions share one Undo. Resolves to false when the write fails. */
      async deleteWithUndo(record: RecordKey): Promise<boolean> {
        try {
          const deletion = await deleteRecord(dependencies, record);
          dependencies.haptics.playSelection();
          offerUndo(describeDeletion(record, deletion));
          return true;
        } catch (error) {
          createFailureHandler('deleteRecord')(error);
          return false;
        }
      },
    };
  }, [createFailureHandler, dependencies, showToast]);
}
