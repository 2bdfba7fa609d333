/** An index of the decoded text and the source index that it came from. */
export interface Anchor {
  textIndex: number;
  sourceIndex: number;
}

export interface DecodedText {
  text: string;
  /** In ascending order. From one anchor to the next, the text and the source advance together. */
  anchors: Anchor[];
}

/** Converts an index of `text`, or its length, to an index of the source. */
export function getSourceIndex(
  { anchors }: DecodedText,
  textIndex: number,
): number {
  let low = 0;
  let high = anchors.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((anchors[middle] as Anchor).textIndex <= textIndex) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  const previous = low === 0 ? undefined : anchors[low - 1];
  const index =
    previous === undefined
      ? textIndex
      : previous.sourceIndex + textIndex - previous.textIndex;
  // An encoding may produce more text than it has source.
  return Math.min(index, anchors[low]?.sourceIndex ?? index);
}
