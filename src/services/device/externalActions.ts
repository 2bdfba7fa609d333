import { Linking, Share } from 'react-native';
import { openSettings } from 'react-native-permissions';
import type { ExternalActions } from '../ExternalActions';

export const externalActions: ExternalActions = {
  // Only the scheme is resolved; the number is never dialled.
  canCall: () => Linking.canOpenURL('tel:5550100'),

  openUrl: url => Linking.openURL(url),

  async shareText(text) {
    // Android ignores `url`, and iOS would share it as a second item.
    await Share.share({ message: text });
  },

  openSystemSettings: () => openSettings(),
};
