/** A half-open range of UTF-16 indexes. */
export interface TextRange {
  start: number;
  end: number;
}

/** One thing that the cleaner removed from a URL. */
export interface Removal {
  /** `securityRedirect` is a mail security wrapper, whose check the clean link skips. */
  kind: 'parameter' | 'path' | 'redirect' | 'securityRedirect';
  /** The name that users see: `utm_source`, `/ref=` or `Google redirect`. */
  name: string;
  /** The tracker family that users see: `Google Ads`. */
  family: string;
  /** Ranges in the original URL. Ranges of different removals do not overlap. */
  ranges: TextRange[];
}
