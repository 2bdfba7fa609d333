import { writePinnedAt } from '../../repositories/historyRepository';
import type { RecordKey } from '../../types/history';
import { toTimestamp } from '../../utils/toTimestamp';
import type { Dependencies } from '../createDependencies';
import { writeHistory } from '../writeHistory';

export function setRecordPinned(
  dependencies: Dependencies,
  record: RecordKey,
  isPinned: boolean,
): Promise<void> {
  const pinnedAt = isPinned
    ? toTimestamp(dependencies.clock.getTimeMs())
    : null;
  return writeHistory(dependencies, transaction =>
    writePinnedAt(transaction, record, pinnedAt),
  );
}
