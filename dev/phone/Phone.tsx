import type { PlatformServices } from '../../src/services/PlatformServices';
import { DEVICE_SIZES } from '../device/deviceSizes';
import { selectScreenScheme, useSessionStore } from '../device/sessionStore';
import { useIsNarrowWindow } from '../ui/useIsNarrowWindow';
import { AppWindow } from './AppWindow';
import { HomeScreen } from './HomeScreen';
import { NoticeBanner } from './NoticeBanner';
import { StatusBar } from './StatusBar';
import { SystemOverlay } from './SystemOverlay';

export const Phone = ({ services }: { services: PlatformServices }) => {
  const isNarrowWindow = useIsNarrowWindow();
  const scheme = useSessionStore(selectScreenScheme);
  const sizeName = useSessionStore(state =>
    isNarrowWindow ? 'phone' : state.deviceSize,
  );
  const { width, height, topInset, bottomInset } = DEVICE_SIZES[sizeName];

  return (
    <main
      className="phone"
      aria-label="Phone screen"
      data-scheme={scheme}
      data-size={sizeName}
      style={isNarrowWindow ? undefined : { width, height }}
    >
      <AppWindow
        services={services}
        topInset={topInset}
        bottomInset={bottomInset}
      />
      <HomeScreen />
      <SystemOverlay />
      <StatusBar height={topInset} />
      <NoticeBanner />
      {bottomInset > 0 && <div className="home-bar" />}
    </main>
  );
};
