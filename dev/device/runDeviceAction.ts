import pLimit from 'p-limit';
import { useSessionStore } from './sessionStore';

const enqueue = pLimit(1);

function changePendingActionCount(difference: number): void {
  useSessionStore.setState(state => ({
    pendingActionCount: state.pendingActionCount + difference,
  }));
}

/** Runs actions one at a time, so that a second click cannot interleave with the first. */
export function runDeviceAction(
  action: () => void | Promise<void>,
): Promise<void> {
  changePendingActionCount(1);
  return enqueue(action).finally(() => changePendingActionCount(-1));
}
