import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useDeviceServices } from '@/hooks/use-app-services';
import { usePushPermission } from '@/hooks/use-push-permission';

export function PermissionNotice(): ReactNode {
  const { openSystemSettings } = useDeviceServices();
  if (usePushPermission() !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      message="Notifications are off, so you may miss your turn."
      action={{ label: 'Turn on', onPress: openSystemSettings }}
    />
  );
}
