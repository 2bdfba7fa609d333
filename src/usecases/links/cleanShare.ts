import { sha256 } from 'js-sha256';
import { cleanUrl } from '../../links/cleanUrl';
import { extractSharedLink } from '../../links/extractLink';
import { writeClipboardHash } from '../../repositories/appStateRepository';
import { upsertLink } from '../../repositories/linkRepository';
import type { PendingShare } from '../../services/ShareInbox';
import { toTimestamp } from '../../utils/toTimestamp';
import type { Dependencies } from '../createDependencies';
import { writeHistory } from '../writeHistory';
import type { LinkOutcome } from './LinkOutcome';

/** An older share did not open the app, and the clipboard may hold newer content by now. */
const MAX_COPIED_SHARE_AGE_MS = 60_000;

/** Cleans, records and copies one shared link. Repeating it adds no record. */
export async function cleanShare(
  dependencies: Dependencies,
  share: PendingShare,
): Promise<LinkOutcome> {
  const { clipboard, clock } = dependencies;
  const link = extractSharedLink(share.text);
  if (link.status !== 'found') {
    return { type: link.status };
  }

  const { cleaned, removals } = cleanUrl(link.url);
  const nowMs = clock.getTimeMs();
  // The age is negative after the clock is set back.
  const isCopied =
    Math.abs(nowMs - share.receivedAtMs) <= MAX_COPIED_SHARE_AGE_MS;

  const linkId = await writeHistory(dependencies, async transaction => {
    if (isCopied) {
      await writeClipboardHash(transaction, sha256(cleaned));
    }
    if (removals.length === 0) {
      return null;
    }
    return upsertLink(transaction, {
      original: link.url,
      cleaned,
      removals,
      source: 'share',
      createdAt: toTimestamp(nowMs),
    });
  });

  if (isCopied) {
    clipboard.writeText(cleaned);
  }
  return { type: 'shared', linkId, cleaned, isCopied };
}
