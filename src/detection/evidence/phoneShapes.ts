import { findSpans } from '../text/spans';
import type { TextSpan } from '../types';

const NORTH_AMERICAN_NUMBER =
  /(?:\b1[-. ]?)?(?:\([2-9]\d\d\)[\s-]?\d{3}(?:-\n?|[. ])?|\b[2-9]\d\d(?:(?:-\n?| )\d{3}-\n?|\.\d{3}\.))\d{4}\b(?![-.]\d)/g;

export function findNorthAmericanNumbers(text: string): TextSpan[] {
  return findSpans(text, NORTH_AMERICAN_NUMBER);
}

/** True for `(206) 555-0173`, `206-555-0173` and `206.555.0173`. */
export function isNorthAmericanNumber(value: string): boolean {
  return value.search(NORTH_AMERICAN_NUMBER) === 0;
}
