import {
  installApp,
  waitUntilIdle,
  type TestApp,
} from '../../../test/usecases/TestApp';
import type { SystemPhotoAccess } from '../../services/PhotoLibrary';
import { changePhotoAccess } from './changePhotoAccess';

let app: TestApp;
let photoLibrary: TestApp['device']['photoLibrary'];

beforeEach(async () => {
  app = await installApp();
  photoLibrary = app.device.photoLibrary;
  photoLibrary.addScreenshot('note');
});

const getAccess = () => app.dependencies.importStore.getState().photoAccess;

async function changeAccessFrom(access: SystemPhotoAccess) {
  photoLibrary.access = access;
  await app.launch();
  await changePhotoAccess(app.dependencies);
  await waitUntilIdle();
}

it.each(['notAsked', 'notGranted'] as const)(
  'shows %s as not asked, without a prompt',
  async access => {
    photoLibrary.access = access;
    await app.launch();
    expect(getAccess()).toBe('notAsked');
    expect(photoLibrary.requestAccess).not.toHaveBeenCalled();
  },
);

it('imports as soon as access is granted', async () => {
  await changeAccessFrom('notAsked');
  expect(await app.listTexts()).toEqual(['note']);
});

it('shows a refused prompt as denied', async () => {
  photoLibrary.promptAnswer = 'denied';
  await changeAccessFrom('notAsked');
  expect(getAccess()).toBe('denied');
});

it('remembers a refusal that Android does not report', async () => {
  photoLibrary.promptAnswer = 'notGranted';
  await changeAccessFrom('notGranted');
  await app.launch();
  expect(getAccess()).toBe('denied');
});

it('imports what the limited-access picker adds', async () => {
  photoLibrary.manageSelection.mockImplementation(async () => {
    photoLibrary.screenshots[0].isSelected = true;
  });
  await changeAccessFrom('limited');
  expect(await app.listTexts()).toEqual(['note']);
});

it.each(['denied', 'full'] as const)(
  'opens the system settings when access is %s',
  async access => {
    await changeAccessFrom(access);
    expect(app.device.externalActions.openSystemSettings).toHaveBeenCalled();
    expect(photoLibrary.requestAccess).not.toHaveBeenCalled();
  },
);
