import type { Dependencies } from './createDependencies';

/** Tells the screens that opening the app added a link or a capture, so that they reveal it. */
export function announceArrival({ historyStore }: Dependencies): void {
  historyStore.setState(({ arrivalCount }) => ({
    arrivalCount: arrivalCount + 1,
  }));
}
