import { attachmentSchema } from '@paraph/api-schema';

/** Reads the value of a `FormFileField` as the id of its attachment, or as undefined when the field is empty. */
export const optionalFileInputSchema = attachmentSchema.nullable().transform((attachment) => attachment?.id);
