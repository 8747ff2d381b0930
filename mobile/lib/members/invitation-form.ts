import { endpoints, type Output, type RequestInput, roleSchema } from '@paraph/api-schema';
import { z } from 'zod';

import { formatCount } from '@/lib/format/text';

import { parseDisplayNames, parseEmailList } from './email-list';

export const invitationFormSchema = z
  .object({ emails: z.string(), role: roleSchema })
  .transform(({ emails: text, role }, context): RequestInput<'inviteMembers'> => {
    const { emails, invalidEntries } = parseEmailList(text);
    if (invalidEntries[0]) {
      context.addIssue({
        code: 'custom',
        path: ['emails'],
        message: `“${invalidEntries[0]}” is not an e-mail address.`,
      });
    }
    return { emails, displayNames: parseDisplayNames(text), role };
  })
  .pipe(endpoints.inviteMembers.input);

export function describeInvitationResult({ members, skippedEmails }: Output<'inviteMembers'>): string {
  if (members.length === 0) return 'Everyone on the list is already invited or a member';
  const summary = `${formatCount(members.length, 'invitation')} sent`;
  return skippedEmails.length > 0 ? `${summary}; ${skippedEmails.length} already invited or a member` : summary;
}
