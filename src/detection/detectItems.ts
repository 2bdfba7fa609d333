import type { Detection } from '../types/detection';
import { analyzeScreen } from './analyzeScreen';
import { detectAddresses } from './detectors/detectAddresses';
import { detectLabeledCodes } from './detectors/detectLabeledCodes';
import { detectUnlabeledCodes } from './detectors/detectUnlabeledCodes';
import { detectEmails } from './detectors/detectEmails';
import { detectPhones } from './detectors/detectPhones';
import { detectTrackingNumbers } from './detectors/detectTrackingNumbers';
import { detectUrls } from './detectors/detectUrls';
import { detectWifiPasswords } from './detectors/detectWifiPasswords';
import { findLinks } from './detectors/findLinks';
import { MAX_TEXT_LENGTH } from './limits';
import { normalizeText } from './text/normalizeText';
import type { Candidate } from './types';

/** Read past `MAX_TEXT_LENGTH`, so an item that crosses the limit is dropped instead of cut. */
const LOOKAHEAD_LENGTH = 500;

/** The candidates of every kind, in order of precedence. */
function findCandidates(text: string, regionCode?: string): Candidate[] {
  const screen = analyzeScreen(text);
  const links = findLinks(text);
  const labeledCodes = detectLabeledCodes(screen);
  return [
    ...detectWifiPasswords(screen),
    ...detectUrls(text, links),
    ...detectEmails(links),
    ...detectTrackingNumbers(screen),
    ...labeledCodes,
    ...detectPhones(screen, regionCode),
    ...detectAddresses(screen),
    ...detectUnlabeledCodes(screen, labeledCodes.length > 0),
  ];
}

/** Keeps the earlier of two `candidates` that overlap. */
function removeOverlaps(
  candidates: Candidate[],
  textLength: number,
): Candidate[] {
  const claimedIndexes = new Uint8Array(textLength);
  return candidates.filter(({ startIndex, endIndex }) => {
    if (claimedIndexes.subarray(startIndex, endIndex).includes(1)) {
      return false;
    }
    claimedIndexes.fill(1, startIndex, endIndex);
    return true;
  });
}

/** Keeps the first occurrence of each item, with the first label that any occurrence has. */
function mergeDuplicates(detections: Detection[]): Detection[] {
  const detectionsByKey = new Map<string, Detection>();
  for (const detection of detections) {
    const key = `${detection.kind}:${detection.normalized}`;
    const first = detectionsByKey.get(key) ?? detection;
    detectionsByKey.set(key, {
      ...first,
      label: first.label ?? detection.label,
    });
  }
  return [...detectionsByKey.values()];
}

/**
 * Finds the items in `text`, sorted by `startIndex`, without overlaps or duplicates.
 * `regionCode` (ISO 3166-1 alpha-2) resolves national phone numbers; an unknown one is ignored.
 */
export function detectItems(text: string, regionCode?: string): Detection[] {
  const { text: plainText, getSourceIndex } = normalizeText(
    text.slice(0, MAX_TEXT_LENGTH + LOOKAHEAD_LENGTH),
  );
  const detections = removeOverlaps(
    findCandidates(plainText, regionCode),
    plainText.length,
  )
    .sort((first, second) => first.startIndex - second.startIndex)
    .map(({ kind, normalized, label, ...span }) => {
      const startIndex = getSourceIndex(span.startIndex);
      const value = text.slice(
        startIndex,
        getSourceIndex(span.endIndex - 1) + 1,
      );
      return { kind, value, normalized, startIndex, label };
    })
    .filter(
      ({ startIndex, value }) => startIndex + value.length <= MAX_TEXT_LENGTH,
    );
  return mergeDuplicates(detections);
}
