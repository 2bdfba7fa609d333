import { sha256 } from 'js-sha256';
import { cleanUrl } from '../../links/cleanUrl';
import { extractCopiedLink } from '../../links/extractLink';
import {
  readClipboardHash,
  writeClipboardHash,
} from '../../repositories/appStateRepository';
import { upsertLink } from '../../repositories/linkRepository';
import { logError } from '../../utils/logError';
import { toTimestamp } from '../../utils/toTimestamp';
import { announceArrival } from '../announceArrival';
import type { Dependencies } from '../createDependencies';
import type { BackgroundWatch } from '../watchBackground';
import { writeHistory } from '../writeHistory';
import type { LinkOutcome } from './LinkOutcome';

async function cleanCopiedLink(
  dependencies: Dependencies,
  original: string,
  watch: BackgroundWatch,
): Promise<LinkOutcome | null> {
  const { clipboard, clock, database } = dependencies;
  if (sha256(original) === (await readClipboardHash(database))) {
    return null;
  }

  const { cleaned, removals, removedParams } = cleanUrl(original);
  if (removals.length === 0) {
    await writeClipboardHash(database, null);
    return null;
  }

  // The record commits first, so the original is never lost.
  await writeHistory(dependencies, async transaction => {
    await upsertLink(transaction, {
      original,
      cleaned,
      removals,
      source: 'clipboard',
      createdAt: toTimestamp(clock.getTimeMs()),
    });
    await writeClipboardHash(transaction, sha256(cleaned));
  });

  // The user may have copied something else since the read.
  if (watch.hasEnteredBackground) {
    return null;
  }
  clipboard.writeText(cleaned);
  announceArrival(dependencies);
  return { type: 'clipboardCleaned', original, removedParams };
}

/**
 * Replaces a copied link with its clean form, unless `watch` shows that the
 * foreground has ended. Resolves to null when there is nothing to report.
 */
export async function cleanClipboard(
  dependencies: Dependencies,
  watch: BackgroundWatch,
): Promise<LinkOutcome | null> {
  const { clipboard, database, settingsStore } = dependencies;
  if (!settingsStore.getState().autoClean || watch.hasEnteredBackground) {
    return null;
  }

  const text = await clipboard.readText().catch(error => {
    logError('clipboard.readText', error);
    return null;
  });
  if (text === null) {
    return null;
  }

  const link = extractCopiedLink(text);
  if (link.status === 'found') {
    return cleanCopiedLink(dependencies, link.url, watch);
  }
  // Once other content has been read, the link that the app left counts as new again.
  await writeClipboardHash(database, null);
  return link.status === 'tooLong' ? { type: 'tooLong' } : null;
}
