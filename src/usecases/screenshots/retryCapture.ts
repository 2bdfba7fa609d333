import { requeueCapture } from '../../repositories/recognitionRepository';
import type { Dependencies } from '../createDependencies';
import { writeHistory } from '../writeHistory';
import { recognizePendingCaptures } from './recognizePendingCaptures';

export async function retryCapture(
  dependencies: Dependencies,
  captureId: string,
): Promise<void> {
  await writeHistory(dependencies, transaction =>
    requeueCapture(transaction, captureId),
  );
  await recognizePendingCaptures(dependencies);
}
