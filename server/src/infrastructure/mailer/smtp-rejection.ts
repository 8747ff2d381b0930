import { z } from 'zod';

const FIRST_PERMANENT_REPLY_CODE = 500;

/** nodemailer uses these codes for a rejected address or message, and others for the connection and the login. */
const smtpRejectionSchema = z.object({
  code: z.enum(['EENVELOPE', 'EMESSAGE']),
  command: z.string().optional(),
  responseCode: z.int(),
  response: z.string(),
});

export function parseSmtpRejection(error: unknown): z.infer<typeof smtpRejectionSchema> | undefined {
  return smtpRejectionSchema.safeParse(error).data;
}

/** A rejected MAIL FROM is not permanent: the same e-mail is accepted once the operator corrects the configuration. */
export function isPermanentRejection(error: unknown): boolean {
  const rejection = parseSmtpRejection(error);
  return (
    rejection !== undefined && rejection.responseCode >= FIRST_PERMANENT_REPLY_CODE && rejection.command !== 'MAIL FROM'
  );
}
