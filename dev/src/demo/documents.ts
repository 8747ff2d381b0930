import type { DocumentDetails } from '@paraph/api-schema';
import { MINUTE_MS } from '@paraph/server/infrastructure/clock';

import type { DemoCompany } from './company';
import { buildAgreement, buildInvoice, buildPdf, buildWordFile, createEuroAmount } from './document-files';
import { sendMessage } from '../chat-actors';
import {
  addVersion,
  approvePendingStep,
  createDocumentInApproval,
  createDraft,
  getPendingStepInput,
  returnPendingStep,
  uploadDocumentFile,
} from '../document-actors';

const DECISION_DELAY_MS = 130 * MINUTE_MS;

const MOTOR_CLAUSES = {
  Delivery:
    'The Supplier shall deliver 2,400 mid-drive motors to the Customer’s workshop in Utrecht, in twelve equal monthly shipments. Title and risk pass to the Customer when a shipment has been unloaded.',
  Price: 'The price is €160 for each motor, excluding VAT. It is fixed for the first twelve (12) months.',
  Payment: 'The Customer shall pay each correct invoice by bank transfer within fifteen (15) days of receiving it.',
  Inspection:
    'The Customer may inspect each shipment for ten (10) working days after delivery, and may reject any motor that does not meet the agreed specification.',
  Warranty: 'The Supplier warrants each motor against defects in material and workmanship for twelve (12) months.',
  Liability: 'The Customer’s liability under this Agreement shall be unlimited.',
  Renewal:
    'This Agreement renews automatically for successive one-year terms, unless either party gives six (6) months’ written notice.',
};

const REVISED_MOTOR_CLAUSES = {
  ...MOTOR_CLAUSES,
  Payment: MOTOR_CLAUSES.Payment.replace('fifteen (15)', 'thirty (30)'),
  Warranty: `${MOTOR_CLAUSES.Warranty.replace('twelve (12)', 'twenty-four (24)')} It pays the freight for every replacement.`,
};

/** Documents in every state before signing. Three of them wait for Omar. */
export async function seedDocuments(company: DemoCompany): Promise<void> {
  await seedInvoiceTemplate(company);
  await seedApprovedContracts(company);
  await seedRejectedRequests(company);
  await seedInvoices(company);
  await seedRevisedContract(company);
  await seedRecentDocuments(company);
}

async function seedInvoiceTemplate({ members: { ingrid, helen }, setClockDaysAgo }: DemoCompany): Promise<void> {
  setClockDaysAgo(40, '09:45');
  await ingrid.api.saveApprovalTemplate({
    kind: 'invoice',
    steps: [
      { approverId: null, aboveAmount: null },
      { approverId: helen.id, aboveAmount: createEuroAmount(5000) },
    ],
  });
}

async function seedApprovedContracts(company: DemoCompany): Promise<void> {
  const { omar, sofia, bram, claire } = company.members;
  const lease = await buildAgreement('Warehouse lease renewal', 'Lage Weide Vastgoed B.V.', {
    Premises:
      'The Landlord lets unit 14, with 1,850 square metres of floor space and four loading docks, to the Tenant.',
    Term: 'The lease is renewed for thirty-six (36) months from the day after the current term ends.',
    Rent: 'The rent is €96,000 a year, payable in equal monthly instalments in advance.',
  });
  company.setClockDaysAgo(12, '10:20');
  await approveAllSteps(
    company,
    await createDocumentInApproval(bram, [claire, omar], { ...lease, amount: createEuroAmount(96_000) }),
  );

  const packaging = await buildAgreement('Packaging supply agreement', 'Karton Noord B.V.', {
    Supply: 'The Supplier shall deliver recyclable shipping boxes within ten (10) working days of each order.',
    Payment: 'The Customer shall pay each correct invoice within thirty (30) days of receiving it.',
  });
  company.setClockDaysAgo(4, '09:35');
  await approveAllSteps(company, await createDocumentInApproval(sofia, [claire, omar], packaging));
}

async function seedRejectedRequests({ members: { omar, sofia, yuki }, setClockDaysAgo }: DemoCompany): Promise<void> {
  setClockDaysAgo(9, '11:10');
  const printer = await createDocumentInApproval(yuki, [omar], {
    ...buildWordFile('Second 3D printer', 'A second printer would halve the wait for prototype brackets.'),
    kind: 'request',
    amount: createEuroAmount(6900),
  });
  setClockDaysAgo(8, '08:50');
  await omar.api.rejectDocument({
    ...getPendingStepInput(printer),
    comment: 'Not this quarter. Let’s use the print service until the new frame is final.',
  });

  setClockDaysAgo(3, '13:25');
  const visit = await createDocumentInApproval(sofia, [omar], {
    ...buildWordFile(
      'Supplier visit to Porto',
      'I would like to audit two frame makers near Porto before we choose a second source.',
      'The trip takes three days. Flights, hotel and a rental car come to €1,340.',
    ),
    kind: 'request',
    amount: createEuroAmount(1340),
  });
  setClockDaysAgo(2, '16:05');
  await returnPendingStep(omar, visit, 'Good idea. Please take Yuki along to check the welds, and update the cost.');
}

