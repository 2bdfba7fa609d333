import { AppState, Linking } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../AppLifecycle';

function toLifecycleState(appState: string | null | undefined): LifecycleState {
  return appState === 'active' || appState === 'background'
    ? appState
    : 'inactive';
}

export const lifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),

  subscribe(listener) {
    const stateSubscription = AppState.addEventListener('change', appState =>
      listener(toLifecycleState(appState)),
    );
    const urlSubscription = Linking.addEventListener('url', () =>
      listener('url'),
    );
    return () => {
      stateSubscription.remove();
      urlSubscription.remove();
    };
  },
};
