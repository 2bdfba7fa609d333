import { useStore } from 'zustand';
import { useDependencies } from '../context/DependenciesContext';
import type { Settings } from '../types/settings';
import { updateSetting } from '../usecases/updateSetting';
import { useFailureToast } from './useFailureToast';

/** A stored setting and its setter, like `useState`. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const dependencies = useDependencies();
  const createFailureHandler = useFailureToast();
  const value = useStore(dependencies.settingsStore, state => state[name]);

  function setValue(nextValue: Settings[Name]): void {
    dependencies.haptics.playSelection();
    updateSetting(dependencies, name, nextValue).catch(
      createFailureHandler('updateSetting'),
    );
  }

  return [value, setValue] as const;
}
