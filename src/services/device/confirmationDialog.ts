import { Alert } from 'react-native';
import type { ConfirmationDialog } from '../ConfirmationDialog';

export const confirmationDialog: ConfirmationDialog = {
  confirm: ({ title, message, confirmLabel }) =>
    new Promise(resolve => {
      const cancel = () => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: 'Cancel', style: 'cancel', onPress: cancel },
          {
            text: confirmLabel,
            style: 'destructive',
            onPress: () => resolve(true),
          },
        ],
        // Android dismisses the dialog on Back or on a tap outside it.
        { cancelable: true, onDismiss: cancel },
      );
    }),
};
