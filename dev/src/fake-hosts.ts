/** Saved settings hold these names and no loopback port, so they stay valid in every stack that opens the database. */
export const FAKE_HOSTS = {
  imap: 'imap.kestrel.example',
  smtp: 'smtp.kestrel.example',
  calendar: 'calendar.kestrel.example',
  signOn: 'sso.kestrel.example',
};
