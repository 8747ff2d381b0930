import type { DemoCompany } from './company';
import { seedDealChat } from './deal-chat';
import { createGroup, createVoiceMessage, markRead, sendFile, sendMessage, sendReply } from '../chat-actors';
import { createJpeg } from '../fixtures/images';
import { createPdf } from '../fixtures/pdf';

export async function seedChats(company: DemoCompany): Promise<void> {
  await seedCompanyChat(company);
  await seedFinanceChat(company);
  await seedSupplierChat(company);
  await seedFreightChat(company);
  await seedDirectChats(company);
  await seedDealChat(company);
}

async function seedCompanyChat({ members, setClockDaysAgo }: DemoCompany): Promise<void> {
  const { ingrid, omar, helen, sofia, bram, yuki, pawel, claire } = members;
  setClockDaysAgo(30, '09:05');
  const chat = await createGroup(ingrid, [omar, helen, sofia, bram, yuki, pawel, claire], 'All hands');
  const welcome = await sendMessage(ingrid, chat, 'Welcome to Paraph. From today, work chats and approvals live here.');
  await ingrid.api.setMessagePinned({ messageId: welcome.id, isPinned: true });
  await markRead(omar, welcome);
  await omar.api.setConversationMuted({ conversationId: chat.id, isMuted: true });

  setClockDaysAgo(3, '15:20');
  const photo = await sendFile(yuki, chat, {
    fileName: 'Range test.jpg',
    content: await createJpeg(),
    text: 'The new prototype did 118 km on one charge today.',
  });
  for (const { api } of [ingrid, sofia, bram])
    await api.setReaction({ messageId: photo.id, emoji: '🎉', isSelected: true });
  setClockDaysAgo(3, '15:34');
  await sendMessage(bram, chat, 'With the wind or against it?');
  await sendMessage(yuki, chat, 'Both. It was a loop 🙂');
  setClockDaysAgo(2, '11:00');
  const notice = await sendMessage(ingrid, chat, 'The workshop is closed next Friday for the stock count.');
  for (const reader of [ingrid, sofia]) await markRead(reader, notice);
}

async function seedFinanceChat({ members, setClockDaysAgo }: DemoCompany): Promise<void> {
  const { ingrid, omar, helen, pawel } = members;
  setClockDaysAgo(6, '10:15');
  const chat = await createGroup(helen, [ingrid, omar, pawel], 'Finance team');
  const question = await sendMessage(omar, chat, 'Do we have room in this quarter’s budget for a second test rig?');
  await markRead(omar, question);
  setClockDaysAgo(6, '11:40');
  await markRead(omar, await sendReply(helen, question, 'Up to €12,000, if it is ordered before the quarter ends.'));

  setClockDaysAgo(1, '16:05');
  await sendMessage(pawel, chat, 'Month-end close starts on Monday. Please hand in open invoices by then.');
  setClockDaysAgo(1, '16:12');
  await sendMessage(helen, chat, '@Omar Haddad is the fuel surcharge on Meridian’s invoice what you agreed?');
}

async function seedSupplierChat({ members, setClockDaysAgo, setClockMinutesAgo }: DemoCompany): Promise<void> {
  const { omar, sofia, viktor } = members;
  setClockDaysAgo(9, '13:30');
  const chat = await createGroup(sofia, [omar, viktor], 'Voltaro Cells');
  await sendMessage(sofia, chat, 'Hi Viktor, let’s keep everything about the 2,400 packs in this chat.');
  setClockDaysAgo(8, '09:10');
  const priceList = await sendFile(viktor, chat, {
    fileName: 'Voltaro battery price list.pdf',
    content: await createPdf('Voltaro Cells price list. 48 V battery pack, 720 Wh: EUR 212 each from 2,000 units.'),
    text: 'Here are our prices. The volume discount starts at 2,000 units.',
  });
  setClockDaysAgo(8, '10:02');
  await sendReply(omar, priceList, 'Does that include delivery to Utrecht?');
  setClockDaysAgo(8, '10:20');
  const reply = await sendReply(viktor, priceList, 'Yes, delivered and insured.');
  for (const reader of [omar, viktor]) await markRead(reader, reply);
  await markRead(omar, priceList);

  setClockMinutesAgo(95);
  await markRead(viktor, await sendMessage(viktor, chat, 'The battery samples left Gothenburg this morning.'));
}

async function seedFreightChat({ members, setClockDaysAgo }: DemoCompany): Promise<void> {
  const { omar, bram, amara } = members;
  setClockDaysAgo(5, '08:45');
  const chat = await createGroup(bram, [omar, amara], 'Meridian Freight');
  await sendMessage(bram, chat, 'Can you collect 14 pallets for Hamburg on Tuesday? Each bike has its battery fitted.');
  setClockDaysAgo(5, '09:02');
  await markRead(omar, await sendMessage(amara, chat, 'Booked for Tuesday, between 8:00 and 10:00.'));
}

async function seedDirectChats({ members, setClockDaysAgo, setClockMinutesAgo }: DemoCompany): Promise<void> {
  const { ingrid, omar, bram } = members;
  setClockDaysAgo(4, '17:10');
  const directorChat = await ingrid.api.openDirectConversation({ memberId: omar.id });
  await markRead(
    omar,
    await sendMessage(ingrid, directorChat, 'Could you bring the delivery figures to the board meeting?'),
  );
  setClockDaysAgo(4, '17:18');
  await markRead(ingrid, await sendMessage(omar, directorChat, 'Yes, I’ll have them ready.'));

  setClockMinutesAgo(48);
  const plannerChat = await bram.api.openDirectConversation({ memberId: omar.id });
  await sendFile(bram, plannerChat, createVoiceMessage(42));
}
