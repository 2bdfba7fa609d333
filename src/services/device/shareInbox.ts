import WinnowDevice from '../../specs/NativeWinnowDevice';
import type { ShareInbox } from '../ShareInbox';

export const shareInbox: ShareInbox = {
  listPendingShares: () => WinnowDevice.listPendingShares(),
  deletePendingShare: id => WinnowDevice.deletePendingShare(id),
};
