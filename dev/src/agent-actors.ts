import type { AgentRun, DocumentDetails, Message, RegistrationFields } from '@paraph/api-schema';

import type { MemberActor } from './api-actors';
import { sendMessage, sendReply } from './chat-actors';
import { waitUntil } from './wait-until';

/** A conversation, or the root message of a thread. */
type MentionLocation = { id: string } | Message;

/** For a test server, whose jobs do not run by themselves. `text` mentions one agent. */
export async function runAgent(
  server: { runJobs(): Promise<void> },
  author: MemberActor,
  location: MentionLocation,
  text: string,
): Promise<AgentRun> {
  const trigger = await sendMention(author, location, text);
  await server.runJobs();
  const run = await findAgentRun(author, trigger);
  if (!run) throw new Error(`message ${trigger.id} started no agent run`);
  return run;
}

/** `runAgent` for a server that runs its own jobs: the demo seed, screen tests and Playwright. */
export async function askAgent(author: MemberActor, location: MentionLocation, text: string): Promise<AgentRun> {
  const trigger = await sendMention(author, location, text);
  return waitUntil(`the agent run of message ${trigger.id} has ended`, async () => {
    const run = await findAgentRun(author, trigger);
    return run?.status === 'done' || run?.status === 'failed' ? run : false;
  });
}

/** The run that `trigger` started, if `viewer` may read it. */
export async function findAgentRun(viewer: MemberActor, trigger: Message): Promise<AgentRun | undefined> {
  const { conversationId, parentId, id } = trigger;
  const { messages } = await viewer.api.listMessages({ conversationId, parentId: parentId ?? id });
  for (const reply of messages.filter(({ authorKind }) => authorKind === 'agent').reverse()) {
    const { run } = await viewer.api.getAgentReply({ messageId: reply.id });
    if (run?.triggerMessageId === id) return run;
  }
  return undefined;
}

/** The current state of `run` as `viewer` reads it, or null if they may not. */
export async function readAgentRun(viewer: MemberActor, run: AgentRun): Promise<AgentRun | null> {
  return (await viewer.api.getAgentReply({ messageId: run.replyMessageId ?? '' })).run;
}

/** Registers what the records agent proposed in `run`. */
export function acceptProposal(
  actor: MemberActor,
  run: AgentRun,
  corrections: Partial<RegistrationFields> = {},
): Promise<DocumentDetails> {
  if (run.proposal?.type !== 'registration') throw new Error(`agent run ${run.id} has no registration proposal`);
  const { kind, title, ownerId } = run.proposal;
  return actor.api.registerProposal({ agentRunId: run.id, kind, title, ownerId, ...corrections });
}

function sendMention(author: MemberActor, location: MentionLocation, text: string): Promise<Message> {
  return 'conversationId' in location ? sendReply(author, location, text) : sendMessage(author, location, text);
}
