import type { DemoCompany } from './company';
import { connectDemoCalendar } from '../calendar-actors';

export async function seedCalendar({ stack, members, setClockMinutesAgo }: DemoCompany): Promise<void> {
  setClockMinutesAgo(0);
  await Promise.all([members.ingrid, members.omar, members.sofia].map((member) => connectDemoCalendar(member)));
  // The first sync is a job, which must read the clock before the next step moves it back.
  await stack.waitForJobs();
}
