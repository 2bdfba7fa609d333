import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ErrorMessage } from '../ui/ErrorMessage';
import { TextButton } from '../ui/TextButton';
import { CenteredLayout } from './CenteredLayout';

interface RenderErrorBoundaryProps {
  onBack?: () => void;
  children: ReactNode;
}

/** Replaces `children` with a message when they throw. Retry mounts them again. */
export const RenderErrorBoundary = ({
  onBack,
  children,
}: RenderErrorBoundaryProps) => (
  <ErrorBoundary
    fallbackRender={({ resetErrorBoundary }) => (
      <CenteredLayout>
        <ErrorMessage
          title="Something went wrong"
          onRetry={() => resetErrorBoundary()}
        />
        {onBack && <TextButton label="Go back" onPress={onBack} />}
      </CenteredLayout>
    )}
  >
    {children}
  </ErrorBoundary>
);
