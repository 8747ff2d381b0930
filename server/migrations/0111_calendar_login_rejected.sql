ALTER TABLE calendar_connections RENAME COLUMN is_login_refused TO is_login_rejected;
