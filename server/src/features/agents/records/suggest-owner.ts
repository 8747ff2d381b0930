import type { DocumentKind, RegistrationProposal } from '@paraph/api-schema';

import { extractKeywords, findNamedKind } from './describe-file';
import { listRecentDocuments, listSenderDocuments, type OwnedDocument } from './registration-queries';
import type { AgentContext } from '../agent-context';
import { type Colleague, findByFullName, findByName, listColleagues } from '../named-colleagues';

/** An earlier document is similar when the new one has at least this share of its title's keywords. */
const MIN_KEYWORD_SHARE = 0.5;
const MIN_DOCUMENTS_OF_KIND = 2;

type OwnerSuggestion = Pick<RegistrationProposal, 'ownerId' | 'ownerReason'>;

interface OwnerEvidence {
  requestText: string;
  documentText: string;
  senderAddress: string | null;
  kind: DocumentKind;
}

/** Uses the strongest evidence that exists, and only documents that the requester sees. */
export async function suggestOwner(
  context: AgentContext,
  { requestText, documentText, senderAddress, kind }: OwnerEvidence,
): Promise<OwnerSuggestion> {
  const { database, member } = context;
  const colleagues = await listColleagues(context);
  const recipients = colleagues.filter(({ email }) => email !== senderAddress);
  const senderDocuments = senderAddress ? await listSenderDocuments(database, member, senderAddress) : [];
  // One person's leave says nothing about who owns another's.
  const recentDocuments = kind === 'leave' ? [] : await listRecentDocuments(database, member, kind);
  return (
    suggestColleague(findByName(colleagues, requestText), 'Named in the request.') ??
    suggestBySender(senderDocuments) ??
    suggestColleague(findByFullName(recipients, documentText), 'Named in the document.') ??
    suggestBySimilarity(recentDocuments, documentText) ??
    suggestByKind(recentDocuments) ?? {
      ownerId: member.id,
      ownerReason: 'No colleague is named in it or owns anything similar.',
    }
  );
}

function suggestColleague(colleague: Colleague | undefined, ownerReason: string): OwnerSuggestion | undefined {
  return colleague && { ownerId: colleague.id, ownerReason };
}

function suggestBySender(documents: OwnedDocument[]): OwnerSuggestion | undefined {
  const owner = findMainOwner(documents);
  if (!owner) return undefined;
  const share = owner.documentCount < documents.length ? `${owner.documentCount} of ` : '';
  const total = documents.length === 1 ? 'document' : `${documents.length} documents`;
  return { ownerId: owner.ownerId, ownerReason: `Owns ${share}the last ${total} from this sender.` };
}

function suggestBySimilarity(documents: OwnedDocument[], documentText: string): OwnerSuggestion | undefined {
  const keywords = new Set(extractKeywords(documentText));
  const similarDocuments = documents.filter(({ title }) => {
    const titleKeywords = extractKeywords(title).filter((keyword) => !findNamedKind(keyword));
    const matchCount = titleKeywords.filter((keyword) => keywords.has(keyword)).length;
    return matchCount > 0 && matchCount >= titleKeywords.length * MIN_KEYWORD_SHARE;
  });
  const owner = findMainOwner(similarDocuments);
  if (!owner) return undefined;
  const total = owner.documentCount === 1 ? 'a similar document' : `${owner.documentCount} similar documents`;
  return { ownerId: owner.ownerId, ownerReason: `Owns ${total}.` };
}

function suggestByKind(documents: OwnedDocument[]): OwnerSuggestion | undefined {
  const owner = findMainOwner(documents);
  if (!owner || owner.documentCount < MIN_DOCUMENTS_OF_KIND || owner.documentCount <= documents.length / 2)
    return undefined;
  return { ownerId: owner.ownerId, ownerReason: 'Owns most of the recent documents of this kind.' };
}

/** The owner of the most `documents`. On a tie, it is the one who comes first. */
function findMainOwner(documents: OwnedDocument[]): { ownerId: string; documentCount: number } | undefined {
  const countsByOwnerId = new Map<string, number>();
  for (const { ownerId } of documents) countsByOwnerId.set(ownerId, (countsByOwnerId.get(ownerId) ?? 0) + 1);
  const owners = [...countsByOwnerId].map(([ownerId, documentCount]) => ({ ownerId, documentCount }));
  return owners.sort((first, second) => second.documentCount - first.documentCount)[0];
}
