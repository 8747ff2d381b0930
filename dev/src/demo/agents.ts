import type { DemoCompany } from './company';
import { seedFinanceRun } from './finance';
import { askAgent } from '../agent-actors';
import { createGroup, sendFile } from '../chat-actors';
import { createContractPdf } from '../fixtures/pdf';

export async function seedAgents(company: DemoCompany): Promise<void> {
  await seedFinanceRun(company);
  await seedOfficeChat(company);
}

/** Both proposals wait for Omar's tap. */
async function seedOfficeChat({ members, setClockDaysAgo }: DemoCompany): Promise<void> {
  const { ingrid, omar, sofia, claire } = members;
  setClockDaysAgo(1, '09:20');
  const chat = await createGroup(ingrid, [omar, sofia, claire], 'Front office');
  const letter = await sendFile(sofia, chat, {
    fileName: 'Scan 0042.pdf',
    content: await createRentLetter(),
    text: 'This came in the post today.',
  });
  setClockDaysAgo(1, '09:31');
  await askAgent(omar, letter, '@records please register this');
  setClockDaysAgo(1, '13:05');
  await askAgent(omar, chat, '@hr I’m off the first week of August, Sofia will cover');
}

function createRentLetter(): Promise<Uint8Array> {
  return createContractPdf({
    title: 'Notice of rent review',
    subtitle: 'Lage Weide Properties · For the attention of Claire Dubois',
    clauses: [
      {
        heading: 'Workshop and warehouse',
        text: 'Dear Ms Dubois,\nThe rent rises by 2.8% from the next quarter. Please send any objection within six weeks.\n\nYours sincerely,\nJoost Meijer',
      },
    ],
  });
}
