import type { Endpoint } from '@paraph/api-schema';
import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { RequestContext } from '#infrastructure/context';

export interface HttpExchange {
  request: Request;
  response: Response;
}

export interface Route<TEndpoint extends Endpoint = Endpoint> {
  endpoint: TEndpoint;
  acceptsSignOnSession?: boolean;
  /** Called after the access check of `endpoint.access` and the validation of `endpoint.input`. */
  handleRequest(
    context: RequestContext<TEndpoint['access']>,
    input: z.output<TEndpoint['input']>,
    exchange: HttpExchange,
  ): Promise<void> | void;
}

type UseCase<TEndpoint extends Endpoint> = (
  context: RequestContext<TEndpoint['access']>,
  input: z.output<TEndpoint['input']>,
) => Promise<z.output<TEndpoint['output']>>;

/** Binds an endpoint to a use case whose result is the JSON response. */
export function defineRoute<TEndpoint extends Endpoint>(endpoint: TEndpoint, runUseCase: UseCase<TEndpoint>): Route {
  return defineRawRoute(endpoint, async (context, input, { response }) => {
    response.json(await runUseCase(context, input));
  });
}

/** Opens a user-level route to sign-on sessions. Its use case must itself keep to `session.signOnWorkspaceId`. */
export function acceptSignOnSession(route: Route): Route {
  return { ...route, acceptsSignOnSession: true };
}

/** Binds an endpoint to a handler that reads the request stream or writes the response itself. */
export function defineRawRoute<TEndpoint extends Endpoint>(
  endpoint: TEndpoint,
  handleRequest: Route<TEndpoint>['handleRequest'],
): Route {
  return { endpoint, handleRequest };
}
