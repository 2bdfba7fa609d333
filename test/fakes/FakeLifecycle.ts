import type {
  LifecycleEvent,
  LifecycleState,
} from '../../src/services/AppLifecycle';

export class FakeLifecycle {
  state: LifecycleState = 'active';
  private listeners = new Set<(event: LifecycleEvent) => void>();

  getState = () => this.state;

  subscribe = (listener: (event: LifecycleEvent) => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(...events: LifecycleEvent[]) {
    for (const event of events) {
      if (event !== 'url') {
        this.state = event;
      }
      [...this.listeners].forEach(listener => listener(event));
    }
  }
}
