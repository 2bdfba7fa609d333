import { useMemo } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { changePhotoAccess } from '../usecases/screenshots/changePhotoAccess';
import { retryCapture } from '../usecases/screenshots/retryCapture';
import { syncScreenshots } from '../usecases/screenshots/syncScreenshots';
import { useFailureToast } from './useFailureToast';

export function useScreenshotActions() {
  const dependencies = useDependencies();
  const createFailureHandler = useFailureToast();

  return useMemo(
    () => ({
      importNow: () => syncScreenshots(dependencies, 'user'),

      changeAccess: () =>
        changePhotoAccess(dependencies).catch(
          createFailureHandler(
            'changePhotoAccess',
            'Couldn’t change photo access. Try the system settings.',
          ),
        ),

      retryReading: (captureId: string) =>
        retryCapture(dependencies, captureId).catch(
          createFailureHandler('retryCapture'),
        ),
    }),
    [createFailureHandler, dependencies],
  );
}
