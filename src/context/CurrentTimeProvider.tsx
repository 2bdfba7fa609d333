import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

const REFRESH_INTERVAL_MS = 30_000;

const CurrentTimeContext = createContext<number | null>(null);

/** Keeps relative times current. Only the components that show one render again. */
export const CurrentTimeProvider = ({ children }: { children: ReactNode }) => {
  const { clock, lifecycle } = useDependencies();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const refreshTime = () => setNowMs(clock.getTimeMs());
    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(refreshTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return <CurrentTimeContext value={nowMs}>{children}</CurrentTimeContext>;
};

export function useCurrentTimeMs(): number {
  return useRequiredContext(CurrentTimeContext, 'CurrentTimeProvider');
}
