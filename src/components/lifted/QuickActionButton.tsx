import { useCanCall } from '../../context/CallSupportProvider';
import { useTextActions } from '../../hooks/useTextActions';
import type { LiftedEntry } from '../../types/history';
import {
  getCopyText,
  getQuickAction,
  type QuickAction,
} from '../../usecases/quickActions';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';

const ACTION_PRESENTATION: Record<
  QuickAction['type'],
  { verb: string; icon: IconName }
> = {
  copy: { verb: 'Copy', icon: 'copy-outline' },
  call: { verb: 'Call', icon: 'call' },
  open: { verb: 'Open', icon: 'open-outline' },
  compose: { verb: 'Email', icon: 'create-outline' },
  map: { verb: 'Map', icon: 'navigate' },
};

interface QuickActionButtonProps {
  entry: LiftedEntry;
  /** What screen readers call the entry. */
  name: string;
}

export const QuickActionButton = ({ entry, name }: QuickActionButtonProps) => {
  const { copyText, openUrl } = useTextActions();
  const action = getQuickAction(entry, useCanCall());
  const { verb, icon } = ACTION_PRESENTATION[action.type];

  function handlePress(): void {
    const text = getCopyText(entry);
    if (action.type === 'copy') {
      copyText(text);
    } else {
      openUrl(action.url, text);
    }
  }

  return (
    <IconButton label={`${verb} ${name}`} onPress={handlePress}>
      <IconTile name={icon} color="primary" shape="round" />
    </IconButton>
  );
};
