import { idSchema, INVITATION_LIFETIME_DAYS } from '@paraph/api-schema';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { buildAppLink } from '#infrastructure/app-links';
import type { ServiceContext } from '#infrastructure/context';
import { defineJob } from '#infrastructure/jobs/job';
import { renderEmail } from '#infrastructure/mailer/email-layout';

export const invitationEmailJob = defineJob({
  name: 'send-invitation-email',
  payloadSchema: z.object({ memberId: idSchema }),
});

interface InvitationRow {
  email: string;
  inviterName: string;
  workspaceId: string;
  workspaceName: string;
}

export async function sendInvitationEmail(context: ServiceContext, { memberId }: { memberId: string }): Promise<void> {
  const invitation = await context.database.queryOptionalRow<InvitationRow>(sql`
    SELECT users.email, inviter.display_name AS inviter_name, invitee.workspace_id, workspaces.name AS workspace_name
    FROM members invitee
    JOIN users ON users.id = invitee.user_id
    JOIN members inviter ON inviter.id = invitee.invited_by
    JOIN workspaces ON workspaces.id = invitee.workspace_id
    WHERE invitee.id = ${memberId} AND invitee.status = 'invited'`);
  if (!invitation) return;

  const { email, inviterName, workspaceId, workspaceName } = invitation;
  await context.mailer.sendEmail(
    renderEmail({
      to: email,
      subject: `${inviterName} invited you to ${workspaceName} on Paraph`,
      heading: `Join ${workspaceName}`,
      paragraphs: [
        `${inviterName} invited you to ${workspaceName} on Paraph, the app for your chats, approvals and signatures.`,
        `Open Paraph on your phone and sign in with ${email} to accept.`,
      ],
      action: { label: 'Open Paraph', url: buildAppLink(context.configuration, workspaceId) },
      footnote: `This invitation is valid for ${INVITATION_LIFETIME_DAYS} days.`,
    }),
  );
}
