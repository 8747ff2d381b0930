import type { ReactNode } from 'react';

import { SettingsMenu } from '@/components/account/settings-menu';
import { TabHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';

export default function PartnerSettingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <SettingsMenu />
    </Screen>
  );
}
