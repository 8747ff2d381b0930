import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TemplateForm } from '@/components/approval-settings/template-form';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiQuery } from '@/hooks/use-api';

export default function ApprovalTemplateScreen(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const query = useApiQuery('listApprovalTemplates', {});

  return (
    <QueryScreen title="Approval template" query={query}>
      {({ items }) => {
        const template = items.find((item) => item.kind === kind);
        return template ? <TemplateForm template={template} /> : <Redirect href="/settings/approval-templates" />;
      }}
    </QueryScreen>
  );
}
