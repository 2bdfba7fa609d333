export interface PendingShare {
  id: string;
  text: string;
  receivedAtMs: number;
}

/** The queue that the system share sheet writes to. */
export interface ShareInbox {
  /** Oldest first. A share stays in the queue until it is deleted. */
  listPendingShares(): Promise<PendingShare[]>;
  deletePendingShare(id: string): Promise<void>;
}
