import type { PendingSignOnLink } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { EmailForm } from '@/components/account/email-form';
import { SignInLayout } from '@/components/account/sign-in-layout';
import { StackHeader } from '@/components/ui/headers';
import { IconTile } from '@/components/ui/icon-tile';

interface AddressStepProps {
  pendingLink: PendingSignOnLink;
  onCodeSent: (email: string) => void;
}

export function AddressStep({ pendingLink, onCodeSent }: AddressStepProps): ReactNode {
  return (
    <SignInLayout
      header={<StackHeader />}
      artwork={<IconTile icon="link" size="large" />}
      title="Link your account"
      description={`Confirm the address that ${pendingLink.workspaceName} invited. You do this only once.`}
    >
      <EmailForm defaultEmail={pendingLink.email ?? ''} onCodeSent={onCodeSent} />
    </SignInLayout>
  );
}
