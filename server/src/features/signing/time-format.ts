// The parties are in different time zones, so certificates, e-mails and public pages use UTC.
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { timeStyle: 'medium', timeZone: 'UTC' });

/** Returns a date such as `8 January 2027`. */
export function formatUtcDate(time: string | Date): string {
  return DATE_FORMAT.format(new Date(time));
}

/** Returns a time such as `8 January 2027, 09:41:07 UTC`. */
export function formatUtcTime(time: string | Date): string {
  return `${formatUtcDate(time)}, ${TIME_FORMAT.format(new Date(time))} UTC`;
}
