import type { Dependencies } from '../createDependencies';
import { updateSetting } from '../updateSetting';
import { refreshPhotoAccess } from './refreshPhotoAccess';
import { syncScreenshots } from './syncScreenshots';

/** Opens the system UI that fits the current access, and imports what it makes visible. */
export async function changePhotoAccess(
  dependencies: Dependencies,
): Promise<void> {
  const { externalActions, photoLibrary } = dependencies;
  switch (await refreshPhotoAccess(dependencies)) {
    case 'notAsked':
      await photoLibrary.requestAccess();
      await updateSetting(dependencies, 'hasRequestedPhotoAccess', true);
      return syncScreenshots(dependencies, 'user');
    case 'limited':
      await photoLibrary.manageSelection();
      return syncScreenshots(dependencies, 'user');
    case 'denied':
    case 'full':
      // The foreground handler picks up the change when the user returns.
      return externalActions.openSystemSettings();
  }
}
