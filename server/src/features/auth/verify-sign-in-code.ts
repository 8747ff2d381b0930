import { timingSafeEqual } from 'node:crypto';

import { createFieldError, type Input, MAX_SIGN_IN_CODE_FAILURES, type Output } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { PublicContext, ServiceContext } from '#infrastructure/context';
import type { RateLimit } from '#infrastructure/rate-limiter';
import { hashNumericCode } from '#infrastructure/secrets';

import { createSession } from './sessions';
import { upsertUser } from './users';

const FAILURES_PER_EMAIL: RateLimit = { name: 'failures-per-email', maxAttempts: 15, windowMinutes: 60 };
const FAILURES_PER_IP_ADDRESS: RateLimit = { name: 'failures-per-ip-address', maxAttempts: 100, windowMinutes: 15 };

export const CODE_FAILURE_MESSAGES = {
  incorrect: 'That code is not right. Check the latest e-mail and try again.',
  expired: 'That code has expired. Ask for a new one.',
  voided: 'Too many wrong codes. Ask for a new one.',
};

type CodeStatus = 'valid' | keyof typeof CODE_FAILURE_MESSAGES;

export async function verifySignInCode(
  context: PublicContext,
  { email, code, deviceName }: Input<'verifySignInCode'>,
): Promise<Output<'verifySignInCode'>> {
  await redeemSignInCode(context, email, code);
  return context.database.runTransaction(async (transaction) => {
    const createdAt = context.clock.getCurrentTime();
    const userId = await upsertUser(transaction, email, createdAt);
    return { token: await createSession(transaction, { userId, deviceName, createdAt }) };
  });
}

/** Proves that the caller reads the mailbox of `email`, or throws. */
export async function redeemSignInCode(context: PublicContext, email: string, code: string): Promise<void> {
  const { client, rateLimiter } = context;
  // Every attempt is counted first and refunded on success, so that parallel guesses cannot pass the limit.
  await rateLimiter.consumeAttempt(FAILURES_PER_IP_ADDRESS, client.ipAddress);
  await rateLimiter.consumeAttempt(FAILURES_PER_EMAIL, email);

  const status = await consumeCode(context, email, code);
  if (status !== 'valid') throw createFieldError('code', CODE_FAILURE_MESSAGES[status]);

  await rateLimiter.refundAttempt(FAILURES_PER_IP_ADDRESS, client.ipAddress);
  await rateLimiter.refundAttempt(FAILURES_PER_EMAIL, email);
}

/** Returns a failure and does not throw it, because the incremented `failure_count` must commit. */
function consumeCode(context: ServiceContext, email: string, code: string): Promise<CodeStatus> {
  return context.database.runTransaction(async (transaction) => {
    const storedCode = await transaction.queryOptionalRow<{ codeHash: Buffer; failureCount: number }>(sql`
      SELECT code_hash, failure_count FROM sign_in_codes
      WHERE email = ${email} AND expires_at > ${context.clock.getCurrentTime()}
      FOR UPDATE`);
    if (!storedCode) return 'expired';
    if (storedCode.failureCount >= MAX_SIGN_IN_CODE_FAILURES) return 'voided';

    if (timingSafeEqual(storedCode.codeHash, hashNumericCode(context.configuration.SECRET_KEY, email, code))) {
      await transaction.executeStatement(sql`DELETE FROM sign_in_codes WHERE email = ${email}`);
      return 'valid';
    }
    const failureCount = storedCode.failureCount + 1;
    await transaction.executeStatement(
      sql`UPDATE sign_in_codes SET failure_count = ${failureCount} WHERE email = ${email}`,
    );
    return failureCount >= MAX_SIGN_IN_CODE_FAILURES ? 'voided' : 'incorrect';
  });
}
