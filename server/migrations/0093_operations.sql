-- A process renews the row of each job that it is running. job_id is an id in graphile_worker.jobs.
CREATE TABLE job_heartbeats (
  job_id bigint PRIMARY KEY,
  recorded_at timestamptz NOT NULL
);

-- Objects that may be in storage without a row in attachments: writes in progress, and deletions that have not finished.
CREATE TABLE pending_object_deletions (
  object_key text PRIMARY KEY,
  due_at timestamptz NOT NULL
);
