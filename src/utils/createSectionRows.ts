export type SectionRow<Item> =
  | { type: 'header'; key: string; firstItem: Item }
  | {
      type: 'item';
      key: string;
      item: Item;
      isFirst: boolean;
      isLast: boolean;
    };

/** Flattens `items` for a virtualized list, with a header before each run of equal section keys. */
export function createSectionRows<Item>(
  items: Item[],
  getItemKey: (item: Item) => string,
  getSectionKey: (item: Item) => string,
): SectionRow<Item>[] {
  const sectionKeys = items.map(getSectionKey);
  return items.flatMap((item, index): SectionRow<Item>[] => {
    const sectionKey = sectionKeys[index];
    const isFirst = sectionKey !== sectionKeys[index - 1];
    const isLast = sectionKey !== sectionKeys[index + 1];
    const row: SectionRow<Item> = {
      type: 'item',
      key: getItemKey(item),
      item,
      isFirst,
      isLast,
    };
    return isFirst
      ? [{ type: 'header', key: `header:${sectionKey}`, firstItem: item }, row]
      : [row];
  });
}
