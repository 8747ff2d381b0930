import type { AnswerAddress, AssistantAnswer, ChoiceSelection } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { BulletedText } from './bulleted-text';
import { ActionCard } from './cards/action-card';
import { ChoiceList } from './choice-list';
import { ResultList } from './result-list';

export interface AnswerViewProps {
  answer: AssistantAnswer;
  address: AnswerAddress;
  /** Without it the choices are hidden, because the chat has moved on. */
  onChoose?: (name: string, selection: ChoiceSelection) => void;
}

const STATUS_STYLES = {
  executed: { icon: 'check-circle', color: 'success', weight: 'semibold' },
  restricted: { icon: 'lock-outline', color: 'muted', weight: 'regular' },
} as const;

export function AnswerView({ answer, address, onChoose }: AnswerViewProps): ReactNode {
  const { items, card, choices, missingConnection } = answer;
  return (
    <>
      <AnswerText answer={answer} />
      <ResultList items={items} />
      {card && <ActionCard card={card} address={address} />}
      {onChoose && (
        <ChoiceList choices={choices} onChoose={({ id, name }) => onChoose(name, { ...address, choiceId: id })} />
      )}
      {missingConnection && (
        <Button
          label={`Connect a ${missingConnection}`}
          variant="tinted"
          isCompact
          onPress={() => router.push(`/settings/${missingConnection}/connect`)}
        />
      )}
    </>
  );
}

function AnswerText({ answer: { status, text } }: { answer: AssistantAnswer }): ReactNode {
  if (status === 'answered') return <BulletedText text={text} />;
  const { icon, color, weight } = STATUS_STYLES[status];
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={20} color={color} />
      <Text aria-live="polite" color={color} weight={weight} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
