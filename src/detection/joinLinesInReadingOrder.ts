import type { RecognizedLine } from '../types/recognition';

/** Fraction of the shorter line's height that two lines of one row must share. */
const MIN_ROW_OVERLAP_RATIO = 0.5;

function getVerticalCenter(line: RecognizedLine): number {
  return line.top + line.height / 2;
}

function overlapsVertically(
  first: RecognizedLine,
  second: RecognizedLine,
): boolean {
  const overlapHeight =
    Math.min(first.top + first.height, second.top + second.height) -
    Math.max(first.top, second.top);
  return (
    overlapHeight >=
    Math.min(first.height, second.height) * MIN_ROW_OVERLAP_RATIO
  );
}

/** A line must overlap every line of its row, so one tall line cannot merge two rows. */
function groupIntoRows(lines: RecognizedLine[]): RecognizedLine[][] {
  const linesFromTop = [...lines].sort(
    (first, second) => getVerticalCenter(first) - getVerticalCenter(second),
  );
  const rows: RecognizedLine[][] = [];
  for (const line of linesFromTop) {
    const lastRow = rows[rows.length - 1];
    if (lastRow?.every(rowLine => overlapsVertically(rowLine, line))) {
      lastRow.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows;
}

/** Joins `lines` top to bottom with `\n`, and the lines of one row left to right with a space. */
export function joinLinesInReadingOrder(lines: RecognizedLine[]): string {
  return groupIntoRows(lines.filter(line => line.text.trim() !== ''))
    .map(row =>
      row
        .sort((first, second) => first.left - second.left)
        .map(line => line.text.trim())
        .join(' '),
    )
    .join('\n');
}
