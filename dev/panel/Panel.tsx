import { useSessionStore } from '../device/sessionStore';
import { AppIcon } from '../ui/AppIcon';
import { Icon } from '../ui/Icon';
import { AppControls } from './AppControls';
import { ClipboardSection } from './ClipboardSection';
import { DisplaySection } from './DisplaySection';
import { FaultsSection } from './FaultsSection';
import { PermissionsSection } from './PermissionsSection';
import { PhotoLibrarySection } from './PhotoLibrarySection';
import { ResetSection } from './ResetSection';
import { ScreenshotSection } from './ScreenshotSection';
import { ShareSection } from './ShareSection';

export const Panel = () => {
  const isOpen = useSessionStore(state => state.isPanelOpen);
  const isBusy = useSessionStore(state => state.pendingActionCount > 0);

  return (
    <aside
      className="panel"
      aria-label="Device controls"
      aria-busy={isBusy}
      data-open={isOpen}
    >
      <div className="panel-header">
        <AppIcon />
        <div>
          <h1>Winnow</h1>
          <p>Controls for the simulated phone</p>
        </div>
        <button
          className="panel-closer"
          aria-label="Close device controls"
          onClick={() => useSessionStore.setState({ isPanelOpen: false })}
        >
          <Icon name="close" />
        </button>
      </div>
      <div className="panel-sections">
        <ClipboardSection />
        <ScreenshotSection />
        <ShareSection />
        <DisplaySection />
        <PermissionsSection />
        <PhotoLibrarySection />
        <FaultsSection />
        <ResetSection />
      </div>
      <AppControls />
    </aside>
  );
};
