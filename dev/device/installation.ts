import { DEMO_LINK } from '../samples/sampleLinks';
import { loadDemoPhotos } from '../samples/sampleScreenshots';
import { deleteStoredDatabase } from '../sqlite/storedDatabase';
import { closeApp, openApp } from './appProcess';
import {
  INITIAL_DEVICE_STATE,
  useDeviceStore,
  type DeviceState,
} from './deviceStore';
import {
  addPhotos,
  deleteAllPhotos,
  loadPhotos,
  type NewPhoto,
} from './photoStore';

async function installApp(
  photos: NewPhoto[],
  state: Partial<DeviceState>,
): Promise<void> {
  await Promise.all([deleteStoredDatabase(), deleteAllPhotos()]);
  await addPhotos(photos);
  useDeviceStore.setState({ ...INITIAL_DEVICE_STATE, ...state, isSetUp: true });
  await openApp();
}

async function installDemo(): Promise<void> {
  await installApp(await loadDemoPhotos(), {
    clipboardText: DEMO_LINK,
    photoAccess: 'full',
  });
}

export async function startDevice(): Promise<void> {
  if (useDeviceStore.getState().isSetUp) {
    await loadPhotos();
    await openApp();
  } else {
    await installDemo();
  }
}

export async function resetToDemo(): Promise<void> {
  await closeApp();
  await installDemo();
}

export async function resetToFreshInstall(): Promise<void> {
  await closeApp();
  await installApp([], {});
}
