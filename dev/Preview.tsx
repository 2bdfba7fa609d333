import type { PlatformServices } from '../src/services/PlatformServices';
import { useSessionStore } from './device/sessionStore';
import { Panel } from './panel/Panel';
import { Phone } from './phone/Phone';
import { APP_ICON_URL } from './ui/AppIcon';

export const Preview = ({ services }: { services: PlatformServices }) => {
  const systemScheme = useSessionStore(state => state.systemScheme);
  return (
    <div className="preview" data-scheme={systemScheme}>
      <link rel="icon" href={APP_ICON_URL} />
      <Phone services={services} />
      <Panel />
    </div>
  );
};
