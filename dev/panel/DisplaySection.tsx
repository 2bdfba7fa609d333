import { DEVICE_SIZES, type DeviceSizeName } from '../device/deviceSizes';
import { useSessionStore } from '../device/sessionStore';
import { RadioGroup } from '../ui/RadioGroup';
import { useIsNarrowWindow } from '../ui/useIsNarrowWindow';
import { Section } from './Section';

const SIZE_OPTIONS = Object.entries(DEVICE_SIZES).map(
  ([name, { width, height }]) => ({
    value: name as DeviceSizeName,
    label: `${width} × ${height}`,
  }),
);

export const DisplaySection = () => {
  const systemScheme = useSessionStore(state => state.systemScheme);
  const deviceSize = useSessionStore(state => state.deviceSize);
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <Section
      title="Display"
      icon="contrast-outline"
      summary={isNarrowWindow ? 'Theme' : 'Theme and size'}
    >
      <RadioGroup
        variant="segmented"
        label="System theme"
        options={[
          { value: 'light', label: 'Light' },
          { value: 'dark', label: 'Dark' },
        ]}
        value={systemScheme}
        onChange={value => useSessionStore.setState({ systemScheme: value })}
      />
      {!isNarrowWindow && (
        <RadioGroup
          variant="segmented"
          label="Device size"
          options={SIZE_OPTIONS}
          value={deviceSize}
          onChange={value => useSessionStore.setState({ deviceSize: value })}
        />
      )}
    </Section>
  );
};
