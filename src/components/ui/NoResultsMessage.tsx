import { IconTile } from './IconTile';
import { StatusMessage } from './StatusMessage';

export const NoResultsMessage = ({ onReset }: { onReset: () => void }) => (
  <StatusMessage
    illustration={
      <IconTile name="search-outline" color="mutedText" shape="large" />
    }
    title="No results"
    message="Nothing here matches. Try another word, or show everything."
    action={{ label: 'Show all', onPress: onReset }}
  />
);
