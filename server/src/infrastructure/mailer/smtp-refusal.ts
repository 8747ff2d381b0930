import { z } from 'zod';

const FIRST_PERMANENT_REPLY_CODE = 500;

/** nodemailer uses these codes for a refused address or message, and others for the connection and the login. */
const smtpRefusalSchema = z.object({
  code: z.enum(['EENVELOPE', 'EMESSAGE']),
  command: z.string().optional(),
  responseCode: z.int(),
  response: z.string(),
});

export function parseSmtpRefusal(error: unknown): z.infer<typeof smtpRefusalSchema> | undefined {
  return smtpRefusalSchema.safeParse(error).data;
}

/** A refused MAIL FROM is not permanent: the same e-mail is accepted once the operator corrects the configuration. */
export function isPermanentRefusal(error: unknown): boolean {
  const refusal = parseSmtpRefusal(error);
  return refusal !== undefined && refusal.responseCode >= FIRST_PERMANENT_REPLY_CODE && refusal.command !== 'MAIL FROM';
}
