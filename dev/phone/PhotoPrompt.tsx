import type { PhotoAccess } from '../../src/services/PhotoLibrary';
import { useDeviceStore } from '../device/deviceStore';
import { closeOverlay } from '../device/systemUi';
import { SystemDialog } from './SystemDialog';

const TITLE = '“Winnow” would like to access your photo library';

function answerPrompt(photoAccess: PhotoAccess): void {
  useDeviceStore.setState({ photoAccess });
  closeOverlay();
}

export const PhotoPrompt = () => (
  <SystemDialog variant="alert" label={TITLE}>
    <h2>{TITLE}</h2>
    <p>
      Winnow reads the text in your screenshots. Nothing leaves this device.
    </p>
    <div className="alert-buttons stacked">
      <button onClick={() => answerPrompt('limited')}>Limit Access…</button>
      <button onClick={() => answerPrompt('full')}>Allow Full Access</button>
      <button onClick={() => answerPrompt('denied')}>Don’t Allow</button>
    </div>
  </SystemDialog>
);
