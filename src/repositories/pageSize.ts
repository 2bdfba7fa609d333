/** The number of rows that a list reads at first, and adds at each scroll to its end. */
export const PAGE_SIZE = 40;
