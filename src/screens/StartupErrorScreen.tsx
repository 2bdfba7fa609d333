import { CenteredLayout } from '../components/layout/CenteredLayout';
import { ErrorMessage } from '../components/ui/ErrorMessage';

interface StartupErrorScreenProps {
  /** True when the database was written by a later release. */
  needsUpdate: boolean;
  onRetry: () => void;
}

export const StartupErrorScreen = ({
  needsUpdate,
  onRetry,
}: StartupErrorScreenProps) => (
  <CenteredLayout>
    <ErrorMessage
      title={needsUpdate ? 'Update Winnow' : 'Couldn’t open your history'}
      message={
        needsUpdate
          ? 'Your history was saved by a newer version. It’s safe, and will open once you update.'
          : 'Nothing was deleted. Free up some storage, then try again.'
      }
      onRetry={onRetry}
    />
  </CenteredLayout>
);
