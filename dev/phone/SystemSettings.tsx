import { openApp } from '../device/appProcess';
import { useDeviceStore } from '../device/deviceStore';
import { setPhotoAccess } from '../device/photoAccess';
import { runDeviceAction } from '../device/runDeviceAction';
import { AppIcon } from '../ui/AppIcon';
import { Icon } from '../ui/Icon';
import { RadioGroup } from '../ui/RadioGroup';
import { SystemDialog } from './SystemDialog';

export const SystemSettings = () => {
  const photoAccess = useDeviceStore(state => state.photoAccess);
  const isPasteAllowed = useDeviceStore(state => state.isPasteAllowed);

  return (
    <SystemDialog variant="screen" label="System settings">
      <div className="system-bar">
        <button
          aria-label="Back to Winnow"
          onClick={() => runDeviceAction(openApp)}
        >
          <Icon name="chevron-back" />
          Winnow
        </button>
        <h2>Settings</h2>
      </div>
      <div className="settings-heading">
        <AppIcon />
        Winnow
      </div>
      <RadioGroup
        variant="list"
        label="Photo library access"
        options={[
          { value: 'denied', label: 'None' },
          { value: 'limited', label: 'Limited Access' },
          { value: 'full', label: 'Full Access' },
        ]}
        value={photoAccess}
        onChange={setPhotoAccess}
      />
      <RadioGroup
        variant="list"
        label="Paste from other apps"
        options={[
          { value: false, label: 'Deny' },
          { value: true, label: 'Allow' },
        ]}
        value={isPasteAllowed}
        onChange={value => useDeviceStore.setState({ isPasteAllowed: value })}
      />
    </SystemDialog>
  );
};
