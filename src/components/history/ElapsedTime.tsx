import { useCurrentTimeMs } from '../../context/CurrentTimeProvider';
import type { Timestamp } from '../../types/history';
import { formatElapsedTime } from '../../utils/formatDate';

/** A text fragment that never wraps, to be placed inside a text component. */
export const ElapsedTime = ({ timestamp }: { timestamp: Timestamp }) =>
  formatElapsedTime(timestamp, useCurrentTimeMs()).replace(' ', '\u00a0');
