import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentKindTile } from '@/components/documents/document-kind-tile';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useApiQuery } from '@/hooks/use-api';
import { useMemberDirectory } from '@/hooks/use-members';
import { DOCUMENT_KIND_LABELS } from '@/lib/documents/document-labels';
import { describeTemplateSteps } from '@/lib/documents/template-form';

export default function ApprovalTemplatesScreen(): ReactNode {
  const query = useApiQuery('listApprovalTemplates', {});
  const directory = useMemberDirectory();

  return (
    <Screen>
      <StackHeader title="Approval templates" subtitle="Who has to approve each kind of document." />
      <QueryView query={query}>
        {({ items }) => (
          <ScrollContent onRefresh={query.refetch}>
            <RowGroup
              separatorInset={ROW_INSETS.tile}
              footnote="An owner can add approvers after these steps, but can’t remove any."
            >
              {items.map(({ kind, steps }) => (
                <Row
                  key={kind}
                  leading={<DocumentKindTile kind={kind} />}
                  title={DOCUMENT_KIND_LABELS[kind]}
                  subtitle={describeTemplateSteps({ kind, steps }, directory)}
                  onPress={() => router.push(`/settings/approval-templates/${kind}`)}
                />
              ))}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
