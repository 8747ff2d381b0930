import type { DeliveryStatus } from '@paraph/api-schema';
import { z } from 'zod';

const MAX_SMTP_RESPONSE_LENGTH = 200;
const FIRST_PERMANENT_REPLY_CODE = 500;
const MESSAGE_TOO_LARGE_REPLY_CODE = 552;

/** nodemailer uses these codes for a refused recipient or message, and others for the connection and the login. */
const smtpRefusalSchema = z.object({
  code: z.enum(['EENVELOPE', 'EMESSAGE']),
  responseCode: z.int(),
  response: z.string(),
});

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
    const refusal = smtpRefusalSchema.safeParse(error).data;
    const deliveryError = refusal
      ? `The mail server answered: ${refusal.response.slice(0, MAX_SMTP_RESPONSE_LENGTH)}`
      : 'Paraph couldn’t connect to your company’s mail server.';
    await saveResult({ deliveryStatus: 'failed', deliveryError });
    if (refusal && refusal.responseCode >= FIRST_PERMANENT_REPLY_CODE) return;
    throw error;
  }
  await saveResult({ deliveryStatus: 'sent', deliveryError: null });
}

export function isMessageTooLarge(error: unknown): boolean {
  return smtpRefusalSchema.safeParse(error).data?.responseCode === MESSAGE_TOO_LARGE_REPLY_CODE;
}
