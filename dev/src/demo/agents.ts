import type { DemoCompany } from './company';
import { seedPolicies } from './policies';

export async function seedAgents(company: DemoCompany): Promise<void> {
  await seedPolicies(company);
}
