/** What the user is told after the clipboard or a share is processed. */
export type LinkOutcome =
  | { type: 'clipboardCleaned'; original: string; removedParams: string[] }
  | {
      type: 'shared';
      /** Null when nothing was removed, and so no record was stored. */
      linkId: string | null;
      cleaned: string;
      isCopied: boolean;
    }
  | { type: 'notLink' | 'tooLong' | 'saveFailed' };

export type LinkOutcomeListener = (outcome: LinkOutcome) => void;
