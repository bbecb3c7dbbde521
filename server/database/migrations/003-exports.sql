CREATE TABLE exports (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  file_name TEXT NOT NULL,
  mime_type TEXT NOT NULL,
  size INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  -- Last, so that listing never reads past it.
  bytes BLOB NOT NULL
) STRICT;

CREATE INDEX exports_by_user ON exports (user_id);
