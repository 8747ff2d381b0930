import {
  type CountryCode,
  createApiClient,
  type DocumentSummary,
  type RequestInput,
  type Signature,
  type SignatureMark,
  type SignaturePoint,
  type SignerCredentials,
  type SignerInput,
} from '@paraph/api-schema';

import { generateEmail, type MemberActor } from './api-actors';
import type { Mailbox } from './mailbox';

interface MailingServer {
  baseUrl: string;
  mailbox: Mailbox;
}

export function createCounterparty(fields: Partial<SignerInput> = {}): SignerInput {
  return { name: 'Jonas Brandt', email: generateEmail(), country: 'DE', ...fields };
}

export function createMemberSigner({ displayName, email }: MemberActor, country: CountryCode): SignerInput {
  return { name: displayName, email, country };
}

/** Returns the new requests in the order of `people`. A member signs from the Netherlands. */
export async function requestSignatures<const TPeople extends (MemberActor | SignerInput)[]>(
  owner: MemberActor,
  document: Pick<DocumentSummary, 'id' | 'currentVersion'>,
  people: TPeople,
  options: Partial<RequestInput<'requestSignatures'>> = {},
): Promise<{ [TIndex in keyof TPeople]: Signature }> {
  const signers = people.map((person): SignerInput => ('api' in person ? createMemberSigner(person, 'NL') : person));
  const { signatures } = await owner.api.requestSignatures({
    documentId: document.id,
    versionNumber: document.currentVersion,
    signers,
    ...options,
  });
  const openSignatures = signers.map(({ email }) =>
    signatures.find(({ signerEmail, status }) => signerEmail === email && status === 'requested'),
  );
  return openSignatures as { [TIndex in keyof TPeople]: Signature };
}

/** Returns the token of the latest signing link that `email` received. */
export function getSigningToken({ mailbox }: MailingServer, email: string): string {
  const tokens = mailbox.getEmails(email).map(({ text }) => /\/sign\/([\w-]+)/.exec(text)?.[1]);
  const token = tokens.findLast(Boolean);
  if (!token) throw new Error(`email ${email} has received no signing link`);
  return token;
}

export function getSigningUrl(server: MailingServer, email: string): string {
  return `${server.baseUrl}/sign/${getSigningToken(server, email)}`;
}

/** Asks for a code as the signing page does, and reads it from the signer's mailbox. */
export async function getLinkCredentials(
  server: MailingServer,
  { id, signerEmail }: Signature,
): Promise<Required<SignerCredentials>> {
  const token = getSigningToken(server, signerEmail);
  await createApiClient({ baseUrl: server.baseUrl }).requestSigningCode({ token });
  return { signatureId: id, link: { token, code: server.mailbox.getLatestCode(signerEmail) } };
}

export async function signWithLink(
  server: MailingServer,
  signature: Signature,
  mark: SignatureMark = { type: 'typed', text: signature.signerName },
): Promise<void> {
  const credentials = await getLinkCredentials(server, signature);
  await createApiClient({ baseUrl: server.baseUrl }).signDocument({ ...credentials, mark, hasConsented: true });
}

export async function declineWithLink(server: MailingServer, signature: Signature, comment?: string): Promise<void> {
  const credentials = await getLinkCredentials(server, signature);
  await createApiClient({ baseUrl: server.baseUrl }).declineSignature({ ...credentials, comment });
}

export async function signInApp(signer: MemberActor, signature: Signature, mark = createDrawnMark()): Promise<void> {
  await signer.api.signDocument({ signatureId: signature.id, mark, hasConsented: true });
}

/** Returns the HTML that the verification page answers with. */
export async function uploadForVerification(server: { baseUrl: string }, content: Uint8Array): Promise<string> {
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(content)]), 'sealed.pdf');
  return (await fetch(`${server.baseUrl}/verify`, { method: 'POST', body })).text();
}

/** A stroke of `loopCount` slanted loops that shrink to the right, and an underline. */
export function createDrawnMark(loopCount = 6): SignatureMark {
  const pointCount = 24 * loopCount;
  const loops = Array.from({ length: pointCount }, (_, index): SignaturePoint => {
    const progress = index / pointCount;
    const angle = progress * loopCount * 2 * Math.PI;
    const height = (1 - Math.cos(angle)) * (26 + 100 * Math.exp(-5 * progress) + 16 * Math.sin(angle / 3));
    return [Math.round(170 + 640 * progress + 38 * Math.sin(angle) + 0.35 * height), Math.round(275 - height)];
  });
  const underline: SignaturePoint[] = [
    [240, 325],
    [560, 290],
    [860, 300],
  ];
  return { type: 'drawn', strokes: [loops, underline] };
}
