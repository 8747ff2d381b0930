import type { Acknowledgement } from '@paraph/api-schema';
import type { Server, Socket } from 'socket.io';
import { z } from 'zod';

import type { Authenticator, MemberContext, MemberIdentity, ServiceContext } from '#infrastructure/context';
import { convertToApiError, parseInput } from '#infrastructure/errors';

import { coalesceWrites } from './coalesce-writes';
import type { SocketHandler } from './socket-handler';

const credentialsSchema = z.object({ token: z.string().optional(), workspaceId: z.string().optional() });

/** `io` must be attached to its HTTP server. */
export function registerSocketHandlers(
  io: Server,
  services: ServiceContext,
  authenticator: Authenticator,
  handlers: SocketHandler[],
): void {
  io.engine.on('connection', coalesceWrites);
  io.use((socket, next) => {
    authenticateSocket(services, authenticator, socket).then(
      (identity) => {
        socket.data = identity;
        next();
      },
      (error: unknown) => {
        // The client receives `data`, an ErrorBody, with its connect_error event.
        const apiError = convertToApiError(error, services.logger);
        next(Object.assign(apiError, { data: apiError.toBody() }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { member, session } = socket.data as MemberIdentity;
    const context: MemberContext = { member, session, ...services };
    void socket.join([member.id, session.id]);

    for (const handler of handlers) {
      socket.on(handler.eventName, (...eventArguments: unknown[]) => {
        const acknowledge = eventArguments.find(isAcknowledgementCallback);
        void runSocketHandler(handler, context, eventArguments[0]).then(acknowledge);
      });
    }
  });
}

async function authenticateSocket(
  services: ServiceContext,
  authenticator: Authenticator,
  socket: Socket,
): Promise<MemberIdentity> {
  return authenticator.requireMembership(services, parseInput(credentialsSchema, socket.handshake.auth));
}

function isAcknowledgementCallback(value: unknown): value is (acknowledgement: Acknowledgement<unknown>) => void {
  return typeof value === 'function';
}

async function runSocketHandler(
  handler: SocketHandler,
  context: MemberContext,
  payload: unknown,
): Promise<Acknowledgement<unknown>> {
  try {
    return { result: await handler.handleEvent(context, payload) };
  } catch (error) {
    return convertToApiError(error, context.logger).toBody();
  }
}
