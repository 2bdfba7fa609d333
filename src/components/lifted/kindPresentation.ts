import type { ColorName } from '../../theme/palettes';
import type { ItemKind } from '../../types/detection';
import type { IconName } from '../ui/Icon';

interface KindPresentation {
  name: string;
  filterName: string;
  icon: IconName;
  color: ColorName;
}

/** In the order of the filter chips. */
export const KIND_PRESENTATION: Record<ItemKind, KindPresentation> = {
  url: {
    name: 'Link',
    filterName: 'Links',
    icon: 'link-outline',
    color: 'primary',
  },
  confirmation: {
    name: 'Code',
    filterName: 'Codes',
    icon: 'ticket-outline',
    color: 'confirmation',
  },
  phone: {
    name: 'Phone',
    filterName: 'Phones',
    icon: 'call-outline',
    color: 'success',
  },
  address: {
    name: 'Address',
    filterName: 'Addresses',
    icon: 'location-outline',
    color: 'address',
  },
  tracking: {
    name: 'Tracking number',
    filterName: 'Tracking',
    icon: 'cube-outline',
    color: 'tracking',
  },
  email: {
    name: 'Email',
    filterName: 'Emails',
    icon: 'mail-outline',
    color: 'email',
  },
  wifi: {
    name: 'Wi-Fi password',
    filterName: 'Wi-Fi',
    icon: 'wifi',
    color: 'wifi',
  },
};
