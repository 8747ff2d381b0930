import type { MailDetails } from '@paraph/api-schema';
import { type ReactNode, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { ConnectionHint } from '@/components/ui/notice';
import { ScreenFooter, ScrollContent } from '@/components/ui/screen';
import { isRunInProgress, useAgentRunQuery } from '@/hooks/use-agent-run-query';
import { useApiMutation } from '@/hooks/use-api';
import { useRegistrationDraft } from '@/hooks/use-registration-draft';
import { useIsOnline } from '@/stores/connection-store';

import { RegisterButton } from './register-button';
import { RegisteredDetails } from './registered-details';
import { RegistrationDetails } from './registration-details';
import { AgentCard } from '../agent-card';
import { AgentRunCard, REGISTERED_SUMMARY } from '../agent-run-card';
import { FindingList, OpenDocumentButton } from '../run-result';

/** The mail reader's content, followed by the records agent's card, above a footer with the next action. */
export function MailRegistration({ mail, children }: { mail: MailDetails; children: ReactNode }): ReactNode {
  const run = useAgentRunQuery('getMailRun', { mailItemId: mail.id }).data?.run;
  const startRun = useApiMutation('startMailRun');
  const draft = useRegistrationDraft(run);
  const isOnline = useIsOnline();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [isRequested, setIsRequested] = useState(false);
  const documentId = mail.registeredDocumentId;

  function requestProposal(): Promise<unknown> {
    setIsRequested(true);
    return startRun({ mailItemId: mail.id });
  }

  /** Under a long mail the card is out of view. A mail that is only opened again starts at its top. */
  function revealCard(): void {
    if (isRequested) scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  function renderCard(): ReactNode {
    if (documentId) {
      return (
        <AgentCard agent="records" subtitle={REGISTERED_SUMMARY}>
          <RegisteredDetails documentId={documentId} />
        </AgentCard>
      );
    }
    if (!run) return null;
    return (
      <AgentRunCard run={run}>
        {draft && (
          <RegistrationDetails draft={draft} files={mail.files.flatMap(({ attachment }) => attachment ?? [])} />
        )}
        <FindingList run={run} />
      </AgentRunCard>
    );
  }

  function renderAction(): ReactNode {
    if (documentId) return <OpenDocumentButton documentId={documentId} />;
    if (draft) return <RegisterButton draft={draft} />;
    return (
      <>
        <Button
          label="Register"
          icon="inventory-2"
          variant="tinted"
          isDisabled={!isOnline}
          isLoading={isRunInProgress(run)}
          onPress={requestProposal}
        />
        <ConnectionHint />
      </>
    );
  }

  return (
    <>
      <ScrollContent ref={scrollRef}>
        {children}
        <View onLayout={revealCard}>{renderCard()}</View>
      </ScrollContent>
      <ScreenFooter>{renderAction()}</ScreenFooter>
    </>
  );
}
