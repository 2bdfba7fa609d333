import { create } from 'zustand';
import type { ConfirmationRequest } from '../../src/services/ConfirmationDialog';

export type Overlay =
  | { kind: 'confirmation'; request: ConfirmationRequest }
  | { kind: 'photoPrompt' }
  | { kind: 'photoPicker' }
  | { kind: 'shareSheet'; text: string }
  | { kind: 'settings' };

export interface Notice {
  title: string;
  detail: string;
}

interface SystemUiState {
  overlay: Overlay | null;
  notice: Notice | null;
}

const NOTICE_DURATION_MS = 4000;

export const useSystemUiStore = create<SystemUiState>()(() => ({
  overlay: null,
  notice: null,
}));

let resolveOverlay: ((isAccepted: boolean) => void) | undefined;
let noticeTimer: number | undefined;

/** Resolves to the `isAccepted` argument of the `closeOverlay` call that closes `overlay`. */
export function showOverlay(overlay: Overlay): Promise<boolean> {
  closeOverlay();
  useSystemUiStore.setState({ overlay });
  return new Promise(resolve => {
    resolveOverlay = resolve;
  });
}

export function closeOverlay(isAccepted = false): void {
  useSystemUiStore.setState({ overlay: null });
  resolveOverlay?.(isAccepted);
}

export function showNotice(notice: Notice): void {
  window.clearTimeout(noticeTimer);
  useSystemUiStore.setState({ notice });
  noticeTimer = window.setTimeout(
    () => useSystemUiStore.setState({ notice: null }),
    NOTICE_DURATION_MS,
  );
}
