import type { PublicContext } from '#infrastructure/context';
import type { HttpExchange } from '#infrastructure/http/route';
import { compileTemplate } from '#infrastructure/templates';

import { describeAuthorizationFailure, discoverProvider, fetchIdentity } from './openid-provider';
import { buildCallbackUrl, findProvider } from './provider-queries';
import { consumeTicket, createTicket, type Ticket } from './tickets';

const renderExpiredPage = compileTemplate<object>('sign-on-expired');

/** A failure also returns to the app as a code, so that the app shows only text that came from this server. */
export async function handleCallback(
  context: PublicContext,
  { workspaceId, state }: { workspaceId: string; state: string },
  { request, response }: HttpExchange,
): Promise<void> {
  const ticket = await consumeTicket(context, 'state', state);
  const settings = await findProvider(context, { workspaceId });
  if (ticket?.workspaceId !== workspaceId || settings?.issuer !== ticket.issuer) {
    response.status(400).send(renderExpiredPage({}));
    return;
  }

  const { checks, appCodeChallenge, redirectUrl } = ticket.payload;
  const responseUrl = new URL(buildCallbackUrl(context, workspaceId));
  responseUrl.search = new URL(request.originalUrl, responseUrl).search;

  let result: Ticket<'code'>['payload']['result'];
  try {
    const provider = await discoverProvider(context.outbound, settings);
    result = { identity: await fetchIdentity(provider, responseUrl, { ...checks, state }) };
  } catch (error) {
    context.logger.warn({ workspaceId, reason: listErrorMessages(error) }, 'sign-on failed');
    result = { failureMessage: describeAuthorizationFailure(error) };
  }
  const code = await createTicket(context, 'code', { ...ticket, payload: { appCodeChallenge, result } });
  // This header would detach a sign-on popup from the page that opened it.
  response.removeHeader('Cross-Origin-Opener-Policy');
  response.redirect(`${redirectUrl}?code=${code}`);
}

/** Only messages are logged, because openid-client attaches the token response to its errors. */
function listErrorMessages(error: unknown): string[] {
  return error instanceof Error ? [error.message, ...listErrorMessages(error.cause)] : [];
}
