-- The member's local date on which reminders were last created, so that each day has one round.
CREATE TABLE daily_reminders (
  member_id uuid PRIMARY KEY REFERENCES members,
  reminded_on date NOT NULL
);
