import type { AuditCategory, AuditEvent } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { useMemberDirectory } from '@/hooks/use-members';
import { describeAuditChange } from '@/lib/audit-log/audit-text';
import { formatTime } from '@/lib/format/dates';
import { allowAddressBreaks, joinDetails } from '@/lib/format/text';

const TILES: Record<AuditCategory, { icon: IconName; tone: Tone }> = {
  member: { icon: 'group', tone: 'info' },
  approval_template: { icon: 'alt-route', tone: 'primary' },
  policy: { icon: 'policy', tone: 'success' },
  agent: { icon: 'smart-toy', tone: 'agent' },
  sign_on: { icon: 'vpn-key', tone: 'warning' },
};

/** Shows the actor's address too, because members choose their own display names. */
export function AuditEventRow({ event }: { event: AuditEvent }): ReactNode {
  const directory = useMemberDirectory();
  const actor = directory.get(event.actorId);
  const { summary, detail } = describeAuditChange(event.change, directory);
  return (
    // The list holds no control, so a hardware keyboard can scroll it only by focusing its rows.
    <View accessible tabIndex={0} className="flex-row gap-3 px-4 py-3">
      <IconTile {...TILES[event.category]} />
      <View className="flex-1 justify-center gap-0.5">
        <Text>
          <Text weight="semibold">{actor?.displayName ?? 'A member'}</Text> {summary}
        </Text>
        {detail ? (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        ) : null}
        <Text variant="caption" color="muted">
          {joinDetails(formatTime(event.at), actor && allowAddressBreaks(actor.email))}
        </Text>
      </View>
    </View>
  );
}
