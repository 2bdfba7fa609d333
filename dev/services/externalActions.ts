import type { ExternalActions } from '../../src/services/ExternalActions';
import { leaveApp } from '../device/appProcess';
import { useDeviceStore } from '../device/deviceStore';
import { runDeviceAction } from '../device/runDeviceAction';
import { showNotice, showOverlay } from '../device/systemUi';

const URL_HANDLERS = [
  { appName: 'Phone', pattern: /^tel:/i },
  { appName: 'Mail', pattern: /^mailto:/i },
  { appName: 'Maps', pattern: /^(geo:|maps:|https?:\/\/maps\.apple\.com\/)/i },
  { appName: 'Browser', pattern: /^https?:/i },
];

export const externalActions: ExternalActions = {
  canCall: async () => useDeviceStore.getState().canCall,
  async openUrl(url) {
    const appName = URL_HANDLERS.find(({ pattern }) =>
      pattern.test(url),
    )?.appName;
    if (
      !appName ||
      (appName === 'Phone' && !useDeviceStore.getState().canCall)
    ) {
      throw new Error('No app on the device handles the scheme of url.');
    }
    showNotice({ title: `Opens in ${appName}`, detail: url });
  },
  async shareText(text) {
    await showOverlay({ kind: 'shareSheet', text });
  },
  openSystemSettings: () =>
    runDeviceAction(() => {
      leaveApp();
      showOverlay({ kind: 'settings' });
    }),
};
