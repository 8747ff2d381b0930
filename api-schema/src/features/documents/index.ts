import { documentActionEndpoints } from './action-endpoints';
import { approvalTemplateEndpoints } from './approval-templates';
import { delegationEndpoints } from './delegation';
import type { DocumentState } from './document';
import { documentReadEndpoints } from './read-endpoints';
import { versionChangesEndpoints } from './version-changes';

export * from '../../core/money';
export * from './action-endpoints';
export * from './approval-templates';
export * from './delegation';
export * from './document';
export * from './history';
export * from './read-endpoints';
export * from './version-changes';

export const documentEndpoints = {
  ...documentReadEndpoints,
  ...documentActionEndpoints,
  ...versionChangesEndpoints,
  ...approvalTemplateEndpoints,
  ...delegationEndpoints,
};

export interface DocumentServerEvents {
  /** Sent to the staff who see the document, after each history event. */
  'approval:changed': (change: { documentId: string; state: DocumentState }) => void;
}
