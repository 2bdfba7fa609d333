import type { TextRange } from '../types/removal';
import { foldSearchText } from './searchText';

export const PREVIEW_LINE_COUNT = 6;

/** More than six lines can show, even on a tablet. */
const MAX_PREVIEW_LENGTH = 800;

/** The clock and indicators that top most screenshots, such as `9:41 LTE 87%`. */
const STATUS_BAR_LINE = /^\d{1,2}:\d\d( [AP]M)?( \S{1,4}){0,6}$/;
const WORD = /\p{Ll}{3}/u;

function startsWithStatusBar([firstLine = '', secondLine]: string[]): boolean {
  return (
    secondLine !== undefined &&
    STATUS_BAR_LINE.test(firstLine) &&
    !WORD.test(firstLine)
  );
}

/**
 * The part of a capture's `text` that its card shows: the first lines below
 * the status bar, or the lines around the first search match.
 */
export function getPreviewRange(
  text: string,
  searchTerms: string[],
): TextRange {
  const lines = text.split('\n');
  const matchIndex = lines.findIndex(line =>
    searchTerms.some(term => foldSearchText(line).includes(term)),
  );
  const firstLineIndex = Math.max(
    matchIndex !== 0 && startsWithStatusBar(lines) ? 1 : 0,
    matchIndex - 1,
  );
  const start = lines
    .slice(0, firstLineIndex)
    .reduce((length, line) => length + line.length + 1, 0);
  const previewLength = lines
    .slice(firstLineIndex, firstLineIndex + PREVIEW_LINE_COUNT)
    .join('\n').length;
  return { start, end: start + Math.min(previewLength, MAX_PREVIEW_LENGTH) };
}
