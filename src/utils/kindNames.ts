import type { ItemKind } from '../types/detection';

/** The caption of an item that has no label. Search finds every item by it. */
export const KIND_NAMES: Record<ItemKind, string> = {
  url: 'Link',
  confirmation: 'Code',
  phone: 'Phone',
  address: 'Address',
  tracking: 'Tracking number',
  email: 'Email',
  wifi: 'Wi-Fi password',
};
