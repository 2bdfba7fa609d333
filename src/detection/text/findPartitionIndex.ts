/** Binary search for the index of the first of the sorted `elements` that fails `isBefore`. */
export function findPartitionIndex<Element>(
  elements: Element[],
  isBefore: (element: Element) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = elements.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isBefore(elements[middleIndex] as Element)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}
