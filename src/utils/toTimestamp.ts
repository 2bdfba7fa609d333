import type { Timestamp } from '../types/history';

export function toTimestamp(timeMs: number): Timestamp {
  return new Date(timeMs).toISOString();
}
