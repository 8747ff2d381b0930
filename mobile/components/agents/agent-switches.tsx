import { AGENT_KINDS, AGENT_NAMES, type AgentKind } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useApiMutation } from '@/hooks/use-api';

import { AGENT_PRESENTATIONS } from './agent-presentations';

export function AgentSwitches({ enabledAgents }: { enabledAgents: AgentKind[] }): ReactNode {
  const updateSetting = useApiMutation('updateAgentSetting');
  return (
    <RowGroup
      separatorInset={ROW_INSETS.tile}
      footnote="Agents only prepare work. They never approve, sign or send anything, and they see no more than the person who asks. Partners can’t use them."
    >
      {AGENT_KINDS.map((agent) => (
        <SwitchRow
          key={agent}
          leading={<IconTile icon={AGENT_PRESENTATIONS[agent].icon} tone="agent" />}
          title={AGENT_NAMES[agent]}
          subtitle={AGENT_PRESENTATIONS[agent].description}
          accessibilityLabel={`${AGENT_NAMES[agent]} agent`}
          isOn={enabledAgents.includes(agent)}
          onChange={(isEnabled) => updateSetting({ agent, isEnabled })}
        />
      ))}
    </RowGroup>
  );
}
