import type { z } from 'zod';

import type { Message, SendMessageInput } from './message';
import { type ReadInput, readInputSchema } from './read-position';
import type { Acknowledgement } from '../../core/errors';
import type { EmptyOutput } from '../../core/fields';

/** The minimum time between two `typing` events of one composer. */
export const TYPING_INTERVAL_MS = 3000;
/** How long a recipient shows the indicator after the last `typing` event. */
export const TYPING_TIMEOUT_MS = 5000;

export const typingInputSchema = readInputSchema.pick({ conversationId: true, parentId: true });
export type TypingInput = z.input<typeof typingInputSchema>;

export type TypingEvent = z.output<typeof typingInputSchema> & { memberId: string };
export type ReadEvent = z.output<typeof readInputSchema> & { memberId: string };

type Acknowledge<TResult> = (acknowledgement: Acknowledgement<TResult>) => void;

export interface ChatClientEvents {
  /** Acknowledged after the commit. A repeated `idempotencyKey` returns the stored message. */
  'message:send': (input: SendMessageInput, acknowledge: Acknowledge<Message>) => void;
  typing: (input: TypingInput) => void;
  read: (input: ReadInput, acknowledge: Acknowledge<EmptyOutput>) => void;
}

export interface ChatServerEvents {
  /** Both message events go to everyone who can see the message, including its author. */
  'message:new': (message: Message) => void;
  'message:updated': (message: Message) => void;
  typing: (event: TypingEvent) => void;
  /** Goes to the reader's own devices and to the authors of the newly read messages. */
  read: (event: ReadEvent) => void;
}
