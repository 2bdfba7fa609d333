import type { TextRange } from '../types/removal';

export interface TextSegment {
  start: number;
  text: string;
  isInRange: boolean;
}

/** Splits the `window` of `text` at the edges of `ranges`, which must not overlap. */
export function splitByRanges(
  text: string,
  ranges: TextRange[],
  window: TextRange,
): TextSegment[] {
  const segments: TextSegment[] = [];
  let index = window.start;

  function appendUntil(endIndex: number, isInRange: boolean): void {
    const end = Math.min(endIndex, window.end);
    if (end > index) {
      segments.push({ start: index, text: text.slice(index, end), isInRange });
      index = end;
    }
  }

  const sortedRanges = [...ranges].sort(
    (left, right) => left.start - right.start,
  );
  for (const range of sortedRanges) {
    appendUntil(range.start, false);
    appendUntil(range.end, true);
  }
  appendUntil(text.length, false);
  return segments;
}
