import { waitUntilIdle } from './TestApp';

/** Leaves the next call of `mock` pending. Settling it waits for the work that follows. */
export function holdNextCall(mock: jest.Mock) {
  let resolveCall: (value: unknown) => void;
  let rejectCall: (error: Error) => void;
  mock.mockImplementationOnce(
    () =>
      new Promise((resolve, reject) => {
        resolveCall = resolve;
        rejectCall = reject;
      }),
  );
  return {
    resolve(value: unknown) {
      resolveCall(value);
      return waitUntilIdle();
    },
    reject() {
      rejectCall(new Error('The held call failed.'));
      return waitUntilIdle();
    },
  };
}
