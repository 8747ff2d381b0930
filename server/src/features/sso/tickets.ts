import { ApiError, SIGN_ON_LIFETIME_MINUTES } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import { type Clock, getOffsetTime, MINUTE_MS } from '#infrastructure/clock';
import type { Queryable } from '#infrastructure/database/database';
import { generateToken, hashToken } from '#infrastructure/secrets';

import type { AuthorizationChecks, ProviderIdentity } from './openid-provider';

/** Each step of a sign-on consumes the ticket of the step before it. */
interface TicketPayloads {
  /** Travels through the provider. `appCodeChallenge` belongs to the app's PKCE pair, `checks` to the server's. */
  state: { checks: Omit<AuthorizationChecks, 'state'>; appCodeChallenge: string; redirectUrl: string };
  /** Travels from the browser to the app. */
  code: { appCodeChallenge: string; result: { identity: ProviderIdentity } | { failureMessage: string } };
  /** Stays in the app while the user fetches the e-mail code. */
  link: { subject: string };
}

type TicketKind = keyof TicketPayloads;

export interface Ticket<TKind extends TicketKind> {
  workspaceId: string;
  issuer: string;
  payload: TicketPayloads[TKind];
}

interface TicketContext {
  clock: Clock;
  database: Queryable;
}

/** Returns the ticket's token, of which only the hash is stored. */
export async function createTicket<TKind extends TicketKind>(
  { clock, database }: TicketContext,
  kind: TKind,
  { workspaceId, issuer, payload }: Ticket<TKind>,
): Promise<string> {
  const token = generateToken();
  await database.executeStatement(sql`DELETE FROM sign_on_tickets WHERE expires_at <= ${clock.getCurrentTime()}`);
  // If the issuer has just changed, no row is inserted and the token is void like all earlier ones.
  await database.executeStatement(sql`
    INSERT INTO sign_on_tickets (token_hash, kind, workspace_id, issuer, payload, expires_at)
    SELECT ${hashToken(token)}, ${kind}, workspace_id, issuer, ${JSON.stringify(payload)},
      ${getOffsetTime(clock, SIGN_ON_LIFETIME_MINUTES * MINUTE_MS)}
    FROM sign_on_providers WHERE workspace_id = ${workspaceId} AND issuer = ${issuer}
    FOR KEY SHARE`);
  return token;
}

export function findTicket<TKind extends TicketKind>(
  { clock, database }: TicketContext,
  kind: TKind,
  token: string,
): Promise<Ticket<TKind> | undefined> {
  return database.queryOptionalRow(sql`
    SELECT workspace_id, issuer, payload FROM sign_on_tickets WHERE ${buildTicketCondition(clock, kind, token)}`);
}

export function consumeTicket<TKind extends TicketKind>(
  { clock, database }: TicketContext,
  kind: TKind,
  token: string,
): Promise<Ticket<TKind> | undefined> {
  return database.queryOptionalRow(sql`
    DELETE FROM sign_on_tickets WHERE ${buildTicketCondition(clock, kind, token)}
    RETURNING workspace_id, issuer, payload`);
}

export function createExpiryError(): ApiError {
  return new ApiError('invalid_input', 'This sign-on has expired. Start again.');
}

function buildTicketCondition(clock: Clock, kind: TicketKind, token: string): Sql {
  return sql`token_hash = ${hashToken(token)} AND kind = ${kind} AND expires_at > ${clock.getCurrentTime()}`;
}
