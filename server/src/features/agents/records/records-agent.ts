import { type Attachment, type Finding, registrationFieldsSchema, UNREADABLE_FILE_MESSAGES } from '@paraph/api-schema';

import { describeFile, findNamedKind } from './describe-file';
import { findRegistration, getRegistrationSource, REGISTERED_BY_COLLEAGUE_TEXT } from './registration-queries';
import { suggestOwner } from './suggest-owner';
import type { Agent } from '../agent';
import type { AgentContext } from '../agent-context';
import { createFinding } from '../create-finding';
import { runModelOrFallBack } from '../model-fallback';
import { selectAttachment } from '../select-attachment';

/** About two pages, which say what a document is and whom it is for. */
const MAX_TEXT_LENGTH = 6000;

export const runRecordsAgent: Agent = async (context, { text: requestText, attachments, mail }) => {
  const attachment = selectAttachment({ attachments, text: requestText }, isDocumentName);
  if (!attachment && !mail) return { text: 'Attach the file that you want to register, and mention @records again.' };

  const { sourceKey, senderAddress } = await getRegistrationSource(context.database, mail, attachment?.id);
  const registration = await findRegistration(context.database, context.member, sourceKey);
  if (registration && !registration.isVisible) return { text: REGISTERED_BY_COLLEAGUE_TEXT };

  const { fileText, findings } = attachment ? await readFile(context, attachment) : { fileText: '', findings: [] };
  if (attachment && !mail && attachments.length > 1) {
    findings.push(
      createFinding(
        'low',
        'More than one file',
        `This is for ${attachment.fileName}. For another file, mention @records with its name.`,
      ),
    );
  }

  const mailText = mail?.text.slice(0, MAX_TEXT_LENGTH) ?? '';
  const file = { fileName: attachment?.fileName, subject: mail?.subject, text: fileText || mailText };
  const {
    result: { kind, title },
    modelStatus,
  } = await runModelOrFallBack(context, describeFile(file), (model) =>
    model.generateObject({
      instructions: 'Classify a document that a company has received, and give it a short, specific title.',
      input: file,
      outputSchema: registrationFieldsSchema.pick({ kind: true, title: true }),
    }),
  );
  const documentText = [title, mail?.from?.name, mailText, fileText].join('\n');
  const owner = await suggestOwner(context, { requestText, documentText, senderAddress, kind });

  return {
    text: 'Suggestion · nothing is registered yet',
    attachmentId: attachment?.id,
    proposal: { type: 'registration', kind, title, ...owner },
    findings,
    modelStatus,
  };
};

/** A mail often has a logo or the general terms beside the file that matters. */
function isDocumentName(fileName: string): boolean {
  return findNamedKind(fileName) !== undefined;
}

async function readFile(context: AgentContext, { id }: Attachment): Promise<{ fileText: string; findings: Finding[] }> {
  const text = await context.readFileText(id);
  if (text.status === 'extracted') return { fileText: text.pages.join('\n').slice(0, MAX_TEXT_LENGTH), findings: [] };
  const note = `${UNREADABLE_FILE_MESSAGES[text.cause]} The suggestion doesn’t use its content.`;
  return { fileText: '', findings: [createFinding('medium', 'Unreadable file', note)] };
}
