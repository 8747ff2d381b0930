import type { Message, Policy } from '@paraph/api-schema';

import { addMember, createWorkspace, type MemberActor, type ServerHandle, uploadFile } from './api-actors';
import { createGroup, sendFile } from './chat-actors';
import { createPlainPdf } from './fixtures/plain-pdf';

/** Maps each heading to its text. */
type Sections = Record<string, string>;

const POLICY_TITLE = 'Contracting policy';

/** Gives three rules and one passage without a rule. */
const POLICY_SECTIONS: Sections = {
  Liability: 'We never accept unlimited liability.',
  Payment: 'Payment terms must be at least 30 days.',
  'Governing law': 'Contracts should be governed by Norwegian or English law.',
  Publicity: 'Suppliers must not use our name in their marketing.',
};

/** Violates the first two rules of POLICY_SECTIONS. */
const RISKY_CONTRACT_SECTIONS: Sections = {
  Payment: 'The Customer shall pay each invoice within fifteen (15) days of its date.',
  Liability: 'The liability of the Customer under this Agreement shall be unlimited.',
  Publicity: 'The Supplier may name the Customer in its advertising.',
  'Governing law': 'This Agreement is governed by the laws of Norway.',
};

export interface LegalTeam {
  admin: MemberActor;
  employee: MemberActor;
  chat: { id: string };
}

export async function createLegalTeam(server: ServerHandle): Promise<LegalTeam> {
  const admin = await createWorkspace(server);
  const employee = await addMember(server, admin, { displayName: 'Mira Kovač' });
  return { admin, employee, chat: await createGroup(employee, [admin], 'Halden supply deal') };
}

export function createPolicyPdf(sections = POLICY_SECTIONS): Uint8Array {
  return createSectionsPdf(POLICY_TITLE, sections);
}

/** The policy's `status` is `reading` until the server has run its job. */
export async function createPolicy(
  admin: MemberActor,
  content = createPolicyPdf(),
  title = POLICY_TITLE,
): Promise<Policy> {
  const attachment = await uploadFile(admin, `${title}.pdf`, content);
  return admin.api.createPolicy({ title, attachmentId: attachment.id });
}

export async function sendContract(
  author: MemberActor,
  conversation: { id: string },
  sections = RISKY_CONTRACT_SECTIONS,
): Promise<Message> {
  const content = createSectionsPdf('Supply agreement', sections);
  return sendFile(author, conversation, { fileName: 'Supply agreement.pdf', content });
}

function createSectionsPdf(title: string, sections: Sections): Uint8Array {
  const lines = Object.entries(sections).flatMap(([heading, text], index) => ['', `${index + 1}. ${heading}`, text]);
  return createPlainPdf([title, ...lines]);
}
