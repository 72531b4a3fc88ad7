import { SEARCH_SCHEMA } from "@/lib/search/searchIndex"

/** What screens display: the server's state with this device's queued changes applied. */
const DISPLAYED_TABLES = `
  CREATE TABLE notes (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    title TEXT,
    media_id TEXT,
    source_id TEXT,
    speaker TEXT,
    chapter TEXT,
    page_reference TEXT,
    specialty_ids TEXT NOT NULL,
    science_ids TEXT NOT NULL,
    ocr_used INTEGER NOT NULL,
    conflict_of_id TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    -- Browse's sort keys, derived from title, chapter ('' for none) and page_reference.
    title_key TEXT,
    chapter_key TEXT NOT NULL,
    page_key TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX notes_by_date ON notes (created_at);
  CREATE INDEX notes_by_update ON notes (updated_at);
  CREATE INDEX notes_by_type ON notes (type, created_at);
  CREATE INDEX notes_by_source ON notes (source_id, created_at);
  CREATE INDEX notes_by_speaker ON notes (speaker, created_at);
  CREATE INDEX notes_by_chapter ON notes (chapter, created_at);
  CREATE INDEX notes_by_title ON notes (title_key) WHERE title_key IS NOT NULL;
  CREATE INDEX notes_by_page ON notes (source_id, chapter_key, page_key, created_at)
    WHERE source_id IS NOT NULL;
  CREATE INDEX notes_without_title ON notes (created_at) WHERE title IS NULL;
  CREATE INDEX notes_by_media ON notes (media_id) WHERE media_id IS NOT NULL;
  CREATE INDEX notes_by_original ON notes (conflict_of_id) WHERE conflict_of_id IS NOT NULL;
  CREATE INDEX notes_without_specialty ON notes (created_at) WHERE specialty_ids = '[]';

  CREATE TABLE media (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    duration_sec INTEGER,
    waveform TEXT,
    is_uploaded INTEGER NOT NULL DEFAULT 0,
    local_path TEXT,
    stored_at TEXT
  );

  CREATE TABLE sources (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL,
    kind TEXT,
    author TEXT,
    isbn TEXT,
    created_at TEXT NOT NULL
  );
  CREATE INDEX sources_by_name ON sources (name_key, id);

  CREATE TABLE sciences (id TEXT PRIMARY KEY, specialty_id TEXT NOT NULL, name TEXT NOT NULL);

  CREATE TABLE series (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    note_ids TEXT NOT NULL
  );

  -- source_id is '' for a chapter that was entered without a source.
  CREATE TABLE chapter_suggestions (
    source_id TEXT NOT NULL,
    text TEXT NOT NULL,
    last_used TEXT NOT NULL,
    PRIMARY KEY (source_id, text)
  ) WITHOUT ROWID;

  CREATE TABLE preferences (id TEXT PRIMARY KEY, theme TEXT NOT NULL, text_scale REAL NOT NULL);
`

/** A table with one row for each element of the JSON array `notes.<column>s`, kept by triggers. */
function createNoteLinkTable(table: string, column: string): string {
  const insertLinks = `
    INSERT INTO ${table} SELECT DISTINCT value, new.created_at, new.row_id FROM json_each(new.${column}s);`
  const deleteLinks = `
    DELETE FROM ${table}
    WHERE ${column} IN (SELECT value FROM json_each(old.${column}s))
      AND created_at = old.created_at AND note_row_id = old.row_id;`
  return `
    CREATE TABLE ${table} (
      ${column} TEXT NOT NULL,
      created_at TEXT NOT NULL,
      note_row_id INTEGER NOT NULL,
      PRIMARY KEY (${column}, created_at, note_row_id)
    ) WITHOUT ROWID;
    CREATE TRIGGER ${table}_insert AFTER INSERT ON notes BEGIN ${insertLinks} END;
    CREATE TRIGGER ${table}_delete AFTER DELETE ON notes BEGIN ${deleteLinks} END;
    CREATE TRIGGER ${table}_update AFTER UPDATE OF ${column}s, created_at ON notes
    BEGIN ${deleteLinks} ${insertLinks} END;
  `
}

/** The elements of `series.note_ids`. Deleted notes keep their rows, so join it with `notes`. */
const SERIES_NOTES = `
  CREATE TABLE series_notes (
    series_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    note_id TEXT NOT NULL,
    PRIMARY KEY (series_id, position)
  ) WITHOUT ROWID;
  CREATE INDEX series_notes_by_note ON series_notes (note_id);
  CREATE TRIGGER series_notes_insert AFTER INSERT ON series BEGIN
    INSERT INTO series_notes SELECT new.id, key, value FROM json_each(new.note_ids);
  END;
  CREATE TRIGGER series_notes_delete AFTER DELETE ON series BEGIN
    DELETE FROM series_notes WHERE series_id = old.id;
  END;
  CREATE TRIGGER series_notes_update AFTER UPDATE OF note_ids ON series BEGIN
    DELETE FROM series_notes WHERE series_id = old.id;
    INSERT INTO series_notes SELECT new.id, key, value FROM json_each(new.note_ids);
  END;
`

const SYNC_TABLES = `
  CREATE TABLE sync_state (
    cursor INTEGER NOT NULL DEFAULT 0,
    clock_offset_ms INTEGER NOT NULL DEFAULT 0,
    last_synced_at TEXT
  );
  INSERT INTO sync_state DEFAULT VALUES;

  -- The newest server state of each record. deferred_record holds it while the record is queued.
  CREATE TABLE server_records (
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    change_timestamp INTEGER NOT NULL,
    version INTEGER NOT NULL,
    deferred_record TEXT,
    PRIMARY KEY (kind, record_id)
  ) WITHOUT ROWID;

  -- The queue. fields is NULL for a DELETE.
  CREATE TABLE mutations (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    mutation_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    base_version INTEGER NOT NULL,
    queued_at TEXT NOT NULL,
    is_sent INTEGER NOT NULL,
    error_code TEXT,
    media_id TEXT AS (fields ->> 'mediaId') STORED,
    dependency_ids TEXT NOT NULL,
    fields TEXT
  );
  CREATE INDEX mutations_by_record ON mutations (record_id, kind);
  CREATE INDEX mutations_by_media ON mutations (media_id) WHERE media_id IS NOT NULL;
  CREATE INDEX queued_uploads ON mutations (sequence) WHERE kind = 'media';
  CREATE INDEX failed_mutations ON mutations (sequence) WHERE error_code IS NOT NULL;

  CREATE TABLE drafts (
    note_id TEXT PRIMARY KEY,
    base_version INTEGER NOT NULL,
    -- Both describe the note that was opened, and are NULL for a new one.
    created_at TEXT,
    conflict_of_id TEXT,
    original TEXT NOT NULL,
    content TEXT NOT NULL
  );

  -- A recording or a photo picker in progress. A row that outlives its process is recovered.
  CREATE TABLE pending_captures (
    id TEXT PRIMARY KEY,
    note_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    checkpoint TEXT NOT NULL
  );

  CREATE TABLE undo_records (
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    base_version INTEGER NOT NULL,
    fields TEXT NOT NULL,
    PRIMARY KEY (kind, record_id)
  );
`

/** The entry at index N migrates a database from `user_version` N to N + 1. */
export const MIGRATIONS: string[] = [
  [
    DISPLAYED_TABLES,
    createNoteLinkTable("note_sciences", "science_id"),
    createNoteLinkTable("note_specialties", "specialty_id"),
    SERIES_NOTES,
    SYNC_TABLES,
    SEARCH_SCHEMA,
  ].join(""),
]
