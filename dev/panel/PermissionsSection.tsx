import type { PhotoAccess } from '../../src/services/PhotoLibrary';
import { openApp } from '../device/appProcess';
import { useDeviceStore } from '../device/deviceStore';
import { setPhotoAccess } from '../device/photoAccess';
import { runDeviceAction } from '../device/runDeviceAction';
import { RadioGroup } from '../ui/RadioGroup';
import { Section } from './Section';
import { Switch } from './Switch';

function changePhotoAccess(photoAccess: PhotoAccess): void {
  setPhotoAccess(photoAccess);
  runDeviceAction(openApp);
}

export const PermissionsSection = () => {
  const photoAccess = useDeviceStore(state => state.photoAccess);
  const isPasteAllowed = useDeviceStore(state => state.isPasteAllowed);

  return (
    <Section
      title="Permissions"
      icon="lock-closed-outline"
      summary="Photos and paste"
    >
      <RadioGroup
        variant="segmented"
        label="Photo access"
        options={[
          { value: 'notAsked', label: 'Not asked' },
          { value: 'full', label: 'Full' },
          { value: 'limited', label: 'Limited' },
          { value: 'denied', label: 'Denied' },
        ]}
        value={photoAccess}
        onChange={changePhotoAccess}
      />
      <Switch
        label="Allow paste"
        isOn={isPasteAllowed}
        onChange={isOn => useDeviceStore.setState({ isPasteAllowed: isOn })}
      />
    </Section>
  );
};
