import type { MemberWorkload } from '@paraph/api-schema';

import { formatCount, joinDetails } from '@/lib/format/text';

/** "3 documents · 1 open task", or an empty string. */
export function describeWorkload({ documentCount, approvalStepCount, openTaskCount }: MemberWorkload): string {
  return joinDetails(
    documentCount > 0 && formatCount(documentCount, 'document'),
    approvalStepCount > 0 && formatCount(approvalStepCount, 'approval step'),
    openTaskCount > 0 && formatCount(openTaskCount, 'open task'),
  );
}
