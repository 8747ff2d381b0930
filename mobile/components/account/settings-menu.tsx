import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScrollContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-app-services';
import { useHasAccess } from '@/hooks/use-workspace';

import { DeleteAccountRow } from './delete-account-row';
import { ProfileRow } from './profile-row';
import { SignOutRow } from './sign-out-row';

export function SettingsMenu(): ReactNode {
  const isStaff = useHasAccess('staff');
  const isAdmin = useHasAccess('admin');
  const canManageAccount = !useAccount()?.signOnWorkspaceId;
  return (
    <ScrollContent>
      <RowGroup>
        <ProfileRow />
      </RowGroup>
      <RowGroup title="Account" separatorInset={ROW_INSETS.icon}>
        <Row icon="notifications" title="Notifications" onPress={() => router.push('/settings/notifications')} />
        <Row icon="domain" title="Workspaces" onPress={() => router.push('/workspaces')} />
        {canManageAccount && <Row icon="devices" title="Devices" onPress={() => router.push('/settings/devices')} />}
      </RowGroup>
      {isStaff && (
        <RowGroup title="Work" separatorInset={ROW_INSETS.icon}>
          <Row icon="mail" title="Mailbox" onPress={() => router.push('/settings/mailbox')} />
          <Row icon="event" title="Calendar" onPress={() => router.push('/settings/calendar')} />
          <Row icon="swap-horiz" title="Delegate while away" onPress={() => router.push('/settings/delegation')} />
        </RowGroup>
      )}
      {isAdmin && (
        <RowGroup title="Admin" separatorInset={ROW_INSETS.icon}>
          <Row icon="group" title="Members" onPress={() => router.push('/settings/members')} />
          <Row
            icon="alt-route"
            title="Approval templates"
            onPress={() => router.push('/settings/approval-templates')}
          />
          <Row icon="policy" title="Policies" onPress={() => router.push('/settings/policies')} />
          <Row icon="smart-toy" title="Agents" onPress={() => router.push('/settings/agents')} />
          <Row icon="vpn-key" title="Company sign-on" onPress={() => router.push('/settings/sign-on')} />
          <Row icon="history" title="Audit log" onPress={() => router.push('/settings/audit-log')} />
        </RowGroup>
      )}
      <RowGroup separatorInset={ROW_INSETS.icon}>
        <Row icon="domain-disabled" title="Leave workspace" onPress={() => router.push('/settings/leave')} />
        {canManageAccount && <DeleteAccountRow />}
      </RowGroup>
      <RowGroup>
        <SignOutRow />
      </RowGroup>
      <Text variant="caption" color="muted" className="text-center">
        Paraph {Constants.expoConfig?.version}
      </Text>
    </ScrollContent>
  );
}
