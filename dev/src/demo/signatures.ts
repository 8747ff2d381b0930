import type { DocumentDetails, SignerInput } from '@paraph/api-schema';

import type { DemoCompany } from './company';
import { CUSTOMS_MANDATE, DEALER_AGREEMENT, NON_DISCLOSURE_AGREEMENT, TOOLING_LOAN } from './signature-contracts';
import type { MemberActor } from '../api-actors';
import { createApprovedDocument } from '../document-actors';
import { type Contract, createContractPdf } from '../fixtures/pdf';
import { createDrawnMark, createMemberSigner, requestSignatures, signInApp } from '../signing-actors';

const DEALER: SignerInput = { name: 'Jonas Brandt', email: 'jonas@radhaus-brandt.example', country: 'DE' };

export async function seedSignatures(company: DemoCompany): Promise<void> {
  await seedSealedAgreement(company);
  await seedPartnerRequests(company);
  await seedOrderedRequest(company);
}

async function seedSealedAgreement({ members, setClockDaysAgo, stack }: DemoCompany): Promise<void> {
  const { sofia, claire, ingrid, viktor } = members;
  setClockDaysAgo(24, '10:15');
  const document = await createApprovedContract(sofia, claire, NON_DISCLOSURE_AGREEMENT);
  const [firstRequest, secondRequest] = await requestSignatures(sofia, document, [
    ingrid,
    createMemberSigner(viktor, 'SE'),
  ]);
  setClockDaysAgo(24, '13:40');
  await signInApp(ingrid, firstRequest);
  setClockDaysAgo(23, '09:12');
  await signInApp(viktor, secondRequest, createDrawnMark(8));
  // The jobs read the clock, so they finish before it moves again.
  await stack.waitForJobs();
}

async function seedPartnerRequests({ members, setClockDaysAgo, stack }: DemoCompany): Promise<void> {
  const { sofia, bram, omar, viktor, amara } = members;
  setClockDaysAgo(3, '11:05');
  const mandate = await createApprovedContract(bram, omar, CUSTOMS_MANDATE);
  await requestSignatures(bram, mandate, [createMemberSigner(amara, 'BE')]);

  const toolingLoan = await createApprovedContract(sofia, omar, TOOLING_LOAN);
  const [managerRequest] = await requestSignatures(sofia, toolingLoan, [omar, createMemberSigner(viktor, 'SE')], {
    message: 'The moulds ship as soon as this is signed.',
  });
  await stack.waitForJobs();
  setClockDaysAgo(3, '14:30');
  await signInApp(omar, managerRequest, { type: 'typed', text: omar.displayName });
}

async function seedOrderedRequest({ members, setClockDaysAgo, stack }: DemoCompany): Promise<void> {
  const { omar, claire, ingrid } = members;
  setClockDaysAgo(1, '16:20');
  const document = await createApprovedContract(omar, claire, DEALER_AGREEMENT);
  await requestSignatures(omar, document, [ingrid, DEALER], { isOrdered: true });
  await stack.waitForJobs();
}

export async function createApprovedContract(
  owner: MemberActor,
  approver: MemberActor,
  contract: Contract,
): Promise<DocumentDetails> {
  const { title } = contract;
  const content = await createContractPdf(contract);
  return createApprovedDocument(owner, approver, { title, content, fileName: `${title}.pdf` });
}
