import {
  hasAccess,
  NOTIFICATION_CATEGORIES,
  type NotificationChannel,
  type NotificationSettings,
} from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useApiMutation } from '@/hooks/use-api';
import { useCurrentMember } from '@/hooks/use-workspace';

import { CATEGORY_PRESENTATIONS } from './notification-categories';

interface ChannelSwitchesProps {
  channel: NotificationChannel;
  title: string;
  footnote: string;
  settings: NotificationSettings;
}

export function ChannelSwitches({ channel, title, footnote, settings }: ChannelSwitchesProps): ReactNode {
  const { role } = useCurrentMember();
  const updateSetting = useApiMutation('updateNotificationSetting');
  const categories = NOTIFICATION_CATEGORIES.filter((category) =>
    hasAccess(role, CATEGORY_PRESENTATIONS[category].accessLevel),
  );

  return (
    <RowGroup title={title} footnote={footnote}>
      {categories.map((category) => (
        <SwitchRow
          key={category}
          title={CATEGORY_PRESENTATIONS[category].title}
          accessibilityLabel={`${title}: ${CATEGORY_PRESENTATIONS[category].title}`}
          isOn={!settings.optOuts.some((optOut) => optOut.category === category && optOut.channel === channel)}
          onChange={(isEnabled) => updateSetting({ category, channel, isEnabled })}
        />
      ))}
    </RowGroup>
  );
}