async function seedInvoices(company: DemoCompany): Promise<void> {
  const { bram, pawel } = company.members;
  const audit = await buildInvoice('A-0877', 'Brink Accountants', 'Interim audit of stock and receivables.', 3630);
  company.setClockDaysAgo(10, '09:15');
  await approveAllSteps(company, await createDocumentInApproval(pawel, [], audit));

  const freight = await buildInvoice(
    'MF-20418',
    'Meridian Freight',
    'Fourteen full loads to dealers in Germany.',
    18_420,
  );
  company.setClockDaysAgo(6, '14:40');
  await createDocumentInApproval(bram, [], freight);
}

async function seedRevisedContract({ members, setClockDaysAgo }: DemoCompany): Promise<void> {
  const { ingrid, omar, sofia, claire } = members;
  const title = 'Motor supply agreement';
  const supplier = 'Alpen Antrieb GmbH';
  setClockDaysAgo(5, '10:30');
  const firstFile = await buildAgreement(title, supplier, MOTOR_CLAUSES);
  const firstVersion = await createDocumentInApproval(sofia, [claire, omar, ingrid], {
    ...firstFile,
    amount: createEuroAmount(384_000),
  });
  setClockDaysAgo(4, '15:10');
  await returnPendingStep(claire, firstVersion, 'We need 30 days to pay and a 24-month warranty.');

  setClockDaysAgo(3, '11:45');
  const { content } = await buildAgreement(title, supplier, REVISED_MOTOR_CLAUSES);
  const comment = 'Alpen accepted both points.';
  const secondVersion = await addVersion(sofia, firstVersion, { fileName: `${title} v2.pdf`, content, comment });
  setClockDaysAgo(3, '16:40');
  await approvePendingStep(claire, secondVersion);

  if (!secondVersion.discussion) throw new Error(`document ${secondVersion.id} has no discussion`);
  const discussion = { id: secondVersion.discussion.conversationId };
  await sendMessage(omar, discussion, 'Does the fixed price cover the spring shipments too?');
  setClockDaysAgo(3, '16:52');
  await sendMessage(sofia, discussion, 'Yes, all twelve. It’s in clause 2.');
}

async function seedRecentDocuments({ members, setClockMinutesAgo }: DemoCompany): Promise<void> {
  const { omar, helen, sofia, bram, yuki, pawel } = members;
  setClockMinutesAgo(170);
  const title = 'Customs notice on battery imports';
  const notice = await buildPdf(
    { title, subtitle: 'From the customs office, Port of Rotterdam' },
    { Declarations: 'From next quarter, each import declaration for lithium batteries must include the test summary.' },
  );
  await pawel.api.registerDocument({
    title,
    kind: 'letter',
    ownerId: bram.id,
    attachmentId: await uploadDocumentFile(pawel, notice),
  });

  setClockMinutesAgo(95);
  await createDocumentInApproval(yuki, [omar, helen], {
    ...buildWordFile(
      'Climate chamber rental',
      'We need a climate chamber for two weeks to finish the winter range tests of the new battery pack.',
      'The university lab has a free slot next month. Without it, certification moves back by a quarter.',
      'The price includes a technician for the first day.',
    ),
    kind: 'request',
  });

  setClockMinutesAgo(55);
  await createDraft(sofia, {
    ...buildWordFile(
      'Letter to tyre suppliers',
      'Dear supplier,',
      'We invite you to quote for 9,600 tyres for next season.',
    ),
    kind: 'letter',
  });
}

/** Each approver decides DECISION_DELAY_MS after the one before. */
async function approveAllSteps({ members, stack }: DemoCompany, document: DocumentDetails): Promise<DocumentDetails> {
  let currentDocument = document;
  for (const { approverId } of document.steps) {
    const approver = Object.values(members).find(({ id }) => id === approverId);
    if (!approver) throw new Error(`approverId ${approverId} is not a demo member`);
    stack.clock.advanceTime(DECISION_DELAY_MS);
    currentDocument = await approvePendingStep(approver, currentDocument);
  }
  return currentDocument;
}
