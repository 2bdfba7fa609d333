import { createRoot } from 'react-dom/client';
import { startDevice } from './device/installation';
import { runDeviceAction } from './device/runDeviceAction';
import { followBrowserScheme } from './device/sessionStore';
import { Preview } from './Preview';
import { createPreviewServices } from './services/createPreviewServices';

const services = createPreviewServices();

followBrowserScheme();
runDeviceAction(startDevice);
createRoot(document.getElementById('root')!).render(
  <Preview services={services} />,
);
