import {
  ApiError,
  type EmptyOutput,
  type Input,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { getOffsetTime, MINUTE_MS } from '#infrastructure/clock';
import type { PublicContext } from '#infrastructure/context';
import { renderEmail } from '#infrastructure/mailer/email-layout';
import type { Email } from '#infrastructure/mailer/mailer';
import type { RateLimit } from '#infrastructure/rate-limiter';
import { generateNumericCode, hashNumericCode } from '#infrastructure/secrets';

const CODES_PER_EMAIL: RateLimit = { name: 'codes-per-email', maxAttempts: 10, windowMinutes: 15 };
// A whole office can share one IP address.
const CODES_PER_IP_ADDRESS: RateLimit = { name: 'codes-per-ip-address', maxAttempts: 600, windowMinutes: 15 };

/** Never reads `users`, so the response is the same for known and unknown addresses. */
export async function requestSignInCode(
  context: PublicContext,
  { email }: Input<'requestSignInCode'>,
): Promise<EmptyOutput> {
  const { client, clock, configuration, database, logger, mailer, rateLimiter } = context;
  await rateLimiter.consumeAttempt(CODES_PER_IP_ADDRESS, client.ipAddress);
  await rateLimiter.consumeAttempt(CODES_PER_EMAIL, email);

  const code = generateNumericCode(SIGN_IN_CODE_LENGTH);
  const codeHash = hashNumericCode(configuration.SECRET_KEY, email, code);
  const expiresAt = getOffsetTime(clock, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS);
  await database.executeStatement(sql`
    INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES (${email}, ${codeHash}, ${expiresAt})
    ON CONFLICT (email) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, failure_count = 0`);

  // Sent during the request, because a job would have to store the code.
  try {
    await mailer.sendEmail(renderSignInEmail(email, code));
  } catch (error) {
    logger.error({ err: error }, 'the server at SMTP_URL did not accept a sign-in e-mail');
    throw new ApiError('service_unavailable', 'We couldn’t send the e-mail. Check the address and try again.');
  }
  return {};
}

function renderSignInEmail(email: string, code: string): Email {
  return renderEmail({
    to: email,
    subject: `${code} is your Paraph sign-in code`,
    heading: 'Your sign-in code',
    paragraphs: [`Enter this code in the app. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`],
    code,
    footnote: 'If you didn’t ask for this code, you can ignore this e-mail. Never share it with anyone.',
  });
}
