import { v4 as createUuid } from 'uuid';
import type {
  AppLifecycle,
  LifecycleEvent,
  LifecycleState,
} from '../../src/services/AppLifecycle';
import { useDeviceStore } from './deviceStore';
import { selectIsAppVisible, useSessionStore } from './sessionStore';
import { closeOverlay } from './systemUi';

/** Matches the transition of `.home-screen` in phone.css. */
const APP_SWITCH_DURATION_MS = 300;

const listeners = new Set<(event: LifecycleEvent) => void>();

export const lifecycle: AppLifecycle = {
  getState() {
    const { appStatus } = useSessionStore.getState();
    return appStatus === 'closed' ? 'background' : appStatus;
  },
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

function emitEvent(event: LifecycleEvent): void {
  listeners.forEach(listener => listener(event));
}

function enterState(appStatus: LifecycleState): void {
  useSessionStore.setState({ appStatus });
  emitEvent(appStatus);
}

function waitForAppSwitch(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, APP_SWITCH_DURATION_MS));
}

export async function leaveApp(): Promise<void> {
  closeOverlay();
  if (selectIsAppVisible(useSessionStore.getState())) {
    enterState('inactive');
    enterState('background');
    await waitForAppSwitch();
  }
}

export async function closeApp(): Promise<void> {
  closeOverlay();
  useSessionStore.setState({ appStatus: 'closed', themeMode: 'system' });
  await waitForAppSwitch();
}

/** Launches or resumes the app. An app that is already visible is left first. */
export async function openApp(): Promise<void> {
  await leaveApp();
  useSessionStore.setState({ hasUnseenInput: false, isPanelOpen: false });
  enterState('active');
}

export async function restartApp(): Promise<void> {
  await closeApp();
  await openApp();
}

/** Keeps the app `inactive` while `showPrompt` runs, as a system prompt does on iOS. */
export async function interruptApp(
  showPrompt: () => Promise<unknown>,
): Promise<void> {
  enterState('inactive');
  await showPrompt();
  if (lifecycle.getState() === 'inactive') {
    enterState('active');
  }
}

async function shareToApp(text: string): Promise<void> {
  const share = { id: createUuid(), text, receivedAtMs: Date.now() };
  useDeviceStore.setState(state => ({
    pendingShares: [...state.pendingShares, share],
  }));
  emitEvent('url');
  await openApp();
}

export async function shareToRunningApp(text: string): Promise<void> {
  await leaveApp();
  await shareToApp(text);
}

export async function shareToClosedApp(text: string): Promise<void> {
  await closeApp();
  await shareToApp(text);
}
