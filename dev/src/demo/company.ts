import { MINUTE_MS } from '@paraph/server/infrastructure/clock';

import {
  DEMO_INVITEE_EMAIL,
  DEMO_PEOPLE,
  DEMO_TEAMS,
  DEMO_WORKSPACE,
  type DemoPerson,
  type DemoPersonKey,
} from './people';
import { addMember, createWorkspace, enterWorkspace, inviteMember, type MemberActor, signInUser } from '../api-actors';
import type { DevStack } from '../dev-stack';

const WORKSPACE_AGE_DAYS = 60;

export type DemoMembers = Record<DemoPersonKey, MemberActor>;

export interface DemoCompany {
  stack: DevStack;
  members: DemoMembers;
  /** Moves the server's clock to the local `time` (`HH:MM`) of the day `dayCount` days ago; 1 is yesterday. */
  setClockDaysAgo(dayCount: number, time: string): void;
  /** For today's data: a fixed time of day could be in the future. */
  setClockMinutesAgo(minuteCount: number): void;
}

/** Creates the workspace, its members and their reporting lines. */
export async function createDemoCompany(stack: DevStack): Promise<DemoCompany> {
  stack.clock.setTime(getPastTime(WORKSPACE_AGE_DAYS, '09:00'));
  const admin = await createWorkspace(stack, { ...DEMO_WORKSPACE, ...DEMO_PEOPLE.ingrid });
  const company = await buildDemoCompany(stack, async (person) =>
    person.email === admin.email ? admin : addMember(stack, admin, person),
  );

  for (const { manager, reports } of DEMO_TEAMS) {
    const managerId = company.members[manager].id;
    for (const report of reports) await admin.api.updateMember({ memberId: company.members[report].id, managerId });
  }
  return company;
}

export async function seedInvitation({ members, setClockDaysAgo }: DemoCompany): Promise<void> {
  setClockDaysAgo(2, '14:10');
  await inviteMember(members.ingrid, { email: DEMO_INVITEE_EMAIL });
}

/** Signs in every member of a company that is already seeded. */
export function signInDemoCompany(stack: DevStack): Promise<DemoCompany> {
  return buildDemoCompany(stack, async ({ email }) => {
    const user = await signInUser(stack, email);
    const { memberships } = await user.api.getAccount({});
    if (!memberships[0]) throw new Error(`email ${email} has no membership`);
    return enterWorkspace(user, memberships[0].workspace.id);
  });
}

async function buildDemoCompany(
  stack: DevStack,
  createActor: (person: DemoPerson) => Promise<MemberActor>,
): Promise<DemoCompany> {
  const memberEntries = await Promise.all(
    Object.entries(DEMO_PEOPLE).map(async ([key, person]) => [key, await createActor(person)]),
  );
  return {
    stack,
    members: Object.fromEntries(memberEntries) as DemoMembers,
    setClockDaysAgo: (dayCount, time) => stack.clock.setTime(getPastTime(dayCount, time)),
    setClockMinutesAgo: (minuteCount) => stack.clock.setTime(new Date(Date.now() - minuteCount * MINUTE_MS)),
  };
}

function getPastTime(dayCount: number, time: string): Date {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const today = new Date();
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() - dayCount, hours, minutes);
}
