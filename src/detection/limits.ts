/** `detectItems` returns only items that end within this many leading characters. */
export const MAX_TEXT_LENGTH = 100_000;
