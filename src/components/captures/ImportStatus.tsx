import { useImportState } from '../../hooks/useImportState';
import { useScreenshotActions } from '../../hooks/useScreenshotActions';
import { IMPORT_BATCH_SIZE } from '../../usecases/screenshots/scanScreenshots';
import { NoticeCard } from './NoticeCard';
import { PhotoAccessNotice } from './PhotoAccessNotice';
import { ReadingProgress } from './ReadingProgress';

/** Everything that the Captures tab reports about access, import and recognition. */
export const ImportStatus = () => {
  const { importNow } = useScreenshotActions();
  const photoAccess = useImportState('photoAccess');
  const hasFailed = useImportState('hasFailed');
  const hasBacklog = useImportState('hasBacklog');
  const progress = useImportState('progress');

  return (
    <>
      <PhotoAccessNotice access={photoAccess} />
      {progress && <ReadingProgress {...progress} />}
      {hasFailed && (
        <NoticeCard
          icon="alert-circle-outline"
          color="danger"
          title="Couldn’t import screenshots"
          message="Nothing was skipped. Check your storage and try again."
          actionLabel="Retry"
          onPress={importNow}
        />
      )}
      {hasBacklog && !hasFailed && (
        <NoticeCard
          icon="albums-outline"
          title="Older screenshots"
          message={`They come ${IMPORT_BATCH_SIZE} at a time.`}
          actionLabel="More to import"
          onPress={importNow}
        />
      )}
    </>
  );
};
