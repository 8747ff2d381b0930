import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AssistantComposer } from '@/components/assistant/assistant-composer';
import { AssistantTimeline } from '@/components/assistant/assistant-timeline';
import { ClearChatButton } from '@/components/assistant/clear-chat-button';
import { SuggestionChips, WelcomeMessage } from '@/components/assistant/suggestions';
import { TimelineSkeleton } from '@/components/conversation/timeline-skeleton';
import { TabHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useAssistant } from '@/hooks/use-assistant';

export default function AssistantScreen(): ReactNode {
  const assistant = useAssistant();
  const { query, pendingText, sendMessage } = assistant;
  const hasMessages = Boolean(query.data?.length);

  return (
    <Screen>
      <TabHeader title="Assistant" actions={<ClearChatButton isVisible={hasMessages} />} />
      {hasMessages && <View className="h-px bg-control" />}
      {/* As a direct child of Screen, it pads by only the part of the keyboard that is higher than the tab bar. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <QueryView query={query} skeleton={<TimelineSkeleton />}>
          {() =>
            hasMessages || pendingText ? (
              <>
                <AssistantTimeline assistant={assistant} />
                <View className="mb-1.5 h-px bg-control" />
                <SuggestionChips onSelect={sendMessage} />
              </>
            ) : (
              <WelcomeMessage onSelect={sendMessage} />
            )
          }
        </QueryView>
        <AssistantComposer assistant={assistant} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
