import type { DocumentDetails } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ScreenTitle } from '@/components/ui/headers';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useMember } from '@/hooks/use-members';
import { DOCUMENT_KIND_LABELS } from '@/lib/documents/document-labels';
import { joinDetails } from '@/lib/format/text';
import { formatMemberName } from '@/lib/members/member-directory';

import { DocumentOverview } from './document-overview';
import { DocumentPreview } from './document-preview';
import { DocumentStateBadge } from './document-state-badge';
import { HistoryTimeline } from './history-timeline';
import { VersionList } from './version-list';

const SECTIONS = [
  { value: 'overview', label: 'Overview' },
  { value: 'history', label: 'History' },
  { value: 'versions', label: 'Versions' },
] as const;

export function DocumentContent({ document }: { document: DocumentDetails }): ReactNode {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('overview');
  const owner = useMember(document.ownerId);
  const { id, title, state, kind, currentVersion, versions } = document;

  return (
    <>
      <View className="gap-1.5">
        <ScreenTitle title={title} />
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <DocumentStateBadge state={state} />
          <Text variant="secondary" color="muted" className="shrink">
            {joinDetails(DOCUMENT_KIND_LABELS[kind], `Version ${currentVersion}`, formatMemberName(owner))}
          </Text>
        </View>
      </View>
      {versions[0] && <DocumentPreview attachment={versions[0].attachment} />}
      <Segments options={SECTIONS} value={section} onChange={setSection} />
      {section === 'overview' && <DocumentOverview document={document} />}
      {section === 'history' && <HistoryTimeline documentId={id} />}
      {section === 'versions' && <VersionList document={document} />}
    </>
  );
}
