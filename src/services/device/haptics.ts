import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../Haptics';

export const haptics: Haptics = {
  playSuccess: () => trigger('notificationSuccess'),
  playSelection: () => trigger('selection'),
};
