import { ASSISTANT_SUGGESTIONS } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chips';
import type { IconName } from '@/components/ui/icon';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScrollContent } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useIsOnline } from '@/stores/connection-store';

interface SuggestionProps {
  onSelect: (text: string) => void;
}

const WELCOME_SUGGESTIONS: { text: string; icon: IconName }[] = [
  { text: ASSISTANT_SUGGESTIONS.summarize_day, icon: 'today' },
  { text: ASSISTANT_SUGGESTIONS.list_approvals, icon: 'fact-check' },
  { text: ASSISTANT_SUGGESTIONS.summarize_chat, icon: 'forum' },
  { text: ASSISTANT_SUGGESTIONS.find_document, icon: 'search' },
  { text: ASSISTANT_SUGGESTIONS.draft_reply, icon: 'reply' },
];

export function WelcomeMessage({ onSelect }: SuggestionProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <ScrollContent>
      <StateMessage
        icon="auto-awesome"
        tone="agent"
        title="How can I help?"
        description="Only you see this chat. I find and prepare things, and nothing happens until you tap."
      />
      <RowGroup separatorInset={ROW_INSETS.icon}>
        {WELCOME_SUGGESTIONS.map(({ text, icon }) => (
          <Row key={text} icon={icon} title={text} isDisabled={!isOnline} onPress={() => onSelect(text)} />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}

export function SuggestionChips({ onSelect }: SuggestionProps): ReactNode {
  if (!useIsOnline()) return null;
  return (
    <View className="px-4">
      <ChipRow>
        {Object.values(ASSISTANT_SUGGESTIONS).map((text) => (
          <Chip key={text} label={text} onPress={() => onSelect(text)} />
        ))}
      </ChipRow>
    </View>
  );
}
