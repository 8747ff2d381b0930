import type { ClientEvents } from '@paraph/api-schema';
import type { z } from 'zod';

import type { MemberContext } from '#infrastructure/context';
import { parseInput } from '#infrastructure/errors';

export interface SocketHandler {
  eventName: keyof ClientEvents;
  handleEvent(context: MemberContext, payload: unknown): Promise<unknown>;
}

/**
 * Binds a client event to a use case whose result is the acknowledgement. `context.member` dates from the handshake,
 * so the use case's own SQL must check that the member still has access.
 */
export function defineSocketHandler<TInput>(
  eventName: keyof ClientEvents,
  inputSchema: z.ZodType<TInput>,
  runUseCase: (context: MemberContext, input: TInput) => Promise<unknown>,
): SocketHandler {
  return { eventName, handleEvent: async (context, payload) => runUseCase(context, parseInput(inputSchema, payload)) };
}
