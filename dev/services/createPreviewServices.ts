import type { PlatformServices } from '../../src/services/PlatformServices';
import { lifecycle } from '../device/appProcess';
import { useDeviceStore } from '../device/deviceStore';
import { useSessionStore } from '../device/sessionStore';
import { showOverlay } from '../device/systemUi';
import { createTesseractRecognizer } from '../ocr/createTesseractRecognizer';
import { openStoredDatabase } from '../sqlite/storedDatabase';
import { externalActions } from './externalActions';
import { photoLibrary } from './photoLibrary';

/** The sample screenshots hold United States phone numbers. */
const REGION_CODE = 'US';

export function createPreviewServices(): PlatformServices {
  const recognizer = createTesseractRecognizer();

  return {
    async openDatabase() {
      if (useDeviceStore.getState().shouldFailDatabase) {
        throw new Error(
          'The database did not open: shouldFailDatabase is true.',
        );
      }
      return openStoredDatabase();
    },
    getRegionCode: () => REGION_CODE,
    appearance: {
      getColorScheme: () => useSessionStore.getState().systemScheme,
      subscribe: listener =>
        useSessionStore.subscribe((state, previousState) => {
          if (state.systemScheme !== previousState.systemScheme) {
            listener();
          }
        }),
      setThemeMode: themeMode => useSessionStore.setState({ themeMode }),
    },
    clipboard: {
      hasPastePrompt: true,
      async readText() {
        const { isPasteAllowed, clipboardText } = useDeviceStore.getState();
        return isPasteAllowed ? clipboardText : null;
      },
      writeText: clipboardText => useDeviceStore.setState({ clipboardText }),
    },
    clock: { getTimeMs: () => Date.now() },
    confirmationDialog: {
      confirm: request => showOverlay({ kind: 'confirmation', request }),
    },
    externalActions,
    haptics: {
      playSuccess: () => useSessionStore.setState({ lastHaptic: 'Success' }),
      playSelection: () =>
        useSessionStore.setState({ lastHaptic: 'Selection' }),
    },
    lifecycle,
    photoLibrary,
    shareInbox: {
      listPendingShares: async () => useDeviceStore.getState().pendingShares,
      async deletePendingShare(id) {
        useDeviceStore.setState(state => ({
          pendingShares: state.pendingShares.filter(share => share.id !== id),
        }));
      },
    },
    textRecognizer: {
      async recognize(uri) {
        if (useDeviceStore.getState().shouldFailRecognition) {
          throw new Error('Recognition failed: shouldFailRecognition is true.');
        }
        return recognizer.recognize(uri);
      },
    },
  };
}
