import type { AppLifecycle } from '../services/AppLifecycle';

export interface BackgroundWatch {
  hasEnteredBackground: boolean;
  stop(): void;
}

/** Records whether the app enters the background before `stop`, and calls `onBackground` once if so. */
export function watchBackground(
  lifecycle: AppLifecycle,
  onBackground?: () => void,
): BackgroundWatch {
  const watch: BackgroundWatch = {
    hasEnteredBackground: false,
    stop: lifecycle.subscribe(event => {
      if (event === 'background' && !watch.hasEnteredBackground) {
        watch.hasEnteredBackground = true;
        onBackground?.();
      }
    }),
  };
  return watch;
}
