import type { RequestInput } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { useApiMutation } from '@/hooks/use-api';
import { useIsOnline } from '@/stores/connection-store';

interface ExecuteButtonProps extends Pick<ButtonProps, 'label' | 'className'> {
  input: RequestInput<'executeAssistantCard'>;
}

export function ExecuteButton({ input, ...buttonProps }: ExecuteButtonProps): ReactNode {
  const executeAssistantCard = useApiMutation('executeAssistantCard');
  const isOnline = useIsOnline();

  async function executeCard(): Promise<void> {
    await executeAssistantCard(input);
    playSuccessHaptic();
  }

  return <Button {...buttonProps} isCompact isDisabled={!isOnline} onPress={executeCard} />;
}
