import type { RecordLabel } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { PARTNER_CONDITION, selectPeerMemberId } from '#features/chat/conversation-queries';
import { matchVisibleTask } from '#features/tasks/task-queries';
import type { ReadContext } from '#infrastructure/context';

/** Returns the labels of the members, conversations, tasks and mail items among `ids` that the member sees. */
export async function loadRecordLabels({ database, member }: ReadContext, ids: string[]): Promise<RecordLabel[]> {
  if (ids.length === 0) return [];
  return database.queryRows(sql`
    SELECT 'member' AS type, members.id, display_name AS name, email AS detail, role = 'partner' AS has_partner
    FROM visible_members JOIN members ON members.id = member_id JOIN users ON users.id = user_id
    WHERE viewer_id = ${member.id} AND members.id = ANY(${ids}) AND status <> 'removed'
    UNION ALL
    SELECT 'conversation', conversations.id, coalesce(title, peer.display_name), initcap(type) || ' chat', ${PARTNER_CONDITION}
    FROM conversation_members viewer
    JOIN conversations ON conversations.id = viewer.conversation_id
    LEFT JOIN members peer ON peer.id = ${selectPeerMemberId(member.id)}
    WHERE viewer.member_id = ${member.id} AND conversations.id = ANY(${ids})
    UNION ALL
    SELECT 'task', tasks.id, title,
      concat_ws(' · ', coalesce('Due ' || to_char(due_date, 'Dy FMDD Mon'), 'No due date'), assignee.display_name), false
    FROM tasks LEFT JOIN members assignee ON assignee.id = assignee_id AND assignee.id <> ${member.id}
    WHERE tasks.id = ANY(${ids}) AND ${matchVisibleTask(member.id, sql`tasks.id`)}
    UNION ALL
    SELECT 'mail', id, coalesce(nullif(sender ->> 'name', ''), sender ->> 'address', 'Unknown sender'),
      concat_ws(' · ', subject, sender ->> 'address'), false
    FROM visible_mail_items WHERE viewer_id = ${member.id} AND id = ANY(${ids})`);
}
