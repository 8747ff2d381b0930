import type { RecordLabel } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';

import { NestedRows } from './nested-rows';

interface ChoiceListProps {
  choices: RecordLabel[];
  onChoose: (choice: RecordLabel) => void;
}

export function ChoiceList({ choices, onChoose }: ChoiceListProps): ReactNode {
  return (
    <NestedRows>
      {choices.map((choice) => (
        <Row
          key={choice.id}
          leading={
            choice.type === 'task' ? <Icon name="radio-button-unchecked" size={24} /> : <Avatar name={choice.name} />
          }
          title={choice.name}
          subtitle={choice.detail}
          trailing={choice.hasPartner && <Badge label="Partner" tone="warning" />}
          hasChevron={choice.type !== 'task'}
          onPress={() => onChoose(choice)}
        />
      ))}
    </NestedRows>
  );
}
