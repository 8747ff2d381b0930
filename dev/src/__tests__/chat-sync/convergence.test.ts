import { MAX_PAGE_SIZE, type Message } from '@paraph/api-schema';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { ConnectedDevice } from './connected-device';
import { OPERATIONS, type Participant } from './simulation';
import { addMember, createWorkspace } from '../../api-actors';
import { createGroup } from '../../chat-actors';
import { startTestServer } from '../../testing/test-server';
import { connectSocket } from '../../testing/test-socket';

const SEED = 20270108;
const RUN_COUNT = 12;

const server = await startTestServer();
const observer = await createWorkspace(server);
const actors = [
  await addMember(server, observer),
  await addMember(server, observer),
  await addMember(server, observer),
];

interface Step {
  operationName: keyof typeof OPERATIONS;
  participantIndex: number;
  choice: number;
}

const stepArbitrary = fc.record<Step>({
  operationName: fc.constantFrom(...(Object.keys(OPERATIONS) as Step['operationName'][])),
  participantIndex: fc.nat(actors.length - 1),
  choice: fc.nat(1000),
});

async function runSteps(conversationId: string, steps: Step[]): Promise<Participant[]> {
  const participants = actors.map((actor): Participant => ({
    device: new ConnectedDevice(actor, conversationId),
    pendingEvents: [],
    sentKeys: [],
  }));
  for (const { device } of participants) await device.openTimeline();

  // An event has the same payload for every recipient, so one socket supplies all participants.
  const { socket } = await connectSocket(observer);
  const queueEvent = (message: Message) => participants.forEach(({ pendingEvents }) => pendingEvents.push(message));
  socket.on('message:new', queueEvent).on('message:updated', queueEvent);

  for (const { operationName, participantIndex, choice } of steps) {
    await OPERATIONS[operationName](participants[participantIndex] as Participant, choice);
    // The acknowledgement arrives after every event emitted so far, which makes a run repeatable.
    await socket.emitWithAck('read', { conversationId, sequenceNumber: 0 });
  }
  socket.disconnect();
  return participants;
}

async function expectServerTimelines({ device, sentKeys }: Participant): Promise<void> {
  const { conversationId } = device.address;
  const changes = await observer.api.listChanges({ conversationId, afterRevision: 0, limit: MAX_PAGE_SIZE });
  const messages = changes.messages.toSorted((first, second) => first.sequenceNumber - second.sequenceNumber);
  const ownMessages = messages.filter(({ authorId }) => authorId === device.memberId);
  const { conversations, outbox } = device.getState();
  const loadedParentIds = conversations[conversationId]?.timelines.map(({ parentId }) => parentId);

  expect(outbox).toEqual([]);
  expect(ownMessages.map(({ idempotencyKey }) => idempotencyKey)).toEqual(sentKeys);
  for (const parentId of new Set(loadedParentIds).add(null)) {
    expect(device.getMessages({ parentId })).toEqual(messages.filter((message) => message.parentId === parentId));
  }
}

it('ends with the server’s timelines on every device, with no message lost, repeated or reordered', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 80, maxLength: 120 }), async (steps) => {
    const { id: conversationId } = await createGroup(observer, actors);
    const participants = await runSteps(conversationId, steps);

    // The first reconnection empties every outbox; the second fetches what the other devices then sent.
    for (const { device } of [...participants, ...participants]) await device.reconnectToServer();

    for (const participant of participants) await expectServerTimelines(participant);
    for (const actor of actors) await actor.api.removeGroupMember({ conversationId, memberId: actor.id });
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
}, 180_000);
