import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileRow } from '@/components/account/profile-row';
import { TabHeader } from '@/components/ui/headers';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScrollContent } from '@/components/ui/screen';
import type { Tone } from '@/constants/theme';
import { useHasAccess } from '@/hooks/use-workspace';

export default function MoreScreen(): ReactNode {
  const isManager = useHasAccess('manager');
  return (
    <Screen>
      <TabHeader title="More" />
      <ScrollContent>
        <RowGroup>
          <ProfileRow />
        </RowGroup>
        <RowGroup separatorInset={ROW_INSETS.tile}>
          <DestinationRow href="/documents" icon="description" tone="info" title="Documents" />
          <DestinationRow href="/tasks" icon="task-alt" tone="success" title="Tasks" />
          <DestinationRow href="/mail" icon="mail" tone="primary" title="Mail" />
          <DestinationRow href="/calendar" icon="event" tone="agent" title="Calendar" />
          {isManager && <DestinationRow href="/tracker" icon="insights" tone="warning" title="Work Tracker" />}
        </RowGroup>
        <RowGroup>
          <DestinationRow href="/settings" icon="settings" tone="neutral" title="Settings" />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

interface DestinationRowProps {
  href: Href;
  icon: IconName;
  tone: Tone;
  title: string;
}

function DestinationRow({ href, icon, tone, title }: DestinationRowProps): ReactNode {
  return <Row leading={<IconTile icon={icon} tone={tone} />} title={title} onPress={() => router.push(href)} />;
}
