/** Importing this file runs each test on fake timers. */
import { act } from '@testing-library/react-native';

/** Long enough for a list to lay out, and far shorter than any toast. */
const SETTLE_DURATION_MS = 50;

export function advanceTimers(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending promises and renders. SQLite and the fakes need no real time. */
export function settleApp(): Promise<void> {
  return advanceTimers(SETTLE_DURATION_MS);
}

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});

afterEach(() => {
  jest.clearAllTimers();
});
