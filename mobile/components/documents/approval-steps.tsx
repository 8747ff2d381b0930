import type { ApprovalStep, DocumentDetails } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useMember } from '@/hooks/use-members';
import { useCurrentMember } from '@/hooks/use-workspace';
import { describeStepStatus } from '@/lib/documents/step-status';
import { joinDetails } from '@/lib/format/text';
import { formatMemberName } from '@/lib/members/member-directory';

import { CommentQuote } from './comment-quote';
import { STEP_ROW_INSET, StepMarker } from './step-marker';

/** In these states the signatures come first, so the steps need a title of their own. */
const SIGNATURE_STATES: DocumentDetails['state'][] = ['signing', 'signed', 'sent'];

export function ApprovalSteps({ document: { state, steps } }: { document: DocumentDetails }): ReactNode {
  const currentTime = useCurrentTime();
  if (steps.length === 0) {
    const message =
      state === 'archived'
        ? 'This document is archived, so it can’t be submitted for approval.'
        : 'This document hasn’t been submitted for approval.';
    return <Notice tone="neutral" message={message} />;
  }
  return (
    <RowGroup title={SIGNATURE_STATES.includes(state) ? 'Approval steps' : undefined} separatorInset={STEP_ROW_INSET}>
      {steps.map((step, index) => (
        <StepRow
          key={step.id}
          step={step}
          statusText={describeStepStatus(step, steps[index - 1]?.status, currentTime)}
        />
      ))}
    </RowGroup>
  );
}

function StepRow({ step, statusText }: { step: ApprovalStep; statusText: string }): ReactNode {
  const approver = useMember(step.approverId);
  const delegator = useMember(step.delegatorId);
  const isOwnStep = useCurrentMember().id === step.approverId;
  return (
    <>
      <Row
        leading={<StepMarker order={step.order} status={step.status} />}
        title={isOwnStep ? 'You' : formatMemberName(approver)}
        subtitle={joinDetails(statusText, delegator && `in place of ${delegator.displayName}`)}
        trailing={isOwnStep && step.status === 'pending' && <Badge label="Your turn" tone="primary" />}
      />
      {step.comment ? (
        <View className="pb-3 pr-4" style={{ paddingLeft: STEP_ROW_INSET }}>
          <CommentQuote comment={step.comment} />
        </View>
      ) : null}
    </>
  );
}
