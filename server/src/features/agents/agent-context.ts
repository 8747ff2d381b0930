import { readAttachmentContent } from '#features/attachments/attachment-content';
import { requireReadableAttachment } from '#features/attachments/attachment-queries';
import { type ExtractedText, getAttachmentText } from '#features/attachments/attachment-text';
import type { CurrentMember, ServiceContext } from '#infrastructure/context';
import { createReadOnlyDatabase } from '#infrastructure/database/read-only-database';

/** All that an agent or the assistant can use. `database` is read-only, and there is no mailer, socket or storage. */
export interface AgentContext extends Pick<
  ServiceContext,
  'clock' | 'database' | 'fileProcessor' | 'languageModel' | 'logger'
> {
  /** The requester. Every query is scoped to what they see. */
  member: CurrentMember;
  readFileText(attachmentId: string): Promise<ExtractedText>;
  readFileContent(attachmentId: string): Promise<Uint8Array>;
}

export function createAgentContext(services: ServiceContext, member: CurrentMember): AgentContext {
  const { clock, database, fileProcessor, languageModel, logger } = services;
  const requireAttachment = (attachmentId: string) => requireReadableAttachment(database, member.id, attachmentId);
  return {
    clock,
    fileProcessor,
    languageModel,
    logger,
    member,
    database: createReadOnlyDatabase(database),
    readFileText: async (attachmentId) => getAttachmentText(services, (await requireAttachment(attachmentId)).id),
    readFileContent: async (attachmentId) => readAttachmentContent(services, await requireAttachment(attachmentId)),
  };
}
