import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useNavigateHome } from '@/hooks/use-navigate-home';

export default function NotFoundScreen(): ReactNode {
  const navigateHome = useNavigateHome();
  return (
    <Screen>
      <StateMessage
        icon="link-off"
        tone="neutral"
        title="This link leads nowhere"
        description="It may be incomplete, or need a newer version of Paraph."
      >
        <Button label="Go home" isCompact onPress={navigateHome} />
      </StateMessage>
    </Screen>
  );
}
