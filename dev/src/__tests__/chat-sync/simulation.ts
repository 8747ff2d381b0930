import type { Message } from '@paraph/api-schema';

import { flushPromises } from '@/lib/chat/__tests__/test-device';

import type { ConnectedDevice } from './connected-device';

export interface Participant {
  device: ConnectedDevice;
  /** Socket events that the server has emitted and the device has not received. */
  pendingEvents: Message[];
  /** The `idempotencyKey` of each message that the user sent, in order. */
  sentKeys: string[];
}

/** `choice` is a random number that selects among the available messages, requests or events. */
type Operation = (participant: Participant, choice: number) => unknown;

function pickItem<TItem>(items: TItem[] | undefined, choice: number): TItem | undefined {
  return items?.[choice % items.length];
}

function takeItem<TItem>(items: TItem[], choice: number): TItem | undefined {
  return items.splice(choice % items.length, 1)[0];
}

async function enqueueText({ device, sentKeys }: Participant, parentId: string | null): Promise<void> {
  await device.enqueueMessage(`Message ${sentKeys.length}`, [], { parentId });
  sentKeys.push(device.getState().outbox.at(-1)?.idempotencyKey ?? '');
}

async function pickOwnMessage(device: ConnectedDevice, choice: number): Promise<Message | undefined> {
  const { conversationId } = device.address;
  const { messages } = await device.actor.api.listChanges({ conversationId, afterRevision: 0 });
  const ownMessages = messages.filter(({ authorId, deleted }) => authorId === device.memberId && !deleted);
  return pickItem(ownMessages, choice);
}

export const OPERATIONS = {
  sendMessage: (participant) => enqueueText(participant, null),
  async sendReply(participant, choice) {
    const root = pickItem(participant.device.getMessages(), choice);
    if (!root) return;
    await participant.device.openTimeline({ parentId: root.id });
    await enqueueText(participant, root.id);
  },
  async editMessage({ device }, choice) {
    const message = await pickOwnMessage(device, choice);
    if (message) await device.actor.api.editMessage({ messageId: message.id, text: `Edit ${choice}` });
  },
  async deleteMessage({ device }, choice) {
    const message = await pickOwnMessage(device, choice);
    if (message) await device.actor.api.deleteMessage({ messageId: message.id });
  },
  async completeRequest({ device }, choice) {
    const request = takeItem(device.requests, choice);
    if (!request) return;
    await device.forwardRequest(request);
    await device.heldResponses.pop()?.();
  },
  async holdResponse({ device }, choice) {
    const request = takeItem(device.requests, choice);
    if (request) await device.forwardRequest(request);
  },
  deliverResponse: ({ device }, choice) => takeItem(device.heldResponses, choice)?.(),
  dropRequest: ({ device }, choice) => takeItem(device.requests, choice)?.reject(),
  async dropResponse({ device }, choice) {
    const request = takeItem(device.requests, choice);
    if (request) await device.dropResponse(request);
  },
  async deliverEvent({ device, pendingEvents }, choice) {
    const message = takeItem(pendingEvents, choice);
    if (message) await device.receiveMessage(message);
  },
  dropEvent: ({ pendingEvents }, choice) => takeItem(pendingEvents, choice),
  async advanceTime({ device }) {
    device.clock.advanceTime(4000);
    await flushPromises();
  },
  async restartApp({ device }) {
    await device.restartApp();
    await device.openTimeline();
  },
  reconnectToServer: ({ device }) => device.reconnectToServer(),
} satisfies Record<string, Operation>;
