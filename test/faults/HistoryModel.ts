const BATCH_SIZE = 30;

interface ModelRecord {
  /** What the record copies, which is unique. */
  text: string;
  createdAtMs: number;
  pinnedAtMs?: number;
  isDeleted?: boolean;
}

interface ModelCapture extends ModelRecord {
  items: ModelRecord[];
}

const isPinned = (record: ModelRecord) => record.pinnedAtMs !== undefined;
const isVisible = (record: ModelRecord) => !record.isDeleted;

function listTexts(records: ModelRecord[]): string[] {
  return records
    .filter(isVisible)
    .sort(
      (left, right) =>
        (right.pinnedAtMs ?? 0) - (left.pinnedAtMs ?? 0) ||
        right.createdAtMs - left.createdAtMs,
    )
    .map(record => record.text);
}

/** The history rules on plain arrays, as a reference for the real use cases. */
export class HistoryModel {
  private links: ModelRecord[] = [];
  private captures: ModelCapture[] = [];
  /** Oldest first. */
  private newScreenshots: ModelCapture[] = [];

  /** Each line of `text` is an item. */
  addScreenshot(text: string, createdAtMs: number) {
    const items = text.split('\n').map(line => ({ text: line, createdAtMs }));
    this.newScreenshots.push({ text, createdAtMs, items });
  }

  importBatch() {
    this.captures.push(...this.newScreenshots.splice(-BATCH_SIZE));
  }

  addLink(text: string, createdAtMs: number) {
    const { pinnedAtMs } = this.findRecord(text) ?? {};
    this.links = this.links.filter(link => link.text !== text);
    this.links.push({ text, createdAtMs, pinnedAtMs });
  }

  togglePin(text: string, timeMs: number) {
    const record = this.findRecord(text);
    record.pinnedAtMs = isPinned(record) ? undefined : timeMs;
  }

  deleteRecord(text: string) {
    this.findRecord(text).isDeleted = true;
  }

  undoDeletions() {
    for (const record of this.listRecords()) {
      record.isDeleted = false;
    }
  }

  purgeDeletions() {
    this.links = this.links.filter(isVisible);
    this.captures = this.captures.filter(isVisible);
    for (const capture of this.captures) {
      capture.items = capture.items.filter(isVisible);
    }
  }

  clearUnpinned() {
    this.purgeDeletions();
    this.links = this.links.filter(isPinned);
    for (const capture of this.captures) {
      capture.items = capture.items.filter(
        item => isPinned(capture) || isPinned(item),
      );
    }
    this.captures = this.captures.filter(
      capture => isPinned(capture) || capture.items.length > 0,
    );
  }

  listLiftedValues() {
    const items = this.captures
      .filter(isVisible)
      .flatMap(capture => capture.items);
    return listTexts([...this.links, ...items]);
  }

  listCaptureTexts() {
    return listTexts(this.captures);
  }

  /** Includes deleted records that are not purged yet. */
  listRecords() {
    return [
      ...this.links,
      ...this.captures,
      ...this.captures.flatMap(capture => capture.items),
    ];
  }

  private findRecord(text: string) {
    return this.listRecords().find(record => record.text === text);
  }
}
