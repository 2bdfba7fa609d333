import { writeSetting } from '../repositories/appStateRepository';
import type { Settings } from '../types/settings';
import type { Dependencies } from './createDependencies';

/** The store changes only after the value is stored, so a screen never shows an unsaved setting. */
export async function updateSetting<Name extends keyof Settings>(
  { database, settingsStore }: Dependencies,
  name: Name,
  value: Settings[Name],
): Promise<void> {
  await writeSetting(database, name, value);
  settingsStore.setState({ [name]: value });
}
