export type LifecycleState = 'active' | 'inactive' | 'background';

/** A state change, or `url` when the app is opened through its URL scheme. */
export type LifecycleEvent = LifecycleState | 'url';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (event: LifecycleEvent) => void): () => void;
}
