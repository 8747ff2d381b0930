import { seedChats } from './chats';
import { createDemoCompany, type DemoCompany } from './company';
import { startDevStack } from '../dev-stack';
import type { ServerData } from '../server-data';

/** In order: a step may use the records of earlier steps. */
const SEED_STEPS: ((company: DemoCompany) => Promise<void>)[] = [seedChats];

/** Fills the empty `data` through the API of a server that runs only for the seed. */
export async function seedDemoCompany(data: ServerData): Promise<void> {
  const stack = await startDevStack(data);
  try {
    const company = await createDemoCompany(stack);
    for (const runSeedStep of SEED_STEPS) await runSeedStep(company);
    await stack.waitForJobs();
  } finally {
    await stack.stop();
  }
}
