import { closeApp, leaveApp, openApp } from '../device/appProcess';
import {
  selectIsAppVisible,
  useSessionStore,
  type AppStatus,
} from '../device/sessionStore';
import { Icon } from '../ui/Icon';
import { ActionButton } from './ActionButton';

const STATUS_LABELS: Record<AppStatus, string> = {
  active: 'Winnow checks for new links and screenshots on opening',
  inactive: 'Winnow is waiting for your answer',
  background: 'Winnow is in the background',
  closed: 'Winnow is closed',
};

export const AppControls = () => {
  const appStatus = useSessionStore(state => state.appStatus);
  const isAppVisible = useSessionStore(selectIsAppVisible);
  const hasUnseenInput = useSessionStore(state => state.hasUnseenInput);
  const openLabel = isAppVisible ? 'Reopen Winnow' : 'Open Winnow';

  return (
    <div className="app-controls" data-highlighted={hasUnseenInput}>
      <p role="status">
        {hasUnseenInput
          ? `Ready. ${openLabel} to see the result`
          : STATUS_LABELS[appStatus]}
      </p>
      <div className="button-row">
        <ActionButton isPrimary action={openApp}>
          <Icon name={isAppVisible ? 'refresh' : 'play'} />
          {openLabel}
        </ActionButton>
        <ActionButton action={leaveApp} isDisabled={!isAppVisible}>
          Leave
        </ActionButton>
        <ActionButton action={closeApp} isDisabled={appStatus === 'closed'}>
          Close
        </ActionButton>
      </div>
    </div>
  );
};
