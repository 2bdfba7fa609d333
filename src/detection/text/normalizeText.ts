import { findPartitionIndex } from './findPartitionIndex';

const SPACE_VARIANTS =
  /[\t\u00a0\u1680\u2000-\u200f\u202a-\u202f\u205f\u2066-\u2069\u3000\ufeff]/g;
const LINE_BREAK_VARIANTS = /[\r\v\f\u0085\u2028\u2029]/g;
const DASH_VARIANTS = /[\u2010-\u2015\u2212\ufe63]/g;
const APOSTROPHE_VARIANTS = /[\u2018\u2019]/g;
const QUOTE_VARIANTS = /[\u201c-\u201e]/g;
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const WHITESPACE_RUN = /[ \n]{2,}/g;

interface NormalizedText {
  text: string;
  /** Maps an index of `text` to the index of the same character in the source. */
  getSourceIndex: (index: number) => number;
}

/** Replaces one character with one character, so indexes do not change. */
function replaceTypography(source: string): string {
  return source
    .replace(SPACE_VARIANTS, ' ')
    .replace(LINE_BREAK_VARIANTS, '\n')
    .replace(DASH_VARIANTS, '-')
    .replace(APOSTROPHE_VARIANTS, "'")
    .replace(QUOTE_VARIANTS, '"')
    .replace(FULL_WIDTH_ASCII, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    );
}

/** Converts typography to ASCII and each whitespace run to one space or one `\n`. */
export function normalizeText(source: string): NormalizedText {
  const runEndIndexes: number[] = [];
  const removedCounts = [0];
  let removedCount = 0;
  const text = replaceTypography(source).replace(
    WHITESPACE_RUN,
    (run: string, sourceIndex: number) => {
      runEndIndexes.push(sourceIndex - removedCount + 1);
      removedCount += run.length - 1;
      removedCounts.push(removedCount);
      return run.includes('\n') ? '\n' : ' ';
    },
  );

  function getSourceIndex(index: number): number {
    const precedingRunCount = findPartitionIndex(
      runEndIndexes,
      endIndex => endIndex <= index,
    );
    return index + (removedCounts[precedingRunCount] ?? 0);
  }

  return { text, getSourceIndex };
}
