import type { PendingShare } from '../../src/services/ShareInbox';
import type { FakeClock } from './FakeClock';

export class FakeShareInbox {
  shares: PendingShare[] = [];
  private shareCount = 0;

  constructor(private clock: FakeClock) {}

  listPendingShares = jest.fn(async () => [...this.shares]);

  deletePendingShare = jest.fn(async (id: string) => {
    this.shares = this.shares.filter(share => share.id !== id);
  });

  addShare(text: string) {
    this.shareCount += 1;
    this.shares.push({
      id: `share-${this.shareCount}`,
      text,
      receivedAtMs: this.clock.timeMs,
    });
  }
}
