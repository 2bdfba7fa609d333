import { compactDatabase } from '../repositories/compactionRepository';
import type { LifecycleEvent } from '../services/AppLifecycle';
import { logError } from '../utils/logError';
import type { Dependencies } from './createDependencies';
import { cleanIncomingLinks } from './links/cleanIncomingLinks';
import type { LinkOutcomeListener } from './links/LinkOutcome';
import { refreshPhotoAccess } from './screenshots/refreshPhotoAccess';
import { syncScreenshots } from './screenshots/syncScreenshots';

/** Everything that opening the app does: shares, the clipboard, then screenshots. */
async function handleForeground(
  dependencies: Dependencies,
  onOutcome: LinkOutcomeListener,
): Promise<void> {
  // The screens need the permission state even while a paste prompt is open.
  refreshPhotoAccess(dependencies).catch(error =>
    logError('refreshPhotoAccess', error),
  );
  await cleanIncomingLinks(dependencies, {
    includesClipboard: true,
    onOutcome,
  });
  await syncScreenshots(dependencies, 'foreground');
}

/**
 * Runs `handleForeground` on the first `active` after launch or `background`.
 * Later `active` and `url` events check only for shares: the iOS paste prompt
 * itself ends in `active`, so reading the clipboard would repeat it.
 * Returns the function that stops the handler.
 */
export function startForegroundHandler(
  dependencies: Dependencies,
  onOutcome: LinkOutcomeListener,
): () => void {
  let isInForeground = false;

  function handleEvent(event: LifecycleEvent): void {
    if (event === 'background') {
      isInForeground = false;
      // Compaction blocks every query, so it runs when nobody is waiting.
      compactDatabase(dependencies.database).catch(error =>
        logError('compactDatabase', error),
      );
    } else if (event === 'active' && !isInForeground) {
      isInForeground = true;
      handleForeground(dependencies, onOutcome);
    } else if (event !== 'inactive' && isInForeground) {
      cleanIncomingLinks(dependencies, { includesClipboard: false, onOutcome });
    }
  }

  const unsubscribe = dependencies.lifecycle.subscribe(handleEvent);
  handleEvent(dependencies.lifecycle.getState());
  return unsubscribe;
}
