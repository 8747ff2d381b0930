import type {
  ApprovalStep,
  CountryCode,
  DocumentState,
  DocumentSummary,
  HistoryEvent,
  Money,
  TemplateStep,
} from '@paraph/api-schema';

export interface Signer {
  /** Null for a person who signs through an e-mailed link. */
  memberId: string | null;
  name: string;
  email: string;
  country: CountryCode;
  isCounterparty: boolean;
}

/** `envelope_closed`: another request of the same envelope was declined or expired. */
export type ExpiryReason = 'timeout' | 'superseded' | 'cancelled' | 'envelope_closed';

export interface SignatureRequest extends Signer {
  id: string;
  versionNumber: number;
  envelopeNumber: number;
  /** Requests with an equal value are signed at once, after those with a lower value. */
  signOrder: number;
  status: 'requested' | 'signed' | 'declined' | 'expired';
  expiryReason: ExpiryReason | null;
  declineComment: string | null;
  /** Null until it is this signer's turn. */
  activatedAt: string | null;
  closedAt: string | null;
}

export type DocumentFields = Pick<DocumentSummary, 'title' | 'kind' | 'amount'>;

/** Everything that a transition reads or changes. */
export interface DocumentSnapshot extends DocumentFields {
  id: string;
  workspaceId: string;
  ownerId: string;
  state: DocumentState;
  /** Set while `state` is `archived`. */
  restoreState: DocumentState | null;
  currentVersion: number;
  /** Counts the approval cycles; 0 before the first submit. */
  cycleNumber: number;
  /** The steps of cycle `cycleNumber`, in order. */
  steps: ApprovalStep[];
  /** The requests of every version, by envelope and signing order. */
  signatureRequests: SignatureRequest[];
}

/** `admin` is a member who acts with admin rights, which only the removal of a member needs. */
export type Actor =
  { kind: 'member' | 'admin'; memberId: string } | { kind: 'link_signer'; name: string } | { kind: 'system' };

export type Command =
  | { type: 'edit'; fields: Partial<DocumentFields> }
  | { type: 'submit'; approverIds: string[] }
  | { type: 'approve'; stepId: string; comment?: string }
  | { type: 'return'; stepId: string; comment: string }
  | { type: 'reject'; stepId: string; comment: string }
  | { type: 'reassign'; stepId: string; approverId: string; comment?: string }
  | { type: 'withdraw' }
  | { type: 'add_version'; comment?: string; amount?: Money | null; approverIds?: string[] }
  | { type: 'archive' }
  | { type: 'restore' }
  | { type: 'replace_member'; memberId: string; successorId: string | undefined }
  | { type: 'request_signatures'; signers: Signer[]; isOrdered: boolean }
  | { type: 'resend_signature'; requestId: string }
  | { type: 'sign'; requestId: string }
  | { type: 'decline_signature'; requestId: string; comment: string | null }
  | { type: 'expire_signature'; requestId: string; reason: 'timeout' | 'cancelled' }
  | { type: 'cancel_signing' }
  | { type: 'mark_sent'; recipientNames: string[] };

export type CommandOf<TType extends Command['type']> = Extract<Command, { type: TType }>;

/** The workspace data that decides who gets a step. Every id is that of active staff. */
export interface RoutingData {
  templateSteps: TemplateStep[];
  ownerManagerId: string | null;
  /** Longest-serving first. */
  adminIds: string[];
  hasSingleStaffMember: boolean;
  /** Holds the members whose delegation period includes the current time. */
  delegateIdByMemberId: Record<string, string>;
}

export interface Environment extends RoutingData {
  /** The approvers and delegators in the document's `steps` who have left the workspace. */
  removedApproverIds: string[];
  currentTime: string;
  generateId(): string;
}

export type EventDraft = Pick<HistoryEvent, 'action'> &
  Partial<Pick<HistoryEvent, 'comment' | 'detail' | 'targetMemberId' | 'versionNumber'>> & {
    /** Defaults to the actor of the command. */
    actor?: Actor;
  };

export interface Transition {
  document: DocumentSnapshot;
  /** The first event is the action and carries the change of state. The others are its consequences. */
  events: EventDraft[];
}
