import { timingSafeEqual } from 'node:crypto';

import {
  ApiError,
  createFieldError,
  type EmptyOutput,
  type Input,
  MAX_SIGN_IN_CODE_FAILURES,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { CODE_FAILURE_MESSAGES } from '#features/auth/verify-sign-in-code';
import { getOffsetTime, MINUTE_MS } from '#infrastructure/clock';
import type { ServiceContext } from '#infrastructure/context';
import type { RateLimit } from '#infrastructure/rate-limiter';
import { generateNumericCode, hashNumericCode, hashToken } from '#infrastructure/secrets';

import { getVersionDetails } from '../version-details';
import { renderCodeEmail } from './request-emails';
import { requireLinkSignature } from './signing-links';

/** With 5 attempts a code, the holder of a forwarded link gets at most 200 guesses a day. */
const CODES_PER_LINK: RateLimit = { name: 'signing-codes-per-link', maxAttempts: 10, windowMinutes: 360 };

export async function requestSigningCode(
  context: ServiceContext,
  { token }: Input<'requestSigningCode'>,
): Promise<EmptyOutput> {
  const { clock, configuration, database, logger, mailer, rateLimiter } = context;
  const signature = await requireLinkSignature(context, token);
  await rateLimiter.consumeAttempt(CODES_PER_LINK, token);

  const code = generateNumericCode(SIGN_IN_CODE_LENGTH);
  await database.executeStatement(sql`
    UPDATE signing_links
    SET code_hash = ${hashNumericCode(configuration.SECRET_KEY, token, code)}, code_attempt_count = 0,
      code_expires_at = ${getOffsetTime(clock, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS)}
    WHERE token_hash = ${hashToken(token)}`);

  const email = renderCodeEmail(signature, await getVersionDetails(database, signature), code);
  try {
    await mailer.sendEmail(email);
  } catch (error) {
    logger.error({ err: error }, 'the server at SMTP_URL did not accept a signing code e-mail');
    throw new ApiError('service_unavailable', 'We couldn’t send the code. Try again in a moment.');
  }
  return {};
}

/** The attempt is counted before the comparison, so that parallel guesses cannot pass the limit. */
export async function verifySigningCode(context: ServiceContext, token: string, code: string): Promise<void> {
  const { clock, configuration, database } = context;
  const storedCode = await database.queryOptionalRow<{ codeHash: Buffer; codeAttemptCount: number }>(sql`
    UPDATE signing_links SET code_attempt_count = code_attempt_count + 1
    WHERE token_hash = ${hashToken(token)} AND code_expires_at > ${clock.getCurrentTime()}
    RETURNING code_hash, code_attempt_count`);

  if (!storedCode) throw createFieldError('code', CODE_FAILURE_MESSAGES.expired);
  if (storedCode.codeAttemptCount > MAX_SIGN_IN_CODE_FAILURES) {
    throw createFieldError('code', CODE_FAILURE_MESSAGES.voided);
  }
  if (!timingSafeEqual(storedCode.codeHash, hashNumericCode(configuration.SECRET_KEY, token, code))) {
    throw createFieldError('code', CODE_FAILURE_MESSAGES.incorrect);
  }
}
