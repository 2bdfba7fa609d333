import { useStore } from 'zustand';
import { useDependencies } from '../context/DependenciesContext';
import type { ImportState } from '../store/createStores';

export function useImportState<Name extends keyof ImportState>(
  name: Name,
): ImportState[Name] {
  return useStore(useDependencies().importStore, state => state[name]);
}
