import { IconTile } from './IconTile';
import { StatusMessage } from './StatusMessage';

interface ErrorMessageProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export const ErrorMessage = ({
  title,
  message = 'Nothing was lost. Try again, or close and reopen Winnow.',
  onRetry,
}: ErrorMessageProps) => (
  <StatusMessage
    illustration={
      <IconTile name="alert-circle-outline" color="danger" shape="large" />
    }
    title={title}
    message={message}
    action={{ label: 'Retry', onPress: onRetry }}
  />
);
