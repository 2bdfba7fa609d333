import { sha256 } from 'js-sha256';
import { writeClipboardHash } from '../../repositories/appStateRepository';
import type { Dependencies } from '../createDependencies';

/** Copies a link with its trackers. The stored hash stops the next open from cleaning it again. */
export async function copyOriginalLink(
  { clipboard, database }: Dependencies,
  original: string,
): Promise<void> {
  clipboard.writeText(original);
  await writeClipboardHash(database, sha256(original));
}

/** Copies any other text. The link that it replaces is cleaned if the user copies it again. */
export async function copyValue(
  { clipboard, database }: Dependencies,
  text: string,
): Promise<void> {
  clipboard.writeText(text);
  await writeClipboardHash(database, null);
}
