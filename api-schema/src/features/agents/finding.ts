import { z } from 'zod';

export const severitySchema = z.enum(['low', 'medium', 'high']);
export type Severity = z.infer<typeof severitySchema>;

export const findingSchema = z.object({
  severity: severitySchema,
  /** Such as "11.2 Liability" or "Possible duplicate". */
  title: z.string(),
  /** Verbatim from the file. Empty when the finding is about something that the file lacks. */
  clause: z.string(),
  /** Starts at 1. */
  pageNumber: z.int().nullable(),
  note: z.string(),
  policyPassage: z.object({ policyTitle: z.string(), text: z.string() }).nullable(),
});
export type Finding = z.infer<typeof findingSchema>;
