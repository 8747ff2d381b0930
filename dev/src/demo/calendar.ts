import type { DemoCompany } from './company';
import { connectDemoCalendar } from '../calendar-actors';

export async function seedCalendar({ members, setClockMinutesAgo }: DemoCompany): Promise<void> {
  setClockMinutesAgo(0);
  await Promise.all([members.ingrid, members.omar, members.sofia].map((member) => connectDemoCalendar(member)));
}
