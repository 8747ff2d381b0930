import type { DemoCompany } from './company';
import { enableSignOn } from '../sign-on-actors';

export async function seedSignOn({ members }: DemoCompany): Promise<void> {
  await enableSignOn(members.ingrid, { name: 'kestrel' });
}
