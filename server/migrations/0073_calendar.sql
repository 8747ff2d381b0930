CREATE TABLE calendar_connections (
  -- Derived from the member, address and user name, so that connecting twice gives one row.
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL,
  member_id uuid NOT NULL,
  protocol text NOT NULL CHECK (protocol IN ('caldav', 'ics')),
  name text NOT NULL,
  host text NOT NULL,
  -- Null for ICS: such an address is a secret, so it is only in encrypted_source.
  address text,
  username text NOT NULL,
  encrypted_source bytea NOT NULL,
  time_zone text NOT NULL,
  status text NOT NULL CHECK (status IN ('syncing', 'synced', 'failed')),
  failure_message text,
  -- Stops the periodic sync, because repeating a refused password can lock the account.
  is_login_refused boolean NOT NULL DEFAULT false,
  skipped_event_count integer NOT NULL DEFAULT 0,
  content_hash text,
  synced_at timestamptz,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (workspace_id, member_id) REFERENCES members (workspace_id, id)
);
CREATE INDEX ON calendar_connections (member_id);

-- The text of an event, which all occurrences of a series share.
CREATE TABLE calendar_event_contents (
  connection_id uuid NOT NULL REFERENCES calendar_connections ON DELETE CASCADE,
  content_index integer NOT NULL,
  title text NOT NULL,
  location text,
  description text,
  join_url text,
  recurrence text,
  attendees jsonb NOT NULL,
  attendee_count integer NOT NULL,
  PRIMARY KEY (connection_id, content_index)
);

CREATE TABLE calendar_occurrences (
  -- Derived from the connection, UID and original start, so that it survives a sync.
  id uuid PRIMARY KEY,
  connection_id uuid NOT NULL REFERENCES calendar_connections ON DELETE CASCADE,
  content_index integer NOT NULL,
  -- An all-day event has no time zone: its dates are stored as midnight UTC.
  is_all_day boolean NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL
);
CREATE INDEX ON calendar_occurrences (connection_id, starts_at, ends_at);
