import type { Attachment, Finding } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOpenAttachment } from '@/hooks/use-open-attachment';
import { joinDetails, preventLineBreaks } from '@/lib/format/text';
import { SEVERITY_BADGES } from '@/lib/policies/severity';

const MAX_CLAUSE_LINES = 6;

/** Render it inside a `Card`. A finding with a page opens `attachment` there. */
export function FindingCard({ finding, attachment }: { finding: Finding; attachment: Attachment | null }): ReactNode {
  const { severity, title, pageNumber, clause, note, policyPassage } = finding;
  const openAttachment = useOpenAttachment();
  const openPage = attachment && pageNumber ? () => openAttachment(attachment, { page: pageNumber }) : undefined;
  const content = (
    <View className="gap-1.5 rounded-field bg-nested px-3 py-2.5">
      <View className="flex-row items-center gap-2">
        <Badge {...SEVERITY_BADGES[severity]} />
        <Text variant="secondary" weight="semibold" className="flex-1">
          {joinDetails(title, pageNumber !== null && preventLineBreaks(`page ${pageNumber}`))}
        </Text>
        {openPage && <Icon name="chevron-right" size={20} />}
      </View>
      {clause !== '' && (
        <View className="border-l-2 border-border pl-2.5">
          <Text variant="secondary" numberOfLines={openPage ? MAX_CLAUSE_LINES : undefined}>{`“${clause}”`}</Text>
        </View>
      )}
      <Text variant="secondary" color="muted">
        {note}
      </Text>
      {policyPassage && (
        <Text variant="caption" color="muted">
          <Text variant="caption" color="muted" weight="semibold">{`${policyPassage.policyTitle}: `}</Text>
          {policyPassage.text}
        </Text>
      )}
    </View>
  );

  if (!openPage) return content;
  return (
    <Pressable role="button" onPress={openPage} className="active:opacity-60">
      {content}
    </Pressable>
  );
}
