import { ApiError, createFieldError, hasAccess, type Member, type Role } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { Transaction } from '#infrastructure/database/database';

import { requireMember } from './member-queries';

// Each assertion needs the lock of lockWorkspaceMembers.

export async function assertNotLastAdmin(transaction: Transaction, member: Member): Promise<void> {
  const otherAdmin = await transaction.queryOptionalRow(sql`
    SELECT id FROM members
    WHERE workspace_id = ${member.workspaceId} AND role = 'admin' AND status = 'active' AND id <> ${member.id}
    LIMIT 1`);
  if (!otherAdmin) throw new ApiError('conflict', 'A workspace needs an admin. Make someone else an admin first.');
}

export async function assertRoleAssignable(transaction: Transaction, member: Member, role: Role): Promise<void> {
  if (hasAccess(member.role, 'staff') !== hasAccess(role, 'staff')) {
    throw createFieldError('role', 'A role can’t change between partner and staff. Remove them and invite them again.');
  }
  if (role !== 'admin') await assertNotLastAdmin(transaction, member);
  if (hasAccess(role, 'manager')) return;

  const report = await transaction.queryOptionalRow(sql`
    SELECT id FROM members WHERE manager_id = ${member.id} AND status <> 'removed' LIMIT 1`);
  if (report) {
    throw new ApiError('conflict', `People still report to ${member.displayName}. Give them another manager first.`);
  }
}

export async function assertManagerAssignable(
  transaction: Transaction,
  member: Member,
  managerId: string,
): Promise<void> {
  if (member.role === 'partner') throw createFieldError('managerId', 'A partner has no manager.');

  const manager = await requireMember(transaction, member.workspaceId, managerId);
  if (!hasAccess(manager.role, 'manager')) throw createFieldError('managerId', 'Choose a manager or an admin.');
  if (manager.id === member.id) throw createFieldError('managerId', 'Nobody can be their own manager.');

  const reportIds = await transaction.queryColumn<string>(sql`SELECT team_member_ids(${member.id})`);
  if (reportIds.includes(manager.id)) {
    throw createFieldError('managerId', `${manager.displayName} already reports to ${member.displayName}.`);
  }
}
