import { endpoints, type Output } from '@paraph/api-schema';
import { z } from 'zod';

import { formatCount } from '@/lib/format/text';

import { parseEmailList } from './email-list';

const { emails: emailsSchema, role: roleSchema } = endpoints.inviteMembers.input.shape;

export const invitationFormSchema = z.object({
  emails: z
    .string()
    .transform((text, context) => {
      const { emails, invalidEntries } = parseEmailList(text);
      if (invalidEntries[0]) context.addIssue(`“${invalidEntries[0]}” is not an e-mail address.`);
      return emails;
    })
    .pipe(emailsSchema),
  role: roleSchema,
});

export function describeInvitationResult({ members, skippedEmails }: Output<'inviteMembers'>): string {
  if (members.length === 0) return 'Everyone on the list is already invited or a member';
  const summary = `${formatCount(members.length, 'invitation')} sent`;
  return skippedEmails.length > 0 ? `${summary}; ${skippedEmails.length} already invited or a member` : summary;
}
