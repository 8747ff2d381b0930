import type { AnswerAddress, AssistantCard } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { LeaveDetails, openLeaveForm } from '@/components/agents/leave-proposal';
import { Button } from '@/components/ui/button';

import { ReplyCard } from './reply-card';
import { NewTaskCard, TaskCard } from './task-cards';

export function ActionCard({ card, address }: { card: AssistantCard; address: AnswerAddress }): ReactNode {
  switch (card.type) {
    case 'send_reply':
      return <ReplyCard card={card} address={address} />;
    case 'create_task':
      return <NewTaskCard card={card} address={address} />;
    case 'complete_task':
      return <TaskCard title={card.task.name} subtitle={card.task.detail} label="Complete task" address={address} />;
    case 'request_leave':
      return (
        <>
          <LeaveDetails proposal={card.proposal} />
          <Button label="Review and send" isCompact onPress={() => openLeaveForm(card.proposal)} />
        </>
      );
  }
}
