import { applyCommand } from '#features/documents/apply-command';
import { insertDocument, type NewDocument } from '#features/documents/insert-document';
import type { MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

type SubmittedDocument = Omit<NewDocument, 'state' | 'ownerId' | 'idempotencyKey'> & { approverIds: string[] };

/** Creates a document of the current member, starts its approval and returns its id. */
export async function submitNewDocument(
  context: MemberContext,
  transaction: Transaction,
  { approverIds, ...fields }: SubmittedDocument,
): Promise<string> {
  const memberId = context.member.id;
  const draft = await insertDocument(context, transaction, { ...fields, state: 'draft', ownerId: memberId });
  await applyCommand(context, transaction, draft, { kind: 'member', memberId }, { type: 'submit', approverIds });
  return draft.id;
}
