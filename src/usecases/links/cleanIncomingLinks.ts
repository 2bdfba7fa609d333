import { logError } from '../../utils/logError';
import type { Dependencies } from '../createDependencies';
import { watchBackground } from '../watchBackground';
import { cleanClipboard } from './cleanClipboard';
import { cleanShare } from './cleanShare';
import type { LinkOutcomeListener } from './LinkOutcome';

interface IncomingLinkOptions {
  includesClipboard: boolean;
  onOutcome: LinkOutcomeListener;
}

/** Resolves to true when a share wrote to the clipboard. */
async function drainShareInbox(
  dependencies: Dependencies,
  onOutcome: LinkOutcomeListener,
): Promise<boolean> {
  const { shareInbox } = dependencies;
  // An unreadable inbox must not prevent the clipboard clean.
  const shares = await shareInbox.listPendingShares().catch(error => {
    logError('shareInbox.listPendingShares', error);
    return [];
  });

  let hasCopied = false;
  for (const share of shares) {
    const outcome = await cleanShare(dependencies, share);
    hasCopied ||= outcome.type === 'shared' && outcome.isCopied;
    onOutcome(outcome);
    // Deleting last means that a crash repeats the share instead of losing it.
    await shareInbox
      .deletePendingShare(share.id)
      .catch(error => logError('shareInbox.deletePendingShare', error));
  }
  return hasCopied;
}

/** Cleans pending shares, then the clipboard unless a share has just replaced it. Never rejects. */
export function cleanIncomingLinks(
  dependencies: Dependencies,
  { includesClipboard, onOutcome }: IncomingLinkOptions,
): Promise<void> {
  // Started before queueing, as the foreground can end while this run waits.
  const watch = watchBackground(dependencies.lifecycle);
  return dependencies.linkQueue(async () => {
    try {
      const hasCopied = await drainShareInbox(dependencies, onOutcome);
      if (includesClipboard && !hasCopied) {
        const outcome = await cleanClipboard(dependencies, watch);
        if (outcome) {
          onOutcome(outcome);
        }
      }
    } catch (error) {
      logError('cleanIncomingLinks', error);
      onOutcome({ type: 'saveFailed' });
    } finally {
      watch.stop();
    }
  });
}
