import { useScreenshotActions } from '../../hooks/useScreenshotActions';
import type { PhotoAccess } from '../../services/PhotoLibrary';
import { NoticeCard } from './NoticeCard';
import { ACCESS_ACTION_LABELS } from './photoAccessPresentation';

const NOTICES = {
  notAsked: {
    title: 'Lift from screenshots',
    message: 'Photo access finds their codes and numbers.',
  },
  denied: {
    title: 'Photo access is off',
    message: 'New screenshots can’t be read.',
  },
  limited: {
    title: 'Only selected photos are visible',
    message: 'Add new screenshots yourself.',
  },
};

/** The compact form of the permission card. It renders nothing under full access. */
export const PhotoAccessNotice = ({
  access,
}: {
  access: PhotoAccess | null;
}) => {
  const { changeAccess } = useScreenshotActions();
  if (access === null || access === 'full') {
    return null;
  }
  return (
    <NoticeCard
      icon="images-outline"
      {...NOTICES[access]}
      actionLabel={ACCESS_ACTION_LABELS[access]}
      onPress={changeAccess}
    />
  );
};
