import type { Settings, TabName, ThemeMode } from '../types/settings';
import type { SqlExecutor } from '../types/sql';
import { selectRow } from './selectRow';

interface SettingsRow {
  auto_clean: number;
  auto_import: number;
  theme: ThemeMode;
  last_tab: TabName;
  has_requested_photo_access: number;
}

const SETTING_COLUMNS: Record<keyof Settings, keyof SettingsRow> = {
  autoClean: 'auto_clean',
  autoImport: 'auto_import',
  theme: 'theme',
  lastTab: 'last_tab',
  hasRequestedPhotoAccess: 'has_requested_photo_access',
};

export async function readSettings(executor: SqlExecutor): Promise<Settings> {
  const row = await selectRow<SettingsRow>(executor, 'SELECT * FROM app_state');
  return {
    autoClean: row.auto_clean === 1,
    autoImport: row.auto_import === 1,
    theme: row.theme,
    lastTab: row.last_tab,
    hasRequestedPhotoAccess: row.has_requested_photo_access === 1,
  };
}

export async function writeSetting(
  executor: SqlExecutor,
  name: keyof Settings,
  value: string | boolean,
): Promise<void> {
  await executor.execute(`UPDATE app_state SET ${SETTING_COLUMNS[name]} = ?`, [
    typeof value === 'boolean' ? Number(value) : value,
  ]);
}

/** The SHA-256 of the URL that the app last left on the clipboard. */
export async function readClipboardHash(
  executor: SqlExecutor,
): Promise<string | null> {
  const row = await selectRow<{ last_clipboard_hash: string | null }>(
    executor,
    'SELECT last_clipboard_hash FROM app_state',
  );
  return row.last_clipboard_hash;
}

/** Most calls repeat the stored value, and then write nothing to disk. */
export async function writeClipboardHash(
  executor: SqlExecutor,
  hash: string | null,
): Promise<void> {
  await executor.execute(
    'UPDATE app_state SET last_clipboard_hash = ? WHERE last_clipboard_hash IS NOT ?',
    [hash, hash],
  );
}
