import { seedAgents } from './agents';
import { seedCalendar } from './calendar';
import { seedChats } from './chats';
import { createDemoCompany, type DemoCompany, seedInvitation } from './company';
import { seedDocuments } from './documents';
import { seedMail } from './mail';
import { seedPolicies } from './policies';
import { seedSignOn } from './sign-on';
import { seedSignatures } from './signatures';
import { seedWork } from './work';
import { type DevStack, startDevStack } from '../dev-stack';
import type { ServerData } from '../server-data';

/**
 * In order: a step may use the records of earlier steps. The audit log is sorted by insertion, so the dates of the
 * sign-on, the invoice template, the policy and the invitation must ascend.
 */
const SEED_STEPS: ((company: DemoCompany, stack: DevStack) => Promise<void>)[] = [
  seedSignOn,
  seedChats,
  seedDocuments,
  seedSignatures,
  seedWork,
  seedMail,
  seedCalendar,
  seedPolicies,
  seedInvitation,
  seedAgents,
];

/** Fills the empty `data` through the API of a server that runs only for the seed. */
export async function seedDemoCompany(data: ServerData): Promise<void> {
  const stack = await startDevStack(data);
  try {
    const company = await createDemoCompany(stack);
    for (const runSeedStep of SEED_STEPS) await runSeedStep(company, stack);
    await stack.waitForJobs();
  } finally {
    await stack.stop();
  }
}
