import { create } from 'zustand';
import type { LifecycleState } from '../../src/services/AppLifecycle';
import type { ColorScheme, ThemeMode } from '../../src/types/settings';
import type { DeviceSizeName } from './deviceSizes';

export type AppStatus = LifecycleState | 'closed';

interface SessionState {
  appStatus: AppStatus;
  systemScheme: ColorScheme;
  /** The mode that the app last passed to `setThemeMode`. */
  themeMode: ThemeMode;
  deviceSize: DeviceSizeName;
  /** True from a clipboard edit or a new screenshot until the app next opens. */
  hasUnseenInput: boolean;
  pendingActionCount: number;
  /** Applies to narrow windows only; a wide window always shows the panel. */
  isPanelOpen: boolean;
  lastHaptic: 'Success' | 'Selection' | 'None';
}

const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

function getBrowserScheme(): ColorScheme {
  return darkSchemeQuery.matches ? 'dark' : 'light';
}

/** The device state that a page reload resets. */
export const useSessionStore = create<SessionState>()(() => ({
  appStatus: 'closed',
  systemScheme: getBrowserScheme(),
  themeMode: 'system',
  deviceSize: 'phone',
  hasUnseenInput: false,
  pendingActionCount: 0,
  isPanelOpen: false,
  lastHaptic: 'None',
}));

export function followBrowserScheme(): void {
  darkSchemeQuery.addEventListener('change', () =>
    useSessionStore.setState({ systemScheme: getBrowserScheme() }),
  );
}

export function selectIsAppVisible({ appStatus }: SessionState): boolean {
  return appStatus === 'active' || appStatus === 'inactive';
}

/** The scheme of the system bars and dialogs, which the visible app can override. */
export function selectScreenScheme(state: SessionState): ColorScheme {
  return selectIsAppVisible(state) && state.themeMode !== 'system'
    ? state.themeMode
    : state.systemScheme;
}
