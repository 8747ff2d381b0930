import type { Role } from '@paraph/api-schema';

export interface DemoPerson {
  displayName: string;
  email: string;
  role: Role;
}

/** An e-bike maker in Utrecht. It buys battery packs from Voltaro Cells, and ships with Meridian Freight. */
export const DEMO_WORKSPACE = { name: 'Kestrel Cycles', country: 'NL' } as const;

export const DEMO_PEOPLE = {
  /** Managing director. */
  ingrid: { displayName: 'Ingrid Vermeer', email: 'ingrid@kestrel.example', role: 'admin' },
  /** Head of operations. */
  omar: { displayName: 'Omar Haddad', email: 'omar@kestrel.example', role: 'manager' },
  /** Head of finance. */
  helen: { displayName: 'Helen Okafor', email: 'helen@kestrel.example', role: 'manager' },
  /** Buyer. */
  sofia: { displayName: 'Sofia Marchetti', email: 'sofia@kestrel.example', role: 'employee' },
  /** Logistics planner. */
  bram: { displayName: 'Bram de Wit', email: 'bram@kestrel.example', role: 'employee' },
  /** Product engineer. */
  yuki: { displayName: 'Yuki Tanabe', email: 'yuki@kestrel.example', role: 'employee' },
  /** Accountant. */
  pawel: { displayName: 'Paweł Zieliński', email: 'pawel@kestrel.example', role: 'employee' },
  /** Legal counsel. */
  claire: { displayName: 'Claire Dubois', email: 'claire@kestrel.example', role: 'employee' },
  /** Account manager at Voltaro Cells. */
  viktor: { displayName: 'Viktor Lindqvist', email: 'viktor@voltaro.example', role: 'partner' },
  /** Dispatcher at Meridian Freight. */
  amara: { displayName: 'Amara Diallo', email: 'amara@meridian.example', role: 'partner' },
} satisfies Record<string, DemoPerson>;

export type DemoPersonKey = keyof typeof DEMO_PEOPLE;

export const DEMO_TEAMS: { manager: DemoPersonKey; reports: DemoPersonKey[] }[] = [
  { manager: 'ingrid', reports: ['omar', 'helen', 'claire'] },
  { manager: 'omar', reports: ['sofia', 'bram', 'yuki'] },
  { manager: 'helen', reports: ['pawel'] },
];

/** Invited, and has not accepted yet. */
export const DEMO_INVITEE_EMAIL = 'noor.bakker@kestrel.example';

/** One login for each role, which `npm run dev` prints. */
export const DEMO_LOGINS: DemoPerson[] = [DEMO_PEOPLE.ingrid, DEMO_PEOPLE.omar, DEMO_PEOPLE.sofia, DEMO_PEOPLE.viktor];
