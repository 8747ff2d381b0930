import { AGENT_NAMES, type AgentKind, type Member } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { AGENT_PRESENTATIONS } from '@/components/agents/agent-presentations';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { MentionPickerState } from '@/hooks/use-mention-picker';

export function MentionSuggestionList({ picker }: { picker: MentionPickerState }): ReactNode {
  if (picker.suggestions.length === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="max-h-52 grow-0 border-b border-control"
      contentContainerClassName="py-1"
    >
      {picker.suggestions.map((suggestion) => (
        <Pressable
          key={suggestion.id}
          role="button"
          aria-label={`Mention ${suggestion.displayName}`}
          onPress={() => picker.selectSuggestion(suggestion)}
          className="min-h-11 flex-row items-center gap-2.5 px-4 py-1 active:opacity-60"
        >
          {'role' in suggestion ? <MemberSuggestion member={suggestion} /> : <AgentSuggestion agent={suggestion.id} />}
        </Pressable>
      ))}
    </ScrollView>
  );
}

function MemberSuggestion({ member }: { member: Member }): ReactNode {
  return (
    <>
      <Avatar name={member.displayName} size="small" />
      <SuggestionText
        name={member.displayName}
        badge={member.role === 'partner' && <Badge label="Partner" tone="warning" />}
        detail={member.email}
      />
    </>
  );
}

function AgentSuggestion({ agent }: { agent: AgentKind }): ReactNode {
  const { icon, description } = AGENT_PRESENTATIONS[agent];
  return (
    <>
      <View className="h-8 w-8 items-center justify-center rounded-full bg-agent-tint">
        <Icon name={icon} size={18} color="agent" />
      </View>
      <SuggestionText name={AGENT_NAMES[agent]} detail={description} />
    </>
  );
}

function SuggestionText({ name, badge, detail }: { name: string; badge?: ReactNode; detail: string }): ReactNode {
  return (
    <>
      <Text weight="semibold" numberOfLines={1} className="shrink">
        {name}
      </Text>
      {badge}
      <Text variant="secondary" color="muted" numberOfLines={1} className="flex-1">
        {detail}
      </Text>
    </>
  );
}
