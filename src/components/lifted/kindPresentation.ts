import type { ColorName } from '../../theme/palettes';
import type { ItemKind } from '../../types/detection';
import type { IconName } from '../ui/Icon';

interface KindPresentation {
  filterName: string;
  icon: IconName;
  color: ColorName;
}

/** In the order of the filter chips. */
export const KIND_PRESENTATION: Record<ItemKind, KindPresentation> = {
  url: {
    filterName: 'Links',
    icon: 'link-outline',
    color: 'primary',
  },
  confirmation: {
    filterName: 'Codes',
    icon: 'ticket-outline',
    color: 'confirmation',
  },
  phone: {
    filterName: 'Phones',
    icon: 'call-outline',
    color: 'success',
  },
  address: {
    filterName: 'Addresses',
    icon: 'location-outline',
    color: 'address',
  },
  tracking: {
    filterName: 'Tracking',
    icon: 'cube-outline',
    color: 'tracking',
  },
  email: {
    filterName: 'Emails',
    icon: 'mail-outline',
    color: 'email',
  },
  wifi: {
    filterName: 'Wi-Fi',
    icon: 'wifi',
    color: 'wifi',
  },
};
