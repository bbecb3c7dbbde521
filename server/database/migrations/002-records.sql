-- Palettes, collections and saved items share a table, so that a pull is one index range.
-- The owner is part of every key: the same id under another account is another record.
CREATE TABLE records (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  -- When the server stored it, in milliseconds; strictly increasing within an account.
  stamp INTEGER NOT NULL,
  -- JSON, as the API returns it.
  record TEXT NOT NULL,
  -- JSON that only merging reads.
  history TEXT NOT NULL,
  PRIMARY KEY (user_id, kind, id)
) STRICT;

CREATE UNIQUE INDEX records_by_stamp ON records (user_id, stamp);
