import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReviewCard } from '@/components/findings/review-card';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { ItemList } from '@/components/ui/item-list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useApiQuery } from '@/hooks/use-api';
import { useRouteDocument } from '@/hooks/use-route-document';
import { joinDetails } from '@/lib/format/text';

const REVIEW_HINT = 'Mention @legal in the document’s discussion to have it checked.';

export default function DocumentFindingsScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const { title, currentVersion } = useRouteDocument().data ?? {};
  const { data, error, refetch } = useApiQuery('listDocumentReviews', { documentId });
  const reviewedVersion = data?.items[0]?.versionNumber;
  const isOutdated = Boolean(currentVersion && reviewedVersion && reviewedVersion < currentVersion);

  return (
    <Screen>
      <StackHeader
        title="Findings"
        subtitle={title}
        actions={<IconButton icon="policy" label="Policies" onPress={() => router.push('/settings/policies')} />}
      />
      <ItemList
        query={{ data: data?.items, error, refetch }}
        layout="cards"
        header={
          isOutdated && (
            <Notice
              tone="warning"
              message={`Version ${currentVersion} hasn’t been reviewed. These findings are about an earlier version.`}
            />
          )
        }
        getSectionTitle={({ versionNumber }) =>
          joinDetails(`Version ${versionNumber}`, versionNumber === currentVersion && 'current')
        }
        renderItem={(review) => <ReviewCard review={review} />}
        emptyState={<StateMessage icon="gavel" tone="agent" title="Not reviewed yet" description={REVIEW_HINT} />}
      />
    </Screen>
  );
}
