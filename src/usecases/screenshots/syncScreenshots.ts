import { logError } from '../../utils/logError';
import type { Dependencies } from '../createDependencies';
import { importScreenshots, type ImportTrigger } from './importScreenshots';
import { recognizePendingCaptures } from './recognizePendingCaptures';

/**
 * Imports new screenshots and starts reading them. Resolves once they are
 * listed, before they are read. A failure is published as `hasFailed`.
 */
export function syncScreenshots(
  dependencies: Dependencies,
  trigger: ImportTrigger,
): Promise<void> {
  const { importQueue, importStore } = dependencies;
  return importQueue(async () => {
    try {
      await importScreenshots(dependencies, trigger);
      importStore.setState({ hasFailed: false });
    } catch (error) {
      logError('importScreenshots', error);
      importStore.setState({ hasFailed: true });
    }
    recognizePendingCaptures(dependencies);
  });
}
