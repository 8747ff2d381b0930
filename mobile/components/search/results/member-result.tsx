import type { SearchResult } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { SummaryLine, SummaryRow } from '@/components/chats/summary-row';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { useOpenDirectChat } from '@/hooks/use-open-direct-chat';
import { useHasAccess } from '@/hooks/use-workspace';
import { describeContact } from '@/lib/chats/contacts';

import { Highlights } from '../highlights';

/** Opens the direct chat, except for a partner, who cannot start one. */
export function MemberResult({ result: { member, excerpt } }: { result: SearchResult<'member'> }): ReactNode {
  const openDirectChat = useOpenDirectChat();
  const isStaff = useHasAccess('staff');
  return (
    <SummaryRow
      leading={<Avatar name={member.displayName} />}
      title={<Highlights excerpt={excerpt} variant="label" />}
      titleAccessory={member.role === 'partner' && <Badge label="Partner" tone="warning" />}
      onPress={isStaff ? () => openDirectChat(member.id) : undefined}
    >
      <SummaryLine>{describeContact(member)}</SummaryLine>
    </SummaryRow>
  );
}
