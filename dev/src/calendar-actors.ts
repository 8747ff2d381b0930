import type { CalendarConnection } from '@paraph/api-schema';

import type { MemberActor } from './api-actors';
import { FAKE_HOSTS } from './fake-hosts';

/** The fake CalDAV server accepts this password for every user name. A demo person's address has their events. */
export const CALDAV_LOGIN = { address: `https://${FAKE_HOSTS.calendar}`, password: 'kestrel' };

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

export function connectDemoCalendar(actor: MemberActor, username = actor.email): Promise<CalendarConnection> {
  return actor.api.connectCalendar({ protocol: 'caldav', ...CALDAV_LOGIN, username, timeZone });
}

export function connectIcsAddress(actor: MemberActor, address: string): Promise<CalendarConnection> {
  return actor.api.connectCalendar({ protocol: 'ics', address, timeZone });
}
