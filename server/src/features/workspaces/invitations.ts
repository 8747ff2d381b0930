import {
  ApiError,
  type EmptyOutput,
  type Input,
  INVITATION_LIFETIME_DAYS,
  type Member,
  type Output,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { upsertUser } from '#features/auth/users';
import { type Clock, DAY_MS, getOffsetTime } from '#infrastructure/clock';
import type { MemberContext, UserContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { buildSearchVector } from '#infrastructure/full-text/search-vector';
import { enqueueJob } from '#infrastructure/jobs/job';

import { deactivateMember } from './deactivate-member';
import { deriveDisplayName } from './display-name';
import { invitationEmailJob } from './invitation-email';
import { publishMemberChange } from './member-events';
import { buildOwnMemberCondition, lockWorkspaceMembers, requireMember } from './member-queries';

export function inviteMembers(context: MemberContext, input: Input<'inviteMembers'>): Promise<Output<'inviteMembers'>> {
  const { clock, database, member: inviter } = context;
  return database.runTransaction(async (transaction) => {
    await lockWorkspaceMembers(transaction, inviter.workspaceId);
    const members: Member[] = [];
    const skippedEmails: string[] = [];

    for (const email of new Set(input.emails)) {
      const userId = await upsertUser(transaction, email, clock.getCurrentTime());
      const displayName = deriveDisplayName(email);
      const invitee = await transaction.queryOptionalRow<{ id: string }>(sql`
        INSERT INTO members (workspace_id, user_id, display_name, search_vector, role, status, invited_by,
          invitation_expires_at, created_at)
        VALUES (${inviter.workspaceId}, ${userId}, ${displayName}, ${buildSearchVector(displayName)}, ${input.role},
          'invited', ${inviter.id}, ${getExpiryTime(clock)}, ${clock.getCurrentTime()})
        ON CONFLICT DO NOTHING
        RETURNING id`);
      if (invitee) {
        await enqueueJob(transaction, invitationEmailJob, { memberId: invitee.id });
        members.push(await requireMember(transaction, inviter.workspaceId, invitee.id));
      } else {
        skippedEmails.push(email);
      }
    }

    // All invitees have the same viewers, and one event refreshes the whole member list.
    if (members[0]) await publishMemberChange(context, transaction, members[0].id);
    return { members, skippedEmails };
  });
}

export function resendInvitation(context: MemberContext, { memberId }: Input<'resendInvitation'>): Promise<Member> {
  return context.database.runTransaction(async (transaction) => {
    const invitee = await lockInvitee(transaction, context.member.workspaceId, memberId);
    const expiresAt = getExpiryTime(context.clock);
    await transaction.executeStatement(sql`
      UPDATE members SET invited_by = ${context.member.id}, invitation_expires_at = ${expiresAt} WHERE id = ${memberId}`);
    await enqueueJob(transaction, invitationEmailJob, { memberId });
    await publishMemberChange(context, transaction, memberId);
    return { ...invitee, invitationExpiresAt: expiresAt.toISOString() };
  });
}

export function revokeInvitation(
  context: MemberContext,
  { memberId }: Input<'revokeInvitation'>,
): Promise<EmptyOutput> {
  return context.database.runTransaction(async (transaction) => {
    const invitee = await lockInvitee(transaction, context.member.workspaceId, memberId);
    await deactivateMember(context, transaction, invitee);
    return {};
  });
}

export function acceptInvitation(context: UserContext, input: Input<'acceptInvitation'>): Promise<Member> {
  const { clock, database, session } = context;
  return database.runTransaction(async (transaction) => {
    // An active row matches too, so that a retry after a lost response succeeds.
    const membership = await transaction.queryOptionalRow<{ workspaceId: string }>(sql`
      UPDATE members SET status = 'active', invitation_expires_at = NULL, display_name = ${input.displayName},
        search_vector = ${buildSearchVector(input.displayName)}
      WHERE id = ${input.memberId} AND ${buildOwnMemberCondition(session)}
        AND (status = 'active' OR invitation_expires_at > ${clock.getCurrentTime()})
      RETURNING workspace_id`);
    if (!membership) {
      throw new ApiError('not_found', 'This invitation has expired or was withdrawn. Ask an admin for a new one.');
    }
    await publishMemberChange(context, transaction, input.memberId);
    return requireMember(transaction, membership.workspaceId, input.memberId);
  });
}

async function lockInvitee(transaction: Transaction, workspaceId: string, memberId: string): Promise<Member> {
  await lockWorkspaceMembers(transaction, workspaceId);
  // acceptInvitation locks only the member's row.
  await transaction.executeStatement(sql`
    SELECT FROM members WHERE workspace_id = ${workspaceId} AND id = ${memberId} FOR NO KEY UPDATE`);
  const member = await requireMember(transaction, workspaceId, memberId);
  if (member.status !== 'invited') throw new ApiError('conflict', `${member.displayName} has already joined.`);
  return member;
}

function getExpiryTime(clock: Clock): Date {
  return getOffsetTime(clock, INVITATION_LIFETIME_DAYS * DAY_MS);
}
