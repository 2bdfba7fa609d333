import type { Capture } from '../../types/history';
import { Badge } from '../ui/Badge';

const STATUS_BADGES = {
  pending: { label: 'Reading…', color: 'primary' },
  empty: { label: 'No text found', color: 'secondaryText' },
  failed: { label: 'Couldn’t read', color: 'danger' },
} as const;

export const CaptureBadge = ({ capture }: { capture: Capture }) => {
  if (capture.status !== 'done') {
    return <Badge {...STATUS_BADGES[capture.status]} />;
  }
  const itemCount = capture.itemRanges.length;
  return itemCount > 0 ? (
    <Badge label={`${itemCount} lifted`} color="primary" />
  ) : null;
};
