import type { AnswerAddress, AssistantAnswer, AssistantMessage, RequestInput } from '@paraph/api-schema';

import type { MemberActor } from './api-actors';

export type AddressedAnswer = AssistantAnswer & { address: AnswerAddress };

export function askAssistant(
  actor: MemberActor,
  text: string,
  input: Partial<RequestInput<'askAssistant'>> = {},
): Promise<AssistantMessage> {
  return actor.api.askAssistant({ text, idempotencyKey: crypto.randomUUID(), ...input });
}

/** Returns the answer to the first request in `text`. */
export async function getAnswer(...parameters: Parameters<typeof askAssistant>): Promise<AddressedAnswer> {
  return getFirstAnswer(await askAssistant(...parameters));
}

/** Reads the stored chat again, and returns the first answer to its newest message. */
export async function readLatestAnswer(actor: MemberActor): Promise<AddressedAnswer> {
  return getFirstAnswer((await actor.api.listAssistantMessages({})).items[0]);
}

function getFirstAnswer(message: AssistantMessage | undefined): AddressedAnswer {
  if (!message?.answers[0]) throw new Error(`assistant message ${message?.id} has no answer`);
  return { ...message.answers[0], address: { assistantMessageId: message.id, answerIndex: 0 } };
}

/** The title, subject or text of each item. */
export function getItemTitles({ items }: AssistantAnswer): (string | null)[] {
  return items.map(({ record }) => {
    if ('title' in record) return record.title;
    return 'subject' in record ? record.subject : record.text;
  });
}
