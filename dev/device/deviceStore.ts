import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PhotoAccess } from '../../src/services/PhotoLibrary';
import type { PendingShare } from '../../src/services/ShareInbox';

export interface DeviceState {
  /** False until the first visit has installed the demo. */
  isSetUp: boolean;
  clipboardText: string;
  isPasteAllowed: boolean;
  photoAccess: PhotoAccess;
  /** The photos that the app can see while `photoAccess` is `limited`. */
  selectedPhotoIds: string[];
  pendingShares: PendingShare[];
  canCall: boolean;
  shouldFailRecognition: boolean;
  shouldFailDatabase: boolean;
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  isSetUp: false,
  clipboardText: '',
  isPasteAllowed: true,
  photoAccess: 'notAsked',
  selectedPhotoIds: [],
  pendingShares: [],
  canCall: true,
  shouldFailRecognition: false,
  shouldFailDatabase: false,
};

/** The device state that survives a page reload. */
export const useDeviceStore = create<DeviceState>()(
  persist(() => INITIAL_DEVICE_STATE, { name: 'winnow-preview-device' }),
);
