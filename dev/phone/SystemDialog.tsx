import { useEffect, useRef, type ReactNode } from 'react';
import { closeOverlay } from '../device/systemUi';

interface SystemDialogProps {
  label: string;
  variant: 'alert' | 'sheet' | 'screen';
  children: ReactNode;
}

export const SystemDialog = ({
  label,
  variant,
  children,
}: SystemDialogProps) => {
  const dialogRef = useRef<HTMLDivElement>(null);
  useEffect(() => dialogRef.current?.focus({ preventScroll: true }), []);

  return (
    <div className="scrim">
      <div
        ref={dialogRef}
        className={`system-dialog system-${variant}`}
        role={variant === 'alert' ? 'alertdialog' : 'dialog'}
        aria-label={label}
        tabIndex={-1}
        onKeyDown={event => event.key === 'Escape' && closeOverlay()}
      >
        {children}
      </div>
    </div>
  );
};
