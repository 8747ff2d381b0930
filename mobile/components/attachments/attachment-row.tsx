import type { ReactNode } from 'react';

import { AttachmentLink, type AttachmentLinkProps } from './attachment-link';
import { FileSummary } from './file-summary';

/** Has no padding or background; pass them in `className`. */
export function AttachmentRow(props: Omit<AttachmentLinkProps, 'children'>): ReactNode {
  return (
    <AttachmentLink {...props}>
      <FileSummary file={props.attachment} />
    </AttachmentLink>
  );
}
