import { displayNameSchema, emailSchema } from '@paraph/api-schema';

export interface EmailList {
  emails: string[];
  /** Entries that hold no valid address, as they were typed. */
  invalidEntries: string[];
}

/** `Last, First <address>` or `"Name" <address>`, from the end of the previous entry. */
const NAMED_ADDRESS_PATTERN = /(^|[,;\n>])(\s*"[^"]*"\s*|[^@;\n<>]*)(?=<([^<>]*)>)/g;
const HEADER_LABEL_PATTERN = /^\s*(?:from|to|b?cc|reply-to):/gim;

/** Reads addresses as people paste them: from a mail header, a spreadsheet, or with any mix of separators. */
export function parseEmailList(text: string): EmailList {
  const entries = normalizeText(text)
    .replace(NAMED_ADDRESS_PATTERN, '$1,')
    .split(/[,;\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);

  const emails = new Set<string>();
  const invalidEntries: string[] = [];
  for (const candidate of entries.flatMap(findAddressCandidates)) {
    const email = emailSchema.safeParse(candidate.replace(/^'|['.]+$/g, '')).data;
    if (email) emails.add(email);
    else invalidEntries.push(candidate);
  }
  return { emails: [...emails], invalidEntries };
}

/** Maps the address of each `Name <address>` to its name. */
export function parseDisplayNames(text: string): Record<string, string> {
  const displayNames: Record<string, string> = {};
  for (const [, , name = '', address] of normalizeText(text).matchAll(NAMED_ADDRESS_PATTERN)) {
    const email = emailSchema.safeParse(address).data;
    const displayName = displayNameSchema.safeParse(name.replace(/^[\s,"']+|[\s"']+$/g, '')).data;
    if (email && displayName) displayNames[email] = displayName;
  }
  return displayNames;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E]|mailto:/gi, '')
    .replace(HEADER_LABEL_PATTERN, ';');
}

/** Tokens without "@" beside an address are its owner's name. An entry with no "@" at all is kept, to be reported. */
function findAddressCandidates(entry: string): string[] {
  const tokens = entry.split(/[\s<>()[\]"]+/).filter((token) => token.includes('@'));
  return tokens.length > 0 ? tokens : [entry];
}
