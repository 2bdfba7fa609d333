import { createStore } from 'zustand/vanilla';
import type { PhotoAccess } from '../services/PhotoLibrary';
import type { RecordKey } from '../types/history';
import type { Settings } from '../types/settings';

export interface ImportState {
  /** Null until the first check after launch. */
  photoAccess: PhotoAccess | null;
  hasBacklog: boolean;
  hasFailed: boolean;
  /** Null while no recognition is running. `position` counts from 1. */
  progress: { position: number; totalCount: number } | null;
}

interface HistoryState {
  /** Increases after each write to links, items or captures, so that queries reload. */
  revision: number;
  /** Increases when opening the app adds a link or a capture. */
  arrivalCount: number;
  /** The marked records that Undo would restore. */
  pendingDeletions: RecordKey[];
}

/** The in-memory state that use cases write and screens observe. */
export function createStores(settings: Settings) {
  return {
    settingsStore: createStore<Settings>(() => settings),
    importStore: createStore<ImportState>(() => ({
      photoAccess: null,
      hasBacklog: false,
      hasFailed: false,
      progress: null,
    })),
    historyStore: createStore<HistoryState>(() => ({
      revision: 0,
      arrivalCount: 0,
      pendingDeletions: [],
    })),
  };
}

export type Stores = ReturnType<typeof createStores>;
