import type { MailAddress, MailBlock, MailItem } from '@paraph/api-schema';

export function getSubjectText({ subject }: MailItem): string {
  return subject ?? 'No subject';
}

export function getSenderName({ from }: MailItem): string {
  return from ? formatNames([from]) : 'Unknown sender';
}

/** "Mira Kovač, jonas@brandt.example" */
export function formatNames(addresses: MailAddress[]): string {
  return addresses.map(({ name, address }) => name || address).join(', ');
}

/** One line for each entry: "Mira Kovač <mira@fjord.example>", or "jonas@brandt.example" without a name. */
export function formatAddresses(addresses: MailAddress[]): string {
  return addresses.map(({ name, address }) => (name && address ? `${name} <${address}>` : name || address)).join('\n');
}

/** The number of blocks before the quoted thread that ends a reply. A mail that is only a quote counts in full. */
export function countBlocksBeforeQuote(blocks: MailBlock[]): number {
  return blocks.map(({ quoteDepth }) => quoteDepth).lastIndexOf(0) + 1 || blocks.length;
}
