import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <StateMessage
        icon="error-outline"
        tone="danger"
        title="Something went wrong"
        description="Your drafts and unsent messages are saved on this phone."
      >
        <Button label="Try again" isCompact onPress={retry} />
      </StateMessage>
    </Screen>
  );
}
