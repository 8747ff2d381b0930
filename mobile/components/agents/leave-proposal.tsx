import type { LeaveProposal } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useMemberDirectory } from '@/hooks/use-members';
import { formatCalendarDate } from '@/lib/format/calendar-dates';
import { formatMemberName } from '@/lib/members/member-directory';

import { DetailRow, ProposalDetails, type ProposalProps } from './proposal-details';

export function LeaveProposalView({ run, proposal, children }: ProposalProps<'leave'>): ReactNode {
  return (
    <>
      <LeaveDetails proposal={proposal} />
      {children}
      {!run.documentId && (
        <Button label="Review and send" isCompact onPress={() => openLeaveForm(proposal, run.triggerMessageId)} />
      )}
    </>
  );
}

export function LeaveDetails({ proposal }: { proposal: LeaveProposal }): ReactNode {
  const { firstDay, lastDay, workingDayCount, holidays, approverIds, substituteId } = proposal;
  const directory = useMemberDirectory();
  const approverNames = approverIds.map((approverId) => formatMemberName(directory.get(approverId)));
  const holidayNames = [...new Set(holidays.map(({ name }) => name))].join(', ');
  return (
    <ProposalDetails footnote={holidayNames && `Not counted: ${holidayNames}.`}>
      <DetailRow label="First day" value={formatCalendarDate(firstDay)} />
      <DetailRow label="Last day" value={formatCalendarDate(lastDay)} />
      <DetailRow label="Working days" value={String(workingDayCount)} />
      {substituteId && <DetailRow label="Substitute" value={formatMemberName(directory.get(substituteId))} />}
      <DetailRow label="Approver" value={approverNames.join(', then ') || 'You choose'} />
    </ProposalDetails>
  );
}

/** With `messageId`, the process's card appears under that message. */
export function openLeaveForm(
  { leaveType, firstDay, lastDay, substituteId }: LeaveProposal,
  messageId?: string | null,
): void {
  router.push({
    pathname: '/processes/new',
    params: {
      type: 'hr_leave',
      leaveType,
      firstDay,
      lastDay,
      substituteId: substituteId ?? '',
      messageId: messageId ?? '',
    },
  });
}
