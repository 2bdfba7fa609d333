export type ItemKind =
  | 'url'
  | 'email'
  | 'tracking'
  | 'phone'
  | 'confirmation'
  | 'address'
  | 'wifi';

/** A value found in recognized text. */
export interface Detection {
  kind: ItemKind;
  /** The substring of the text that starts at `startIndex`. */
  value: string;
  /** The canonical form, used to merge duplicates and to run the quick action. */
  normalized: string;
  startIndex: number;
  /** A short caption such as `Booking ref` or `UPS`, or null when the text has none. */
  label: string | null;
}
