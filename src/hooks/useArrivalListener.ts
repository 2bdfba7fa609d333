import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../context/DependenciesContext';

/** Calls `listener` whenever opening the app adds a link or a capture. */
export function useArrivalListener(listener: () => void): void {
  const { historyStore } = useDependencies();
  const handleArrival = useEffectEvent(listener);

  useEffect(
    () =>
      historyStore.subscribe((state, previousState) => {
        if (state.arrivalCount !== previousState.arrivalCount) {
          handleArrival();
        }
      }),
    [historyStore],
  );
}
