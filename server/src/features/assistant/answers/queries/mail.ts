import type { MailItem } from '@paraph/api-schema';
import sql, { empty } from 'sql-template-tag';

import { MAIL_ITEM_COLUMNS } from '#features/mail/mail-queries';

import type { RequestOf } from '../../language/request';
import { type AnswerContext, QUERY_LIMIT } from '../answer';
import { matchDateRange } from '../dates';
import { hasAllTerms, matchesAddress, matchTerms } from '../search-terms';

/** The search vector does not tell the sender from the body, so senders are compared among this many matches. */
const MAX_SENDER_CANDIDATES = 1000;

/** Returns the matching items of the member's cached inbox, newest first. */
export async function searchMail(
  { database, member, timeZone }: AnswerContext,
  { searchText = null, personName = null, dateRange = null, isUnreadOnly }: Partial<RequestOf<'list_mail'>>,
): Promise<MailItem[]> {
  const candidates = await database.queryRows<MailItem>(sql`
    SELECT ${MAIL_ITEM_COLUMNS} FROM visible_mail_items
    WHERE viewer_id = ${member.id}
      AND ${matchTerms(sql`search_vector`, searchText)} AND ${matchTerms(sql`search_vector`, personName)}
      AND ${matchDateRange(sql`received_at`, dateRange, timeZone)}
      ${isUnreadOnly ? sql`AND NOT is_read` : empty}
    ORDER BY received_at DESC, uid DESC
    LIMIT ${personName ? MAX_SENDER_CANDIDATES : QUERY_LIMIT}`);
  return candidates
    .filter((mailItem) => hasAllTerms(getSenderText(mailItem), personName))
    .filter(({ from }) => matchesAddress([from?.address], personName))
    .slice(0, QUERY_LIMIT);
}

export function getSenderText({ from }: MailItem): string {
  return from ? `${from.name} ${from.address}` : '';
}
