import type { TextSegment, VersionChanges } from '@paraph/api-schema';
import { Fragment, type ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ItemList } from '@/components/ui/item-list';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonBlock, SkeletonParagraph } from '@/components/ui/skeleton';
import { Spinner } from '@/components/ui/spinner';
import { StateMessage } from '@/components/ui/state-message';
import { Text, type TextProps } from '@/components/ui/text';
import { formatCount } from '@/lib/format/text';

/** The line through or under a segment tells the two kinds apart without colour. */
const SEGMENT_STYLES: Record<TextSegment['type'], TextProps> = {
  unchanged: {},
  added: { color: 'success', className: 'bg-success-tint underline' },
  removed: { color: 'danger', className: 'bg-danger-tint line-through' },
};

interface ChangedPassagesProps {
  changes: VersionChanges;
  refetch: () => Promise<unknown>;
}

export function ChangedPassages({ changes, refetch }: ChangedPassagesProps): ReactNode {
  if (changes.status === 'unavailable') {
    return (
      <StateMessage
        icon="difference"
        tone="neutral"
        title="Can’t compare these versions"
        description={changes.reason}
      />
    );
  }
  if (changes.status === 'processing') {
    return (
      <StateMessage
        icon="difference"
        tone="info"
        title="Comparing the versions…"
        description="A scan can take a few minutes. This screen updates by itself."
      >
        <Spinner />
      </StateMessage>
    );
  }

  const passages = changes.passages.map((segments, index) => ({ id: String(index), segments }));
  return (
    <ItemList
      query={{ data: passages, error: null, refetch }}
      layout="cards"
      getSectionTitle={() => formatCount(passages.length, 'changed passage')}
      header={
        changes.isTruncated && (
          <Notice tone="warning" message="These are only the first changes. Open the file to read the rest." />
        )
      }
      renderItem={({ segments }) => <Passage segments={segments} />}
      emptyState={
        <StateMessage
          icon="done-all"
          tone="success"
          title="The wording is the same"
          description="Pictures and layout aren’t compared, so open the file to check those."
        />
      }
    />
  );
}

export function PassagesSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 px-4 pt-2">
      <SkeletonBlock className="h-3 w-40 rounded-full" />
      {Array.from({ length: 3 }, (_value, index) => (
        <Card key={index} className="p-4">
          <SkeletonParagraph />
        </Card>
      ))}
    </Skeleton>
  );
}

function Passage({ segments }: { segments: TextSegment[] }): ReactNode {
  const accessibleText = segments
    .map(({ type, text }) => (type === 'unchanged' ? text : `(${type}: ${text.trim()}) `))
    .join('');
  return (
    <Card className="p-4">
      <Text aria-label={accessibleText}>
        {segments.map(({ type, text }, index) => (
          <Fragment key={index}>
            <Text {...SEGMENT_STYLES[type]}>{text.trimEnd()}</Text>
            {text.endsWith(' ') && ' '}
          </Fragment>
        ))}
      </Text>
    </Card>
  );
}
