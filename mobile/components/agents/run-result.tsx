import type { AgentRun } from '@paraph/api-schema';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { formatCount } from '@/lib/format/text';

import { FindingCard } from './finding-card';
import { InvoiceProposalView } from './invoice-proposal';
import { LeaveProposalView } from './leave-proposal';
import { RegistrationProposalView } from './records/registration-proposal';

const MAX_COLLAPSED_FINDINGS = 3;

/** The proposal, the findings and the document of a run in a thread. */
export function RunResult({ run }: { run: AgentRun }): ReactNode {
  return (
    <>
      <Proposal run={run}>
        <FindingList run={run} />
      </Proposal>
      {run.documentId && <OpenDocumentButton documentId={run.documentId} isCompact />}
    </>
  );
}

/** Each type of proposal renders its details, then `children`, then its button. */
function Proposal({ run, children }: { run: AgentRun; children: ReactNode }): ReactNode {
  const { proposal } = run;
  switch (proposal?.type) {
    case 'invoice':
      return (
        <InvoiceProposalView run={run} proposal={proposal}>
          {children}
        </InvoiceProposalView>
      );
    case 'leave':
      return (
        <LeaveProposalView run={run} proposal={proposal}>
          {children}
        </LeaveProposalView>
      );
    case 'registration':
      return <RegistrationProposalView run={run}>{children}</RegistrationProposalView>;
    default:
      return children;
  }
}

export function FindingList({ run: { findings, attachment } }: { run: AgentRun }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFindings = isExpanded ? findings : findings.slice(0, MAX_COLLAPSED_FINDINGS);
  const hiddenCount = findings.length - visibleFindings.length;
  return (
    <>
      {visibleFindings.map((finding, index) => (
        <FindingCard key={index} finding={finding} attachment={attachment} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'more finding')}`}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

export function OpenDocumentButton({ documentId, isCompact }: { documentId: string; isCompact?: boolean }): ReactNode {
  return (
    <Button
      label="Open document"
      variant="tinted"
      isCompact={isCompact}
      onPress={() => router.push(`/documents/${documentId}`)}
    />
  );
}
