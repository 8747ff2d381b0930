import { AGENT_MENTION_TARGETS, type AgentKind, type Member } from '@paraph/api-schema';
import { useState } from 'react';
import type { TextInputSelectionChangeEvent } from 'react-native';

import { findPartialMention, completeMention, suggestMentions } from '@/lib/chat/partial-mention';

import { useMemberDirectory } from './use-members';
import { useCurrentMember } from './use-workspace';

type MentionSuggestion = Member | (typeof AGENT_MENTION_TARGETS)[number];

export interface MentionPickerState {
  suggestions: MentionSuggestion[];
  selectSuggestion: (suggestion: MentionSuggestion) => void;
  handleSelectionChange: (event: TextInputSelectionChangeEvent) => void;
}

/** Suggests those of `agents` and `memberIds` whose name is being typed after an "@" at the cursor. */
export function useMentionPicker(
  memberIds: string[],
  text: string,
  setText: (text: string) => void,
  agents: AgentKind[] = [],
): MentionPickerState {
  const directory = useMemberDirectory();
  const currentMember = useCurrentMember();
  // Null stands for the end of the text, until the field reports its cursor.
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  const otherMemberIds = new Set(memberIds.filter((memberId) => memberId !== currentMember.id));
  const members = [...directory.values()].filter(({ id }) => otherMemberIds.has(id));
  const agentTargets = AGENT_MENTION_TARGETS.filter(({ id }) => agents.includes(id));
  const mention = findPartialMention(text, cursorIndex ?? text.length);

  return {
    suggestions: mention ? suggestMentions(mention, [...agentTargets, ...members]) : [],
    selectSuggestion(suggestion) {
      if (mention) setText(completeMention(text, mention, suggestion));
      setCursorIndex(null);
    },
    handleSelectionChange: ({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end),
  };
}
