export type RecordType =
  | 'account'
  | 'session'
  | 'member'
  | 'conversation'
  | 'message'
  | 'document'
  | 'approval_setting'
  | 'task'
  | 'process'
  | 'notification'
  | 'notification_setting'
  | 'mail'
  | 'calendar'
  | 'sign_on_provider'
  | 'agent_setting'
  | 'agent_run'
  | 'policy'
  | 'assistant_message';

/** Payload of `record:changed`. It has no content, so the recipient refetches under its own access rights. */
export interface RecordChange {
  recordType: RecordType;
  recordId: string;
}
