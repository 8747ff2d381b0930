import type { SignOnProvider } from '@paraph/api-schema';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useApiMutation } from '@/hooks/use-api';
import { formatCount } from '@/lib/format/text';

import { ProviderTest } from './provider-test';

export function ProviderOverview({ provider }: { provider: SignOnProvider }): ReactNode {
  const deleteProvider = useApiMutation('deleteSignOnProvider');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <RowGroup footnote={`People tap “Use company sign-on” and type “${provider.name}”. E-mail codes keep working.`}>
        <Row
          leading={<IconTile icon="verified-user" tone="success" />}
          title="Sign-on is on"
          subtitle={`${formatCount(provider.linkedMemberCount, 'person', 'people')} linked`}
        />
        <Row title="Sign-on name" subtitle={provider.name} />
        <Row title="Issuer" subtitle={provider.issuer} />
        <Row title="Client ID" subtitle={provider.clientId} />
      </RowGroup>
      <ProviderTest name={provider.name} />
      <RowGroup separatorInset={ROW_INSETS.icon}>
        <Row icon="edit" title="Edit provider" onPress={() => router.push('/settings/sign-on/provider')} />
        <Row icon="link-off" title="Turn off sign-on" color="danger" onPress={() => setIsConfirming(true)} />
      </RowGroup>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Turn off sign-on?"
        description="Everyone who signed in through the provider is signed out. They can come back with an e-mail code."
        confirmLabel="Turn off"
        isDestructive
        onConfirm={() => deleteProvider({})}
      />
    </>
  );
}
