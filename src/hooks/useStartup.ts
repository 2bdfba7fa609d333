import { useEffect, useState } from 'react';
import { NewerSchemaError } from '../database/prepareDatabase';
import type { PlatformServices } from '../services/PlatformServices';
import {
  createDependencies,
  type Dependencies,
} from '../usecases/createDependencies';
import { logError } from '../utils/logError';

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; needsUpdate: boolean }
  | { status: 'ready'; dependencies: Dependencies };

/** Opens the database for as long as the app is mounted. */
export function useStartup(services: PlatformServices) {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = createDependencies(services).then(
      dependencies => {
        setStartup({ status: 'ready', dependencies });
        return dependencies.database;
      },
      error => {
        logError('createDependencies', error);
        const needsUpdate = error instanceof NewerSchemaError;
        setStartup({ status: 'failed', needsUpdate });
        return null;
      },
    );
    return () => {
      opening
        .then(database => database?.close())
        .catch(error => logError('database.close', error));
    };
  }, [services, attemptCount]);

  function retryStartup(): void {
    setStartup({ status: 'loading' });
    setAttemptCount(count => count + 1);
  }

  return { startup, retryStartup };
}
