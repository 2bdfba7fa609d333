import type { PhotoAccess } from '../../services/PhotoLibrary';

/** The label of the button that runs `changePhotoAccess` in each state. */
export const ACCESS_ACTION_LABELS: Record<PhotoAccess, string> = {
  notAsked: 'Allow access',
  denied: 'Open Settings',
  limited: 'Manage',
  full: 'Open Settings',
};
