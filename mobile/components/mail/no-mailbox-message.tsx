import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';

import { openMailboxForm } from './mail-navigation';

export function NoMailboxMessage(): ReactNode {
  return (
    <StateMessage
      icon="mail"
      title="No mailbox connected"
      description="Connect yours to read and answer mail from here. Only you see your mail."
    >
      <Button label="Connect a mailbox" isCompact onPress={openMailboxForm} />
    </StateMessage>
  );
}
