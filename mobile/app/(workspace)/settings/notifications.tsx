import { NOTIFICATION_EMAIL_DELAY_MINUTES } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { ChannelSwitches } from '@/components/notifications/channel-switches';
import { PermissionNotice } from '@/components/notifications/permission-notice';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useApiQuery } from '@/hooks/use-api';

export default function NotificationSettingsScreen(): ReactNode {
  const query = useApiQuery('getNotificationSettings', {});
  return (
    <Screen>
      <StackHeader title="Notification settings" />
      <QueryView query={query}>
        {(settings) => (
          <ScrollContent>
            <PermissionNotice />
            <ChannelSwitches
              channel="push"
              title="On the phone"
              footnote="Shown while Paraph is running. In a muted chat, only mentions notify you."
              settings={settings}
            />
            <ChannelSwitches
              channel="email"
              title="By e-mail"
              footnote={`One e-mail lists what stays unread for ${NOTIFICATION_EMAIL_DELAY_MINUTES} minutes. It never contains message text.`}
              settings={settings}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
