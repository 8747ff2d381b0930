import type { DocumentDetails, DocumentVersion } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AttachmentRow } from '@/components/attachments/attachment-row';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useMember } from '@/hooks/use-members';
import { formatDateTime } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import { formatMemberName } from '@/lib/members/member-directory';

import { ChangesRow } from './changes-row';

export function VersionList({ document }: { document: DocumentDetails }): ReactNode {
  return document.versions.map((version) => <VersionCard key={version.id} document={document} version={version} />);
}

function VersionCard({ document, version }: { document: DocumentDetails; version: DocumentVersion }): ReactNode {
  const { number, attachment, comment, createdAt, createdBy } = version;
  const author = useMember(createdBy);
  return (
    <RowGroup>
      <View className="gap-2.5 px-4 pb-4 pt-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="label">Version {number}</Text>
            <Text variant="secondary" color="muted">
              {joinDetails(formatMemberName(author), formatDateTime(createdAt))}
            </Text>
          </View>
          {number === document.currentVersion && <Badge label="Current" tone="info" />}
        </View>
        {comment ? <Text selectable>{comment}</Text> : null}
        <AttachmentRow attachment={attachment} className="rounded-field bg-nested px-2.5 py-1.5" />
      </View>
      {number > 1 && <ChangesRow documentId={document.id} versionNumber={number} />}
    </RowGroup>
  );
}
