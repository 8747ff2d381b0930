import type { AgentProposal, Attachment, Finding, MailDetails, ModelStatus } from '@paraph/api-schema';

import type { AgentContext } from './agent-context';

export interface RequestMail extends Pick<MailDetails, 'subject' | 'from' | 'to' | 'receivedAt'> {
  identityKey: string;
  text: string;
}

export interface AgentRequest {
  /** The requester's message, without its mentions of agents. */
  text: string;
  /** What the requester has already told this agent in the thread, oldest first. */
  earlierTexts: string[];
  /** The files of the request, or else the nearest ones before it. Never audio. */
  attachments: Attachment[];
  timeZone: string;
  /** The messages whose text or file the answer can quote. Deleting one of them retracts the answer. */
  sourceMessageIds: string[];
  /** Set when the run was started from the mail reader. */
  mail?: RequestMail;
}

export interface AgentAnswer {
  /** With `findings` or a `proposal`, a one-line summary that the card shows under the agent's name. */
  text: string;
  /** The file that was read. It ties `findings` to every document version that has this file. */
  attachmentId?: string;
  findings?: Finding[];
  proposal?: AgentProposal;
  modelStatus?: ModelStatus;
  /** `text` asks for something, and the requester's next reply in the thread answers it. */
  isQuestion?: boolean;
}

/** A rejection fails the run, which the requester can retry. A file that cannot be read is an answer. */
export type Agent = (context: AgentContext, request: AgentRequest) => Promise<AgentAnswer>;
