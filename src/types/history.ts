import type { Detection } from './detection';
import type { Removal, TextRange } from './removal';

/** An ISO 8601 UTC datetime. These sort chronologically as strings. */
export type Timestamp = string;

export interface RecordKey {
  type: 'link' | 'item' | 'capture';
  id: string;
}

/** What every listed record has: pinned records sort first, then the newest. */
export interface HistoryRecord extends RecordKey {
  pinnedAt: Timestamp | null;
  /** When the link was cleaned, or when the screenshot was taken. */
  createdAt: Timestamp;
}

export type LinkSource = 'clipboard' | 'share';

/** The part of a cleaned link that its list row needs. */
export interface LinkSummary extends HistoryRecord {
  type: 'link';
  cleaned: string;
  source: LinkSource;
  removalCount: number;
}

export interface CleanedLink extends LinkSummary {
  original: string;
  removals: Removal[];
}

export interface DetectedItem extends HistoryRecord, Detection {
  type: 'item';
  captureId: string;
  assetId: string;
}

/** A row of the Lifted tab. */
export type LiftedEntry = LinkSummary | DetectedItem;

export type CaptureStatus = 'pending' | 'done' | 'empty' | 'failed';

export interface Capture extends HistoryRecord {
  type: 'capture';
  assetId: string;
  status: CaptureStatus;
  text: string;
  /** The range in `text` of each of the capture's items, in ascending order. */
  itemRanges: TextRange[];
}
