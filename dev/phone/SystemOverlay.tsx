import { useSystemUiStore } from '../device/systemUi';
import { ConfirmationAlert } from './ConfirmationAlert';
import { PhotoPicker } from './PhotoPicker';
import { PhotoPrompt } from './PhotoPrompt';
import { ShareSheet } from './ShareSheet';
import { SystemSettings } from './SystemSettings';

export const SystemOverlay = () => {
  const overlay = useSystemUiStore(state => state.overlay);
  switch (overlay?.kind) {
    case 'confirmation':
      return <ConfirmationAlert request={overlay.request} />;
    case 'photoPrompt':
      return <PhotoPrompt />;
    case 'photoPicker':
      return <PhotoPicker />;
    case 'shareSheet':
      return <ShareSheet text={overlay.text} />;
    case 'settings':
      return <SystemSettings />;
    case undefined:
      return null;
  }
};
