import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useApiQuery } from '@/hooks/use-api';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useMemberDirectory } from '@/hooks/use-members';
import { useStoredFlag } from '@/hooks/use-stored-flag';
import { useCurrentWorkspace, useHasAccess } from '@/hooks/use-workspace';

const SETUP_PERIOD_DAYS = 30;

interface SetupStep {
  title: string;
  subtitle: string;
  icon: IconName;
  href: Href;
  isDone: boolean;
}

/** Shown to the admins of a new workspace until every step is done or they hide it. */
export function SetupGuide(): ReactNode {
  const isAdmin = useHasAccess('admin');
  const workspaceAgeDays = differenceInCalendarDays(useCurrentTime(), useCurrentWorkspace().createdAt);
  const { isSet: isHidden, setFlag: hideGuide } = useStoredFlag('setup-guide-hidden');
  if (!isAdmin || workspaceAgeDays > SETUP_PERIOD_DAYS || isHidden !== false) return null;
  return <SetupCard onHide={hideGuide} />;
}

function SetupCard({ onHide }: { onHide: () => unknown }): ReactNode {
  const steps = useSetupSteps();
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <Card className="pb-1.5">
      <View className="flex-row items-center pb-1.5 pl-4 pr-2 pt-3">
        <View className="flex-1">
          <Text role="heading" variant="heading">
            Get started
          </Text>
          <Text variant="secondary" color="muted">
            {doneCount} of {steps.length} done
          </Text>
        </View>
        <IconButton icon="close" label="Hide these steps" color="muted" onPress={onHide} />
      </View>
      {steps.map(({ title, subtitle, icon, href, isDone }) => (
        <Row
          key={title}
          leading={isDone ? <IconTile icon="check" tone="success" /> : <IconTile icon={icon} />}
          title={title}
          subtitle={isDone ? 'Done' : subtitle}
          onPress={() => router.push(href)}
        />
      ))}
    </Card>
  );
}

/** Empty until the policies and the mailbox are known. */
function useSetupSteps(): SetupStep[] {
  const memberCount = useMemberDirectory().size;
  const policies = useApiQuery('listPolicies', {}).data?.items;
  const mailbox = useApiQuery('getMailbox', {}).data?.mailbox;
  if (policies === undefined || mailbox === undefined) return [];
  const hasPolicy = policies.length > 0;

  return [
    {
      title: 'Invite your team',
      subtitle: 'Paste their e-mail addresses',
      icon: 'group-add',
      href: '/settings/members/invite',
      isDone: memberCount > 1,
    },
    {
      title: 'Upload a policy',
      subtitle: 'The legal agent checks contracts against it',
      icon: 'gavel',
      href: hasPolicy ? '/settings/policies' : '/settings/policies/new',
      isDone: hasPolicy,
    },
    {
      title: 'Connect your mail',
      subtitle: 'Register letters and invoices with a tap',
      icon: 'mail',
      href: mailbox ? '/settings/mailbox' : '/settings/mailbox/connect',
      isDone: mailbox !== null,
    },
  ];
}
