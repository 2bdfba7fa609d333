import { EventEmitter } from 'node:events';
import { Alert, AppState, Linking, Platform, Share } from 'react-native';
import { device, isIos } from './deviceState';

// The Jest preset replaces these React Native APIs above their native modules.

const systemEvents = new EventEmitter();
let shareCount = 0;

function addEventListener(type: string, listener: () => void) {
  systemEvents.on(type, listener);
  return { remove: () => systemEvents.off(type, listener) };
}

function canOpenUrl(url: string): boolean {
  return device.openableSchemes.includes(url.split(':')[0]);
}

export function resetCoreApis(): void {
  systemEvents.removeAllListeners('change').removeAllListeners('url');
  Object.assign(AppState, { currentState: 'active', addEventListener });
  Object.assign(Linking, {
    addEventListener,
    canOpenURL: async (url: string) => canOpenUrl(url),
    async openURL(url: string) {
      if (!canOpenUrl(url)) {
        throw new Error('Unable to open URL');
      }
      device.openedUrls.push(url);
    },
  });
  Share.share = async content => {
    device.sharedContents.push(content);
    return { action: 'sharedAction' };
  };
  Alert.alert = jest.fn();
  Object.defineProperty(Platform, 'Version', {
    get: () => (isIos ? device.iosVersion : device.androidApiLevel),
  });
}

export function setAppState(appState: string): void {
  AppState.currentState = appState;
  systemEvents.emit('change', appState);
}

/** Android only: iOS has no window focus events. */
export function setWindowFocus(hasFocus: boolean): void {
  device.hasWindowFocus = hasFocus;
  if (!isIos) {
    systemEvents.emit(hasFocus ? 'focus' : 'blur');
  }
}

export function moveToBackground(): void {
  if (isIos) {
    setAppState('inactive');
  }
  setAppState('background');
  setWindowFocus(false);
}

export function moveToForeground(): void {
  setAppState('active');
  setWindowFocus(true);
}

/** Queues `text` and opens the app's URL, as both share targets do. */
export function shareToApp(text: string): void {
  device.pendingShares.push({
    id: `share-${++shareCount}`,
    text,
    receivedAtMs: Date.now(),
  });
  systemEvents.emit('url', { url: 'winnow://share' });
}

export function getLastAlert() {
  const [title, message, buttons, options] = Alert.alert.mock.lastCall;
  return { title, message, buttons, options };
}

export function pressAlertButton(label: string): void {
  getLastAlert()
    .buttons.find(button => button.text === label)
    .onPress();
}
