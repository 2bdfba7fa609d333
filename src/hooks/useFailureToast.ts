import { useCallback } from 'react';
import { useToastControls } from '../context/ToastProvider';
import { logError } from '../utils/logError';

const SAVE_FAILED_MESSAGE =
  'Couldn’t save that. Free up some storage and try again.';

/** Returns a factory of rejection handlers that log `operation` and tell the user. */
export function useFailureToast() {
  const { showToast } = useToastControls();
  return useCallback(
    (operation: string, message = SAVE_FAILED_MESSAGE) =>
      (error: unknown) => {
        logError(operation, error);
        showToast({ message, tone: 'error' });
      },
    [showToast],
  );
}
