import type { AuditCategory } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { AuditEventRow } from '@/components/audit-log/audit-event-row';
import { AccessGuard } from '@/components/navigation/access-guard';
import { FilterChips } from '@/components/ui/chips';
import { StackHeader } from '@/components/ui/headers';
import { ItemList } from '@/components/ui/item-list';
import type { Option } from '@/components/ui/option';
import { ROW_INSETS } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useApiList } from '@/hooks/use-api';
import { formatRelativeDay } from '@/lib/format/dates';

type Filter = AuditCategory | 'all';

const FILTER_OPTIONS: Option<Filter>[] = [
  { value: 'all', label: 'All' },
  { value: 'member', label: 'Members' },
  { value: 'approval_template', label: 'Templates' },
  { value: 'policy', label: 'Policies' },
  { value: 'agent', label: 'Agents' },
  { value: 'sign_on', label: 'Sign-on' },
];

export default function AuditLogScreen(): ReactNode {
  const [filter, setFilter] = useState<Filter>('all');
  const query = useApiList('listAuditEvents', { category: filter === 'all' ? undefined : filter });
  return (
    <AccessGuard accessLevel="admin">
      <Screen>
        <StackHeader title="Audit log" subtitle="Nobody can edit or delete these entries.">
          <FilterChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        </StackHeader>
        <ItemList
          key={filter}
          query={query}
          renderItem={(event) => <AuditEventRow event={event} />}
          getSectionTitle={({ at }) => formatRelativeDay(at)}
          separatorInset={ROW_INSETS.tile}
          emptyState={
            <StateMessage
              icon="history"
              title="No changes yet"
              description="Changes to members, approval templates, policies, agents and sign-on show up here."
            />
          }
        />
      </Screen>
    </AccessGuard>
  );
}
