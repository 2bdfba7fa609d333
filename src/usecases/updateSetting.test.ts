import { launchApp } from '../../test/usecases/TestApp';
import { updateSetting } from './updateSetting';

const DEFAULT_SETTINGS = {
  autoClean: true,
  autoImport: true,
  theme: 'system',
  lastTab: 'Lifted',
  hasRequestedPhotoAccess: false,
};

it.each([
  ['autoClean', false],
  ['autoImport', false],
  ['theme', 'dark'],
  ['lastTab', 'Captures'],
  ['hasRequestedPhotoAccess', true],
] as const)('publishes and stores %s as %s', async (name, value) => {
  const expected = { ...DEFAULT_SETTINGS, [name]: value };
  const app = await launchApp();
  await updateSetting(app.dependencies, name, value);
  expect(app.dependencies.settingsStore.getState()).toEqual(expected);
  await app.launch();
  expect(app.dependencies.settingsStore.getState()).toEqual(expected);
});

it('keeps the published value when the write fails', async () => {
  const app = await launchApp();
  app.device.sqlite.run('PRAGMA query_only = ON');
  await expect(
    updateSetting(app.dependencies, 'theme', 'dark'),
  ).rejects.toThrow('readonly');
  expect(app.dependencies.settingsStore.getState()).toEqual(DEFAULT_SETTINGS);
});
