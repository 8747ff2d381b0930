import type { DemoCompany } from './company';
import { connectMailbox } from '../mail-actors';

/** The other staff have an account with an empty inbox, which they have not connected. */
export async function seedMail({ members, setClockMinutesAgo }: DemoCompany): Promise<void> {
  setClockMinutesAgo(0);
  await Promise.all([members.ingrid, members.omar, members.sofia].map((member) => connectMailbox(member)));
}
