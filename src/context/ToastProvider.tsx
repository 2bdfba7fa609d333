import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

/** A toast replaces only the one in its own slot, so a notice never drops an Undo. */
type ToastSlot = 'notice' | 'clean' | 'deletion';

export type ToastTone = 'success' | 'info' | 'error';

interface ToastRequest {
  message: string;
  slot?: ToastSlot;
  tone?: ToastTone;
  onUndo?: () => void;
  /** Called on timeout, but not after Undo, dismissal or replacement. */
  onExpire?: () => void;
}

export interface Toast extends ToastRequest {
  id: number;
  slot: ToastSlot;
  tone: ToastTone;
}

interface ToastControls {
  showToast(request: ToastRequest): void;
  dismissToast(slot: ToastSlot): void;
}

const SHORT_DURATION_MS = 2_000;
const LONG_DURATION_MS = 5_000;

const ToastListContext = createContext<Toast[] | null>(null);
const ToastControlsContext = createContext<ToastControls | null>(null);

export function useToasts(): Toast[] {
  return useRequiredContext(ToastListContext, 'ToastProvider');
}

export function useToastControls(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastProvider');
}

/** Announces `toast` and ends it on time, whichever screen is showing it. */
const ToastLifetime = ({ toast }: { toast: Toast }) => {
  const { dismissToast } = useToastControls();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isBrief = toast.tone === 'success' && !toast.onUndo;
    const timeoutId = setTimeout(
      () => {
        dismissToast(toast.slot);
        toast.onExpire?.();
      },
      isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dismissToast, toast]);

  return null;
};

export const ToastProvider = ({ children }: { children: ReactNode }) => {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const lastId = useRef(0);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast({ slot = 'notice', tone = 'success', ...request }) {
        lastId.current += 1;
        const toast = { ...request, slot, tone, id: lastId.current };
        setToasts(current => [
          toast,
          ...current.filter(other => other.slot !== slot),
        ]);
      },
      dismissToast(slot) {
        setToasts(current => current.filter(toast => toast.slot !== slot));
      },
    }),
    [],
  );

  return (
    <ToastControlsContext value={controls}>
      <ToastListContext value={toasts}>{children}</ToastListContext>
      {toasts.map(toast => (
        <ToastLifetime key={toast.id} toast={toast} />
      ))}
    </ToastControlsContext>
  );
};
