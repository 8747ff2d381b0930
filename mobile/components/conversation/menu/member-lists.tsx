import type { Message } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Notice } from '@/components/ui/notice';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useApiQuery } from '@/hooks/use-api';
import { useMemberDirectory } from '@/hooks/use-members';
import { getErrorMessage } from '@/lib/errors';
import { formatMemberName } from '@/lib/members/member-directory';

/** The sheet is not virtualized, and a group can have 2,000 members. */
const MAX_LISTED_MEMBERS = 50;

export function ReaderList({ message }: { message: Message }): ReactNode {
  const { data, error, refetch } = useApiQuery('getMessageReaders', { messageId: message.id }, { isTransient: true });
  if (error)
    return <Notice tone="danger" message={getErrorMessage(error)} action={{ label: 'Retry', onPress: refetch }} />;
  if (!data) return <Spinner />;
  if (data.readerCount === 0) return <Text color="muted">Nobody has read this message yet.</Text>;
  return <MemberList memberIds={data.memberIds} totalCount={data.readerCount} />;
}

export function ReactionList({ message }: { message: Message }): ReactNode {
  return message.reactions.map(({ emoji, memberIds }) => (
    <MemberList
      key={emoji}
      title={`${emoji} ${memberIds.length}`}
      memberIds={memberIds}
      totalCount={memberIds.length}
    />
  ));
}

interface MemberListProps {
  title?: string;
  memberIds: string[];
  totalCount: number;
}

function MemberList({ title, memberIds, totalCount }: MemberListProps): ReactNode {
  const directory = useMemberDirectory();
  const members = memberIds.slice(0, MAX_LISTED_MEMBERS).flatMap((memberId) => directory.get(memberId) ?? []);
  const unlistedCount = totalCount - members.length;
  return (
    <RowGroup
      title={title}
      separatorInset={ROW_INSETS.avatar}
      footnote={unlistedCount > 0 ? `and ${unlistedCount} more` : undefined}
    >
      {members.map((member) => (
        <Row key={member.id} title={formatMemberName(member)} leading={<Avatar name={member.displayName} />} />
      ))}
    </RowGroup>
  );
}
