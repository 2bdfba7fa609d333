import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useDependencies } from '../context/DependenciesContext';
import type { SqlExecutor } from '../types/sql';
import { logError } from '../utils/logError';

export type QueryState<Data> =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'ready'; data: Data };

export type LiveQuery<Data> = QueryState<Data> & { retry(): void };

/**
 * Runs `query` while the screen is focused, and again after each history
 * write. The previous result stays visible meanwhile. `query` must be memoized.
 */
export function useLiveQuery<Data>(
  query: (executor: SqlExecutor) => Promise<Data>,
): LiveQuery<Data> {
  const { database, historyStore } = useDependencies();
  const isFocused = useIsFocused();
  const revision = useStore(historyStore, state =>
    isFocused ? state.revision : null,
  );
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (revision === null) {
      return;
    }
    let isCurrent = true;
    query(database).then(
      data => isCurrent && setState({ status: 'ready', data }),
      error => {
        if (isCurrent) {
          logError('useLiveQuery', error);
          setState({ status: 'failed' });
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, database, query, revision]);

  return { ...state, retry: () => setAttemptCount(count => count + 1) };
}
