import { createContext, useEffect, useState, type ReactNode } from 'react';
import { logError } from '../utils/logError';
import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

const CallSupportContext = createContext<boolean | null>(null);

/** Asks once, rather than per row, whether the device can place calls. */
export const CallSupportProvider = ({ children }: { children: ReactNode }) => {
  const { externalActions } = useDependencies();
  const [canCall, setCanCall] = useState(false);

  useEffect(() => {
    externalActions
      .canCall()
      .then(setCanCall, error => logError('externalActions.canCall', error));
  }, [externalActions]);

  return <CallSupportContext value={canCall}>{children}</CallSupportContext>;
};

export function useCanCall(): boolean {
  return useRequiredContext(CallSupportContext, 'CallSupportProvider');
}
