export interface SchemaRevision {
  /** The `user_version` of a database that has this revision. */
  version: number;
  /** One statement per string: the phone driver ignores any after the first. */
  statements: string[];
}

/**
 * The only definition of the schema. Append a revision to change it; a
 * released revision is never edited.
 *
 * Long text columns come last in each table, so that reading the others does
 * not load overflow pages. NULL sorts last under DESC, so one index on
 * (pinned_at DESC, created_at DESC) yields pinned rows and then the newest.
 * Ids are version 7 UUIDs, which sort in insertion order.
 */
export const SCHEMA_REVISIONS: SchemaRevision[] = [
  {
    version: 1,
    statements: [
      `CREATE TABLE app_state (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        auto_clean INTEGER NOT NULL DEFAULT 1,
        auto_import INTEGER NOT NULL DEFAULT 1,
        theme TEXT NOT NULL DEFAULT 'system',
        last_tab TEXT NOT NULL DEFAULT 'Lifted',
        has_requested_photo_access INTEGER NOT NULL DEFAULT 0,
        last_clipboard_hash TEXT,
        import_minimum_at TEXT,
        import_cursor_at TEXT,
        uncompacted_delete_count INTEGER NOT NULL DEFAULT 0
      )`,
      'INSERT INTO app_state (id) VALUES (1)',

      `CREATE TABLE cleaned_links (
        id TEXT PRIMARY KEY,
        source TEXT NOT NULL,
        created_at TEXT NOT NULL,
        pinned_at TEXT,
        deleted_at TEXT,
        cleaned TEXT NOT NULL,
        removals TEXT NOT NULL,
        original TEXT NOT NULL UNIQUE,
        search_text TEXT NOT NULL
      )`,
      `CREATE INDEX cleaned_links_by_order
        ON cleaned_links (pinned_at DESC, created_at DESC, id DESC)
        WHERE deleted_at IS NULL`,
      `CREATE INDEX cleaned_links_by_deletion
        ON cleaned_links (deleted_at) WHERE deleted_at IS NOT NULL`,

      'CREATE TABLE imported_assets (asset_id TEXT PRIMARY KEY) WITHOUT ROWID',

      `CREATE TABLE captures (
        id TEXT PRIMARY KEY,
        asset_id TEXT NOT NULL UNIQUE,
        created_at TEXT NOT NULL,
        imported_at TEXT NOT NULL,
        pinned_at TEXT,
        deleted_at TEXT,
        status TEXT NOT NULL DEFAULT 'pending',
        fail_count INTEGER NOT NULL DEFAULT 0,
        search_text TEXT NOT NULL DEFAULT '',
        text TEXT NOT NULL DEFAULT ''
      )`,
      `CREATE INDEX captures_by_order
        ON captures (pinned_at DESC, created_at DESC)
        WHERE deleted_at IS NULL`,
      `CREATE INDEX captures_by_status
        ON captures (status, fail_count, created_at DESC)`,
      `CREATE INDEX captures_by_deletion
        ON captures (deleted_at) WHERE deleted_at IS NOT NULL`,

      `CREATE TABLE detected_items (
        id TEXT PRIMARY KEY,
        capture_id TEXT NOT NULL REFERENCES captures (id) ON DELETE CASCADE,
        kind TEXT NOT NULL,
        start_index INTEGER NOT NULL,
        end_index INTEGER NOT NULL,
        created_at TEXT NOT NULL,
        pinned_at TEXT,
        deleted_at TEXT,
        label TEXT,
        value TEXT NOT NULL,
        normalized TEXT NOT NULL,
        search_text TEXT NOT NULL,
        UNIQUE (capture_id, kind, normalized)
      )`,
      `CREATE INDEX detected_items_by_order
        ON detected_items (pinned_at DESC, created_at DESC, capture_id, start_index)
        WHERE deleted_at IS NULL`,
      `CREATE INDEX detected_items_by_kind
        ON detected_items (kind, pinned_at DESC, created_at DESC, capture_id, start_index)
        WHERE deleted_at IS NULL`,
      `CREATE INDEX detected_items_by_capture
        ON detected_items (capture_id, start_index, end_index)
        WHERE deleted_at IS NULL`,
      `CREATE INDEX detected_items_by_deletion
        ON detected_items (deleted_at) WHERE deleted_at IS NOT NULL`,
    ],
  },
];
