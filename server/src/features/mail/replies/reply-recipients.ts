import type { MailAddress, MailDetails } from '@paraph/api-schema';

import type { MailContent } from '../parsing/parse-mail';

const DELIVERABLE_ADDRESS_PATTERN = /^[^\s<>,;@]+@[^\s<>,;@]+$/;

/** `to` is Reply-To or else From. `cc` holds the other recipients, without `ownAddress`. */
export function selectReplyRecipients(
  { from, replyTo, to, cc }: Pick<MailContent, 'from' | 'replyTo' | 'to' | 'cc'>,
  ownAddress: string,
): MailDetails['replyRecipients'] {
  const authors = selectDistinctAddresses(replyTo.length > 0 || !from ? replyTo : [from], []);
  const excludedAddresses = [ownAddress, ...authors.map(({ address }) => address)];
  return { to: authors, cc: selectDistinctAddresses([...to, ...cc], excludedAddresses) };
}

function selectDistinctAddresses(candidates: MailAddress[], excludedAddresses: string[]): MailAddress[] {
  const usedAddresses = new Set(excludedAddresses.map((address) => address.toLowerCase()));
  return candidates.filter(({ address }) => {
    if (usedAddresses.has(address.toLowerCase())) return false;
    usedAddresses.add(address.toLowerCase());
    return DELIVERABLE_ADDRESS_PATTERN.test(address);
  });
}
