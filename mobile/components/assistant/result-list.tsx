import type { AssistantItem } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { OpenDocumentButton } from '@/components/agents/run-result';
import { Button } from '@/components/ui/button';

import { CardFrame } from './cards/card-frame';
import { NestedRows } from './nested-rows';
import { ResultRow } from './result-row';

const MAX_COLLAPSED_ROWS = 5;

/** A list of documents starts with a card for its first one, and keeps the others collapsed. */
export function ResultList({ items }: { items: AssistantItem[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const cardItem = items.every(({ type }) => type === 'document') ? items[0] : undefined;
  const rowItems = items.filter((item) => item !== cardItem);
  const visibleItems = isExpanded ? rowItems : rowItems.slice(0, cardItem ? 0 : MAX_COLLAPSED_ROWS);
  const hiddenCount = rowItems.length - visibleItems.length;

  return (
    <>
      {cardItem && (
        <CardFrame row={<ResultRow item={cardItem} />}>
          <OpenDocumentButton documentId={cardItem.record.id} isCompact />
        </CardFrame>
      )}
      <NestedRows>
        {visibleItems.map((item) => (
          <ResultRow key={item.record.id} item={item} />
        ))}
      </NestedRows>
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="plain"
          isCompact
          className="-my-2 -ml-3.5 self-start"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
