import { completeTask } from './complete-task';
import { createTask } from './create-task';
import { draftReply } from './draft-reply';
import { findDocument } from './find-document';
import { getRequestStatus } from './get-request-status';
import { listApprovals } from './list-approvals';
import { listEvents } from './list-events';
import { listMail } from './list-mail';
import { listTasks } from './list-tasks';
import { openResult } from './open-result';
import { requestLeave } from './request-leave';
import { summarizeChat } from './summarize-chat';
import { summarizeDay } from './summarize-day';
import { unsupported } from './unsupported';

/** Of two intents that match at the same cue level, the earlier one is chosen. */
export const INTENT_DEFINITIONS = [
  openResult,
  draftReply,
  createTask,
  completeTask,
  getRequestStatus,
  listApprovals,
  summarizeChat,
  listEvents,
  listTasks,
  summarizeDay,
  findDocument,
  requestLeave,
  listMail,
  unsupported,
];
