import type { SignatureTask } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { formatDate } from '@/lib/format/dates';
import { joinDetails, preventLineBreaks } from '@/lib/format/text';

/** Opens the document. Its separators align with `ROW_INSETS.tile`. */
export function SignatureTaskRow({ task }: { task: SignatureTask }): ReactNode {
  const { documentId, documentTitle, senderName, expiresAt, signedAt } = task;
  const deadline = expiresAt && `Sign by ${formatDate(expiresAt)}`;
  const dateText = signedAt ? `Signed ${formatDate(signedAt)}` : deadline;
  return (
    <Row
      leading={signedAt ? <IconTile icon="verified" tone="success" /> : <IconTile icon="draw" />}
      title={documentTitle}
      subtitle={joinDetails(senderName, dateText && preventLineBreaks(dateText))}
      onPress={() => router.push(`/documents/${documentId}`)}
    />
  );
}
