import type { ReactNode } from 'react';
import { runDeviceAction } from '../device/runDeviceAction';

interface ActionButtonProps {
  action(): void | Promise<void>;
  isPrimary?: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

export const ActionButton = ({
  action,
  isPrimary,
  isDisabled,
  children,
}: ActionButtonProps) => (
  <button
    className={isPrimary ? 'button primary' : 'button'}
    disabled={isDisabled}
    onClick={() => runDeviceAction(action)}
  >
    {children}
  </button>
);
