export {
  BOOKING_TEXT,
  CLEAN_LINK,
  CODE,
  PHONE,
  TRACKED_LINK,
} from '../../usecases/samples';

/** What a Lifted row shows for `CLEAN_LINK`. */
export const LINK_TITLE = 'shop.example/item?id=7';

export const SAVE_FAILED_MESSAGE =
  'Couldn’t save that. Free up some storage and try again.';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** `Note 1` to `Note <count>`: screenshot texts with nothing to lift. */
export function createNotes(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Note ${index + 1}`);
}

/** A URL with the tracking parameters `utm_1` to `utm_<count>`. */
export function createUrlWithTrackers(count: number): string {
  const parameters = Array.from(
    { length: count },
    (_, index) => `utm_${index + 1}=x`,
  );
  return `https://shop.example/?${parameters.join('&')}`;
}
