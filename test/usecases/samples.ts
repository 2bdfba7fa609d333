export const TRACKED_LINK =
  'https://shop.example/item?id=7&utm_source=news&fbclid=abc';
export const CLEAN_LINK = 'https://shop.example/item?id=7';

export const OTHER_TRACKED_LINK =
  'https://news.example/p?x=1&gclid=Z9&utm_campaign=q%26a#top';
export const OTHER_CLEAN_LINK = 'https://news.example/p?x=1#top';

export const CODE = 'K7QX2M';
export const PHONE = '+1 555 010 2288';
export const BOOKING_TEXT = `Booking ref ${CODE}, call ${PHONE}`;

/** `count` distinct texts without items. */
export function createTexts(count: number, prefix = 'note') {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index}`);
}
