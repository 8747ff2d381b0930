import type { AccessLevel, Credentials, Role } from '@paraph/api-schema';
import type { Logger } from 'pino';

import type { Configuration } from '#configuration';

import type { Clock } from './clock';
import type { Database, Queryable } from './database/database';
import type { FileProcessor } from './file-processing/file-processor';
import type { LanguageModel } from './language-model';
import type { Mailer } from './mailer/mailer';
import type { OutboundPolicy } from './outbound/outbound-policy';
import type { RateLimiter } from './rate-limiter';
import type { Realtime } from './realtime/realtime';
import type { FileStorage } from './storage/file-storage';

/** What every use case and job can use. */
export interface ServiceContext {
  configuration: Configuration;
  clock: Clock;
  database: Database;
  fileProcessor: FileProcessor;
  fileStorage: FileStorage;
  languageModel?: LanguageModel;
  logger: Logger;
  mailer: Mailer;
  outbound: OutboundPolicy;
  rateLimiter: RateLimiter;
  realtime: Realtime;
}

export interface PublicContext extends ServiceContext {
  client: { ipAddress: string; userAgent: string };
}

export interface Session {
  id: string;
  userId: string;
  email: string;
  /** Set when that workspace's identity provider issued the session, which then opens no other workspace. */
  signOnWorkspaceId: string | null;
}

export interface UserContext extends ServiceContext {
  session: Session;
}

export interface CurrentMember {
  id: string;
  workspaceId: string;
  role: Role;
}

export interface MemberIdentity {
  session: Session;
  member: CurrentMember;
}

export interface MemberContext extends UserContext, MemberIdentity {}

/** What a query needs to read as a member, whether a request, a transaction or an agent runs it. */
export interface ReadContext {
  database: Queryable;
  member: CurrentMember;
}

export type RequestContext<TAccess extends AccessLevel = AccessLevel> = PublicContext &
  (TAccess extends 'public' ? unknown : TAccess extends 'user' ? UserContext : MemberContext);

/** Resolves credentials for HTTP requests and socket handshakes alike. Each method throws `ApiError` on failure. */
export interface Authenticator {
  requireSession(context: ServiceContext, token: Credentials['token']): Promise<Session>;
  requireMembership(context: ServiceContext, credentials: Credentials): Promise<MemberIdentity>;
}
