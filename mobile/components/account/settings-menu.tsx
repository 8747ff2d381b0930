import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScrollContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useHasAccess } from '@/hooks/use-workspace';

import { ProfileRow } from './profile-row';
import { SignOutRow } from './sign-out-row';

export function SettingsMenu(): ReactNode {
  const isAdmin = useHasAccess('admin');
  return (
    <ScrollContent>
      <RowGroup>
        <ProfileRow />
      </RowGroup>
      <RowGroup title="Account" separatorInset={ROW_INSETS.icon}>
        <Row icon="domain" title="Workspaces" onPress={() => router.push('/workspaces')} />
      </RowGroup>
      {isAdmin && (
        <RowGroup title="Admin" separatorInset={ROW_INSETS.icon}>
          <Row icon="group" title="Members" onPress={() => router.push('/settings/members')} />
        </RowGroup>
      )}
      <RowGroup>
        <SignOutRow />
      </RowGroup>
      <Text variant="caption" color="muted" className="text-center">
        Paraph {Constants.expoConfig?.version}
      </Text>
    </ScrollContent>
  );
}
