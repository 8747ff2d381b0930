import type { DemoCompany } from './company';
import { createGroup, createVoiceMessage, markRead, sendFile, sendMessage, sendReply } from '../chat-actors';
import { createContractPdf } from '../fixtures/pdf';

const DRAFT_AGREEMENT = {
  title: 'Battery Supply Agreement',
  subtitle: 'Draft for discussion',
  parties: ['Kestrel Cycles B.V.', 'Voltaro Cells AB'],
  clauses: [
    { heading: 'Delivery', text: 'The Supplier shall deliver 2,400 battery packs in twelve monthly shipments.' },
    { heading: 'Payment', text: 'The Customer shall pay each invoice within fifteen (15) days of its date.' },
    { heading: 'Warranty', text: 'Each pack shall keep 80% of its rated capacity for eighteen (18) months.' },
  ],
};

/** The internal chat about the Voltaro agreement. It has every kind of message, and two that Omar has not read. */
export async function seedDealChat({ members, setClockDaysAgo, setClockMinutesAgo }: DemoCompany): Promise<void> {
  const { ingrid, omar, helen, sofia, yuki, claire } = members;
  setClockDaysAgo(1, '14:05');
  const chat = await createGroup(sofia, [ingrid, omar, helen, yuki, claire], 'Battery supply deal');
  const goal = await sendMessage(sofia, chat, 'Our target: 2,400 battery packs at €205 each, signed this month.');
  await omar.api.setMessagePinned({ messageId: goal.id, isPinned: true });
  setClockDaysAgo(1, '14:22');
  await sendMessage(yuki, chat, 'Their cells passed our cold test at −10\u00a0°C.');

  setClockMinutesAgo(40);
  const draft = await sendFile(sofia, chat, {
    fileName: 'Battery supply agreement.pdf',
    content: await createContractPdf(DRAFT_AGREEMENT),
    text: 'Voltaro sent a new draft. Payment and warranty both changed.',
  });
  setClockMinutesAgo(36);
  await sendReply(omar, draft, 'We promise riders two years, so 18 months leaves a gap.');
  setClockMinutesAgo(33);
  await sendReply(claire, draft, 'Agreed. I’ll ask for a 24-month warranty.');

  setClockMinutesAgo(30);
  const question = await sendMessage(omar, chat, 'Thanks. @Helen Okafor can we pay within 15 days?');
  for (const reader of [omar, helen, sofia]) await markRead(reader, question);
  setClockMinutesAgo(13);
  await sendFile(helen, chat, createVoiceMessage(10));
  setClockMinutesAgo(12);
  const reply = await sendMessage(helen, chat, 'In short: we need 30 days.');
  for (const { api } of [sofia, claire]) await api.setReaction({ messageId: reply.id, emoji: '👍', isSelected: true });
  await yuki.api.setReaction({ messageId: reply.id, emoji: '👀', isSelected: true });
}
