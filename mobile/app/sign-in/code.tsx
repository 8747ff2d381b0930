import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CodeStep } from '@/components/account/code-step';

export default function SignInCodeScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeStep email={email} /> : <Redirect href="/sign-in" />;
}
