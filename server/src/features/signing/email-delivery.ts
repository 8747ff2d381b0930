import type { DeliveryStatus } from '@paraph/api-schema';

import { isPermanentRejection, parseSmtpRejection } from '#infrastructure/mailer/smtp-rejection';
import type { RateLimit } from '#infrastructure/rate-limiter';

/** Counts recipients, because a member can make the server write to any address. */
export const EMAILS_PER_MEMBER: RateLimit = { name: 'signing-emails', maxAttempts: 500, windowMinutes: 60 };

const MAX_SMTP_RESPONSE_LENGTH = 200;
const MESSAGE_TOO_LARGE_REPLY_CODE = 552;

export interface DeliveryResult {
  deliveryStatus: DeliveryStatus;
  deliveryError: string | null;
}

/** Records the outcome of `sendEmail`. A temporary failure is rethrown, so that the job runs again. */
export async function trackDelivery(
  sendEmail: () => Promise<void>,
  saveResult: (result: DeliveryResult) => Promise<void>,
): Promise<void> {
  try {
    await sendEmail();
  } catch (error) {
    const rejection = parseSmtpRejection(error);
    const deliveryError = rejection
      ? `The mail server answered: ${rejection.response.slice(0, MAX_SMTP_RESPONSE_LENGTH)}`
      : 'Paraph couldn’t connect to your company’s mail server.';
    await saveResult({ deliveryStatus: 'failed', deliveryError });
    if (isPermanentRejection(error)) return;
    throw error;
  }
  await saveResult({ deliveryStatus: 'sent', deliveryError: null });
}

export function isMessageTooLarge(error: unknown): boolean {
  return parseSmtpRejection(error)?.responseCode === MESSAGE_TOO_LARGE_REPLY_CODE;
}
