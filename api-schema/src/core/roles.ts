import { z } from 'zod';

import type { AccessLevel } from './endpoint';

export const roleSchema = z.enum(['employee', 'manager', 'admin', 'partner'], 'Choose a role.');
export type Role = z.infer<typeof roleSchema>;

export type MemberAccessLevel = Exclude<AccessLevel, 'public' | 'user'>;

const ROLES_BY_ACCESS_LEVEL: Record<MemberAccessLevel, Role[]> = {
  member: ['partner', 'employee', 'manager', 'admin'],
  staff: ['employee', 'manager', 'admin'],
  manager: ['manager', 'admin'],
  admin: ['admin'],
};

export function hasAccess(role: Role, accessLevel: MemberAccessLevel): boolean {
  return ROLES_BY_ACCESS_LEVEL[accessLevel].includes(role);
}
