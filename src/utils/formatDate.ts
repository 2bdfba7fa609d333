import type { Timestamp } from '../types/history';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

/** Largest first. Hermes has no `Intl.RelativeTimeFormat`. */
const ELAPSED_UNITS = [
  { suffix: 'y', durationMs: 365 * DAY_MS },
  { suffix: 'mo', durationMs: 30 * DAY_MS },
  { suffix: 'w', durationMs: WEEK_MS },
  { suffix: 'd', durationMs: DAY_MS },
  { suffix: 'h', durationMs: HOUR_MS },
  { suffix: 'm', durationMs: MINUTE_MS },
];

/** `now`, `12m ago` or `2d ago`. A future `timestamp` is `now`. */
export function formatElapsedTime(timestamp: Timestamp, nowMs: number): string {
  const elapsedMs = nowMs - Date.parse(timestamp);
  const unit = ELAPSED_UNITS.find(({ durationMs }) => elapsedMs >= durationMs);
  return unit
    ? `${Math.floor(elapsedMs / unit.durationMs)}${unit.suffix} ago`
    : 'now';
}

/** Local midnight of the day that contains `timeMs`. */
export function getStartOfDayMs(timeMs: number): number {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

/** `Today`, `Yesterday`, or the date, with the year unless it is the current one. */
export function formatDay(timeMs: number, nowMs: number): string {
  // Rounding absorbs the 23- and 25-hour days of daylight saving time.
  const dayCount = Math.round(
    (getStartOfDayMs(nowMs) - getStartOfDayMs(timeMs)) / DAY_MS,
  );
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  const date = new Date(timeMs);
  const isCurrentYear = date.getFullYear() === new Date(nowMs).getFullYear();
  return date.toLocaleDateString(undefined, {
    weekday: 'long',
    month: 'short',
    day: 'numeric',
    year: isCurrentYear ? undefined : 'numeric',
  });
}
