import type { DemoCompany } from './company';
import { enableSignOn } from '../sign-on-actors';

export async function seedSignOn({ members, setClockDaysAgo }: DemoCompany): Promise<void> {
  setClockDaysAgo(45, '11:30');
  await enableSignOn(members.ingrid, { name: 'kestrel' });
}
