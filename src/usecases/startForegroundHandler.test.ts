import { holdNextCall } from '../../test/usecases/holdNextCall';
import {
  BOOKING_TEXT,
  CLEAN_LINK,
  TRACKED_LINK,
} from '../../test/usecases/samples';
import {
  installApp,
  waitUntilIdle,
  type TestApp,
} from '../../test/usecases/TestApp';
import type { LifecycleEvent } from '../services/AppLifecycle';
import { createDependencies } from './createDependencies';
import { startForegroundHandler } from './startForegroundHandler';

let app: TestApp;
let device: TestApp['device'];

beforeEach(async () => {
  app = await installApp();
  device = app.device;
});

async function emitEvents(events: LifecycleEvent[]) {
  for (const event of events) {
    device.lifecycle.emit(event);
    await waitUntilIdle();
  }
}

it.each<[number, LifecycleEvent[]]>([
  [1, []],
  [1, ['inactive', 'active']],
  [1, ['active', 'url', 'active']],
  [1, ['background', 'inactive', 'url']],
  [2, ['inactive', 'background', 'inactive', 'active']],
  [3, ['background', 'active', 'inactive', 'active', 'background', 'active']],
])(
  'reads the clipboard %d times for a launch and %j',
  async (readCount, events) => {
    await app.launch();
    await emitEvents(events);
    expect(device.clipboard.readText).toHaveBeenCalledTimes(readCount);
  },
);

it.each(['inactive', 'background'] as const)(
  'waits for active after a launch in the %s state',
  async state => {
    device.lifecycle.state = state;
    await app.launch();
    expect(device.clipboard.readText).not.toHaveBeenCalled();
    await emitEvents(['active']);
    expect(device.clipboard.readText).toHaveBeenCalledTimes(1);
  },
);

it('reads the clipboard once for foregrounds that queued behind a paste prompt', async () => {
  const prompt = holdNextCall(device.clipboard.readText);
  await app.launch();
  await emitEvents(['background', 'active', 'background', 'active']);
  device.clipboard.readText.mockClear();
  await prompt.resolve(null);
  expect(device.clipboard.readText).toHaveBeenCalledTimes(1);
});

it('does not read the clipboard once the app is back in the background', async () => {
  const listing = holdNextCall(device.shareInbox.listPendingShares);
  await app.launch();
  await emitEvents(['background']);
  await listing.resolve([]);
  expect(device.clipboard.readText).not.toHaveBeenCalled();
});

it.each<[LifecycleEvent[]]>([
  [['url']],
  [['inactive', 'active']],
  [['background', 'url', 'active']],
  [['background', 'active', 'url']],
])('cleans a share once on %j', async events => {
  await app.launch();
  device.shareInbox.addShare(TRACKED_LINK);
  await emitEvents(events);
  expect(app.outcomes).toMatchObject([{ type: 'shared', cleaned: CLEAN_LINK }]);
});

it('starts the import only after the clipboard clean', async () => {
  const prompt = holdNextCall(device.clipboard.readText);
  device.photoLibrary.addScreenshot(BOOKING_TEXT);
  await app.launch();
  expect(await app.listTexts()).toEqual([]);
  await prompt.resolve(null);
  expect(await app.listTexts()).toEqual([BOOKING_TEXT]);
});

it('publishes the photo access while a paste prompt is open', async () => {
  holdNextCall(device.clipboard.readText);
  await app.launch();
  expect(app.dependencies.importStore.getState().photoAccess).toBe('full');
});

it('cleans the clipboard while a screenshot is being read', async () => {
  const recognition = holdNextCall(device.textRecognizer.recognize);
  device.photoLibrary.addScreenshot(BOOKING_TEXT);
  await app.launch();
  await app.copyAndReopen(TRACKED_LINK);
  expect(device.clipboard.text).toBe(CLEAN_LINK);
  await recognition.resolve({ text: BOOKING_TEXT });
});

it('ignores events after it is stopped', async () => {
  device.lifecycle.state = 'background';
  const stop = startForegroundHandler(
    await createDependencies(device),
    jest.fn(),
  );
  stop();
  await emitEvents(['active']);
  expect(device.clipboard.readText).not.toHaveBeenCalled();
});
