import type { Conversation } from '@paraph/api-schema';

import type { DemoCompany } from './company';
import { buildInvoice, createEuroAmount } from './document-files';
import { createGroup, markRead, sendMessage } from '../chat-actors';
import { approvePendingStep, returnPendingStep, uploadDocumentFile } from '../document-actors';
import { getRelativeDate } from '../relative-date';
import {
  createAssignment,
  createTask,
  getProcessDocument,
  startInvoice,
  startLeave,
  startSupport,
} from '../work-actors';

/** Tasks in every state, and one process of each type in the chat of Omar's team. */
export async function seedWork(company: DemoCompany): Promise<void> {
  const { omar, sofia, bram, yuki } = company.members;
  company.setClockDaysAgo(9, '08:30');
  const chat = await createGroup(omar, [sofia, bram, yuki], 'Operations team');
  await seedSupportRequest(company, chat);
  await seedApproval(company, chat);
  await seedInvoice(company, chat);
  await seedLeave(company, chat);
  await seedTasks(company);
  await seedMessageTasks(company, chat);
}

async function seedSupportRequest({ members, setClockDaysAgo }: DemoCompany, chat: Conversation): Promise<void> {
  setClockDaysAgo(8, '09:10');
  const message = await sendMessage(members.bram, chat, 'The label printer at dock 2 skips every third label again.');
  await startSupport(members.bram, members.yuki, {
    messageId: message.id,
    subject: 'Label printer at dock 2',
    description: 'Cleaning the sensor didn’t help. We use the printer at dock 1 for now.',
    priority: 'low',
  });
}

async function seedApproval(
  { members: { omar, sofia }, setClockDaysAgo }: DemoCompany,
  chat: Conversation,
): Promise<void> {
  setClockDaysAgo(4, '13:20');
  const process = await sofia.api.startApprovalProcess({
    conversationId: chat.id,
    title: 'Saddle samples from two makers',
    kind: 'request',
    text: 'I would like to order twenty saddles from each maker for the comfort test. The total is €760.',
    approverIds: [omar.id],
  });
  setClockDaysAgo(4, '15:05');
  await approvePendingStep(omar, await getProcessDocument(omar, process));
}

async function seedInvoice({ members: { sofia }, setClockDaysAgo }: DemoCompany, chat: Conversation): Promise<void> {
  const invoice = { supplier: 'Karton Noord', invoiceNumber: 'KN-5531' };
  const file = await buildInvoice(invoice.invoiceNumber, invoice.supplier, '600 shipping boxes for bicycles.', 2874);
  setClockDaysAgo(2, '10:45');
  await startInvoice(sofia, {
    ...invoice,
    conversationId: chat.id,
    attachmentId: await uploadDocumentFile(sofia, file),
    amount: createEuroAmount(2874),
    dueDate: getRelativeDate(3),
    iban: 'NL91ABNA0417164300',
  });
}

async function seedLeave({ members, setClockDaysAgo }: DemoCompany, chat: Conversation): Promise<void> {
  const { omar, sofia, bram } = members;
  const daysUntilMonday = 22 - new Date().getDay();
  const week = { firstDay: getRelativeDate(daysUntilMonday), lastDay: getRelativeDate(daysUntilMonday + 4) };
  setClockDaysAgo(2, '14:00');
  await startLeave(bram, { ...week, conversationId: chat.id, substituteId: sofia.id, note: 'Skiing with the family.' });

  setClockDaysAgo(1, '09:15');
  const document = await getProcessDocument(omar, await startLeave(sofia, week));
  setClockDaysAgo(1, '10:30');
  await returnPendingStep(omar, document, 'Bram is away that week. Could you take the week after?');
}

async function seedTasks({ members, setClockDaysAgo }: DemoCompany): Promise<void> {
  const { ingrid, omar, helen, sofia, yuki } = members;
  setClockDaysAgo(5, '09:40');
  await createAssignment(ingrid, omar, {
    title: 'Send the freight summary',
    description: 'Cost per bicycle for each carrier, last quarter against the one before. One page is enough.',
    dueDate: getRelativeDate(-1),
  });
  await createAssignment(helen, omar, { title: 'Review the travel policy', dueDate: getRelativeDate(4) });
  await createAssignment(omar, yuki, { title: 'Write up the cold test results', dueDate: getRelativeDate(5) });
  await createTask(omar, { title: 'Confirm the stock count team', dueDate: getRelativeDate(0) });
  await createTask(omar, { title: 'Renew the cargo insurance', dueDate: getRelativeDate(21) });
  await createTask(sofia, { title: 'Shortlist tyre suppliers' });
  await createTask(ingrid, { title: 'Prepare the board update', dueDate: getRelativeDate(6) });

  const inspection = await createTask(omar, { title: 'Book the forklift inspection', dueDate: getRelativeDate(-2) });
  const quote = await createTask(omar, { title: 'Get a quote for a second 3D printer' });
  setClockDaysAgo(2, '11:25');
  await omar.api.completeTask({ taskId: inspection.id });
  await omar.api.cancelTask({ taskId: quote.id });
}

async function seedMessageTasks({ members, setClockDaysAgo }: DemoCompany, chat: Conversation): Promise<void> {
  const { omar, sofia, bram } = members;
  setClockDaysAgo(1, '13:10');
  const request = await sendMessage(bram, chat, 'Meridian needs our spring volumes by tomorrow.');
  await createTask(omar, { messageId: request.id, title: 'Send Meridian our volumes', dueDate: getRelativeDate(0) });

  setClockDaysAgo(1, '13:25');
  const question = await sendMessage(omar, chat, 'Can we get a second quote for the brake discs?');
  const title = 'Get a second quote for brake discs';
  await createAssignment(omar, sofia, { messageId: question.id, title, dueDate: getRelativeDate(3) });
  for (const reader of [omar, sofia]) await markRead(reader, question);
}
