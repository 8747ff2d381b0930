import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmailForm } from '@/components/account/email-form';
import { SignInLayout } from '@/components/account/sign-in-layout';
import { SignOnEntry } from '@/components/sign-on/sign-on-entry';
import { Logo } from '@/components/ui/logo';
import { Notice } from '@/components/ui/notice';
import { useSessionState } from '@/hooks/use-app-services';

export default function SignInScreen(): ReactNode {
  const sessionState = useSessionState();
  return (
    <SignInLayout
      artwork={<Logo />}
      title="Sign in to Paraph"
      description="Your team’s chats, approvals and signatures, in one place."
    >
      {sessionState.status === 'signedOut' && sessionState.hasExpired && (
        <Notice message="Your session has ended. Sign in again; your drafts and unsent messages are kept." />
      )}
      <EmailForm onCodeSent={(email) => router.push({ pathname: '/sign-in/code', params: { email } })} />
      <SignOnEntry />
    </SignInLayout>
  );
}
