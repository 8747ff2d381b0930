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
import type { RateLimit } from '#infrastructure/rate-limiter';

import { appendAuditEvent } from './audit-log';
import { deactivateMember } from './deactivate-member';
import { deriveDisplayName } from './display-name';
import { invitationEmailJob } from './invitation-email';
import { publishMemberChange } from './member-events';
import { buildOwnMemberCondition, lockWorkspaceMembers, requireMember, SELECT_MEMBERS } from './member-queries';

// Counted per user, so that creating more workspaces does not raise it.
const INVITATIONS_PER_USER: RateLimit = { name: 'invitations', maxAttempts: 2500, windowMinutes: 60 };
const RESENDS_PER_INVITATION: RateLimit = { name: 'invitation-resends', maxAttempts: 5, windowMinutes: 60 };

export async function inviteMembers(
  context: MemberContext,
  input: Input<'inviteMembers'>,
): Promise<Output<'inviteMembers'>> {
  const { clock, database, member: inviter, rateLimiter, session } = context;
  await rateLimiter.consumeAttempt(INVITATIONS_PER_USER, session.userId, input.emails.length);
  return database.runTransaction(async (transaction) => {
    await lockWorkspaceMembers(transaction, inviter.workspaceId);
    const members: Member[] = [];
    const skippedEmails: string[] = [];

    for (const email of new Set(input.emails)) {
      const userId = await upsertUser(transaction, email, clock.getCurrentTime());
      const displayName = input.displayNames?.[email] ?? deriveDisplayName(email);
      const invitee = await transaction.queryOptionalRow<{ id: string }>(sql`
        INSERT INTO members (workspace_id, user_id, display_name, search_vector, role, status, invited_by,
          invitation_expires_at, created_at)
        VALUES (${inviter.workspaceId}, ${userId}, ${displayName}, ${buildSearchVector(displayName)}, ${input.role},
          'invited', ${inviter.id}, ${getExpiryTime(clock)}, ${clock.getCurrentTime()})
        ON CONFLICT DO NOTHING
        RETURNING id`);
      if (invitee) {
        await enqueueJob(transaction, invitationEmailJob, { memberId: invitee.id });
        await appendAuditEvent(context, transaction, {
          action: 'member.invited',
          memberId: invitee.id,
          role: input.role,
        });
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

export async function resendInvitation(
  context: MemberContext,
  { memberId }: Input<'resendInvitation'>,
): Promise<Member> {
  await context.rateLimiter.consumeAttempt(RESENDS_PER_INVITATION, `${context.member.workspaceId}/${memberId}`);
  return context.database.runTransaction(async (transaction) => {
    const invitee = await lockInvitee(transaction, context.member.workspaceId, memberId);
    const expiresAt = getExpiryTime(context.clock);
    await transaction.executeStatement(sql`
      UPDATE members SET invited_by = ${context.member.id}, invitation_expires_at = ${expiresAt} WHERE id = ${memberId}`);
    await enqueueJob(transaction, invitationEmailJob, { memberId });
    await appendAuditEvent(context, transaction, { action: 'member.invitation_resent', memberId });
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
    await appendAuditEvent(context, transaction, { action: 'member.invitation_revoked', memberId });
    return {};
  });
}

export function acceptInvitation(
  context: UserContext,
  { memberId, displayName }: Input<'acceptInvitation'>,
): Promise<Member> {
  const { clock, database, session } = context;
  return database.runTransaction(async (transaction) => {
    // An active row matches too, so that a retry after a lost response succeeds.
    const invitee = await transaction.queryOptionalRow<Member>(sql`
      ${SELECT_MEMBERS}
      WHERE members.id = ${memberId} AND ${buildOwnMemberCondition(session)}
        AND (status = 'active' OR invitation_expires_at > ${clock.getCurrentTime()})
      FOR NO KEY UPDATE OF members`);
    if (!invitee) {
      throw new ApiError('not_found', 'This invitation has expired or was withdrawn. Ask an admin for a new one.');
    }

    await transaction.executeStatement(sql`
      UPDATE members SET status = 'active', invitation_expires_at = NULL, display_name = ${displayName},
        search_vector = ${buildSearchVector(displayName)}
      WHERE id = ${memberId}`);
    if (invitee.status === 'invited') {
      const memberContext = { ...context, member: invitee };
      await appendAuditEvent(memberContext, transaction, { action: 'member.joined', memberId, role: invitee.role });
    }
    await publishMemberChange(context, transaction, memberId);
    return requireMember(transaction, invitee.workspaceId, memberId);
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
