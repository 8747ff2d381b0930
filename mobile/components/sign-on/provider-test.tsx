import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConnectionHint, Notice } from '@/components/ui/notice';
import { useApiMutation } from '@/hooks/use-api';
import { useSignOn } from '@/hooks/use-sign-on';
import { getErrorMessage } from '@/lib/errors';
import { useIsOnline } from '@/stores/connection-store';

/** Runs a whole sign-on, which also proves the client secret and the redirect URI, and stays in this session. */
export function ProviderTest({ name }: { name: string }): ReactNode {
  const requestGrant = useSignOn();
  const testSignOn = useApiMutation('testSignOn');
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ successMessage?: string; errorMessage?: string }>({});

  async function runTest(): Promise<typeof result> {
    const grant = await requestGrant(name);
    if (!grant)
      return { errorMessage: 'The test didn’t finish. If the provider showed an error, check the redirect URI.' };
    const { email } = await testSignOn(grant);
    return { successMessage: email ? `It works. The provider signed you in as ${email}.` : 'It works.' };
  }

  async function showTestResult(): Promise<void> {
    setResult({});
    setResult(await runTest().catch((error: unknown) => ({ errorMessage: getErrorMessage(error) })));
  }

  return (
    <>
      <Button label="Test sign-on" variant="tinted" isDisabled={!isOnline} onPress={showTestResult} />
      <ConnectionHint />
      <Notice tone="success" icon="check-circle" message={result.successMessage} />
      <Notice tone="danger" message={result.errorMessage} />
    </>
  );
}
