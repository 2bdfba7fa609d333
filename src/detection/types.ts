import type { ItemKind } from '../types/detection';

/** A half-open range of the normalized text. */
export interface Span {
  startIndex: number;
  endIndex: number;
}

export interface TextSpan extends Span {
  text: string;
}

/**
 * What a label says about its value.
 * - `secret`: a code to type in (`OTP`, `Promo code`).
 * - `reference`: an identifier to quote (`Booking ref`, `Order number`).
 * - `subject`: a noun that only sometimes precedes an identifier (`Order`).
 * - `qualifier`: a word that only narrows the next term (the `Security` of `Security code`).
 * - `other`: a value that is not an item (`Model`, `Balance`, `ZIP code`).
 */
export type LabelRole =
  | 'secret'
  | 'reference'
  | 'subject'
  | 'qualifier'
  | 'tracking'
  | 'phone'
  | 'other';

export interface Label extends TextSpan {
  role: LabelRole;
}

/** A word that could be an identifier, or a series of digit groups. */
export type Token = TextSpan;

export interface LabeledToken extends Token {
  label: Label;
}

export type Topic =
  | 'booking'
  | 'shipping'
  | 'commerce'
  | 'technical'
  | 'media'
  | 'lottery'
  | 'wifi'
  | 'meeting'
  | 'gift'
  | 'verification'
  | 'promotion'
  | 'programming';

export interface ScreenText {
  text: string;
  /** `text` in lower case, with spaces for hyphens, at the same indexes. */
  foldedText: string;
  topics: Set<Topic>;
}

/** The analysis of one text that all detectors share. */
export interface Screen extends ScreenText {
  tokens: Token[];
  /** The tokens that have a label, by `startIndex`. */
  labeledTokens: Map<number, LabeledToken>;
}

/** A detector's result, before overlaps and duplicates are resolved. */
export interface Candidate extends Span {
  kind: ItemKind;
  normalized: string;
  label: string | null;
}
