import { closeOverlay, showNotice } from '../device/systemUi';
import { copyText } from '../device/userInput';
import { Icon, type IconName } from '../ui/Icon';
import { SystemDialog } from './SystemDialog';

const SHARE_TARGETS: { name: string; icon: IconName; color: string }[] = [
  { name: 'Messages', icon: 'chatbubble', color: '#2DB84D' },
  { name: 'Mail', icon: 'mail', color: '#1D84F5' },
  { name: 'Notes', icon: 'document-text', color: '#E8A20C' },
];

export const ShareSheet = ({ text }: { text: string }) => {
  function shareWithTarget(name: string): void {
    closeOverlay();
    showNotice({ title: `Shared with ${name}`, detail: text });
  }

  function copySharedText(): void {
    closeOverlay();
    copyText(text);
  }

  return (
    <SystemDialog variant="sheet" label="Share">
      <div className="share-header">
        <Icon name="link" />
        <p>{text}</p>
        <button aria-label="Close" onClick={() => closeOverlay()}>
          <Icon name="close" />
        </button>
      </div>
      <div className="share-targets">
        {SHARE_TARGETS.map(({ name, icon, color }) => (
          <button key={name} onClick={() => shareWithTarget(name)}>
            <span className="app-icon" style={{ background: color }}>
              <Icon name={icon} />
            </span>
            {name}
          </button>
        ))}
      </div>
      <div className="system-list">
        <button onClick={copySharedText}>
          Copy <Icon name="copy-outline" />
        </button>
      </div>
    </SystemDialog>
  );
};
