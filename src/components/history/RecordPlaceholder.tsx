import { useNavigation } from '@react-navigation/native';
import type { LiveQuery } from '../../hooks/useLiveQuery';
import { ErrorMessage } from '../ui/ErrorMessage';
import { IconTile } from '../ui/IconTile';
import { LoadingCards } from '../ui/LoadingCards';
import { StatusMessage } from '../ui/StatusMessage';

interface RecordPlaceholderProps {
  query: LiveQuery<unknown>;
  recordType: 'link' | 'capture';
}

/** A detail screen's content while its record is loading, unreadable or deleted. */
export const RecordPlaceholder = ({
  query,
  recordType,
}: RecordPlaceholderProps) => {
  const navigation = useNavigation();
  switch (query.status) {
    case 'loading':
      return <LoadingCards />;
    case 'failed':
      return (
        <ErrorMessage
          title={`Couldn’t load this ${recordType}`}
          onRetry={query.retry}
        />
      );
    case 'ready':
      return (
        <StatusMessage
          illustration={
            <IconTile name="trash-outline" color="mutedText" shape="large" />
          }
          title={`This ${recordType} was deleted`}
          message="It’s no longer in your history."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      );
  }
};
