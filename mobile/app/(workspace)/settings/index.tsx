import type { ReactNode } from 'react';

import { SettingsMenu } from '@/components/account/settings-menu';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Settings" />
      <SettingsMenu />
    </Screen>
  );
}
