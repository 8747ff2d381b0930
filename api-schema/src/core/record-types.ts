export type RecordType = 'account' | 'member' | 'conversation' | 'message' | 'document' | 'approval_setting';

/** Payload of `record:changed`. It has no content, so the recipient refetches under its own access rights. */
export interface RecordChange {
  recordType: RecordType;
  recordId: string;
}
