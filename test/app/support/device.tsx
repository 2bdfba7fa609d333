/** Importing this file gives each test a new `device` with a fresh install. */
import { act, render, screen } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../../App';
import {
  createFakeDevice,
  type FakeDevice,
} from '../../fakes/createFakeDevice';
import './consoleGuard';
import { settleApp } from './timers';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export let device: FakeDevice;

function getImageSize(uri, onSuccess, onFailure): void {
  const { photoLibrary } = device;
  const isVisible = photoLibrary
    .listVisible()
    .some(({ id }) => photoLibrary.getImageUri(id) === uri);
  if (isVisible) {
    onSuccess(WINDOW.width * WINDOW.scale, WINDOW.height * WINDOW.scale);
  } else {
    onFailure(new Error(`No visible screenshot has uri ${uri}.`));
  }
}

beforeEach(async () => {
  device = await createFakeDevice();
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  jest.spyOn(Image, 'getSize').mockImplementation(getImageSize);
});

export async function launchApp(): Promise<void> {
  await render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={device} />
    </SafeAreaProvider>,
  );
  await settleApp();
}

/** Ends the process and starts a new one on the same device. */
export async function restartApp(): Promise<void> {
  await screen.unmount();
  await launchApp();
}

/** Applies a change that comes from outside the app, and lets the app react. */
export async function changeDevice(change: () => void): Promise<void> {
  await act(async () => change());
  await settleApp();
}

export function leaveApp(): Promise<void> {
  return changeDevice(() => device.lifecycle.emit('inactive', 'background'));
}

export function returnToApp(): Promise<void> {
  device.clock.advance(1000);
  return changeDevice(() => device.lifecycle.emit('active'));
}

export async function reopenApp(): Promise<void> {
  await leaveApp();
  await returnToApp();
}

/** Shares `text` from another app while this one runs in the background. */
export async function shareToRunningApp(text: string): Promise<void> {
  await leaveApp();
  device.shareInbox.addShare(text);
  await changeDevice(() => device.lifecycle.emit('url'));
  await returnToApp();
}

export function launchWithClipboard(text: string): Promise<void> {
  device.clipboard.text = text;
  return launchApp();
}

export function launchWithShare(text: string): Promise<void> {
  device.shareInbox.addShare(text);
  return launchApp();
}

/** Takes one screenshot per text, oldest first. */
export function takeScreenshots(...texts: string[]): void {
  texts.forEach(text => device.photoLibrary.addScreenshot(text));
}

export function launchWithScreenshots(...texts: string[]): Promise<void> {
  takeScreenshots(...texts);
  return launchApp();
}
