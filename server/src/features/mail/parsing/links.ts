import type { MailSpan } from '@paraph/api-schema';
import { find as findLinks } from 'linkifyjs';

const SAFE_PROTOCOLS = ['http:', 'https:', 'mailto:', 'tel:'];
const MAX_URL_LENGTH = 4000;

/** Returns undefined for a relative address, and for a scheme that could run code or open another app. */
export function parseSafeUrl(address: string): string | undefined {
  const url = URL.parse(address);
  // A user name would let `https://bank.example@other.example` read as the first host.
  if (!url || url.username) return undefined;
  return SAFE_PROTOCOLS.includes(url.protocol) && url.href.length <= MAX_URL_LENGTH ? url.href : undefined;
}

/** Splits `span` at each web or e-mail address in its text. A bare domain stays text, since it may be a file name. */
export function linkAddresses(span: MailSpan): MailSpan[] {
  if (span.url) return [span];
  const spans: MailSpan[] = [];
  let offset = 0;
  for (const { type, value, href, start, end } of findLinks(span.text, { defaultProtocol: 'https' })) {
    if (type !== 'email' && !/^(https?:|www\.)/i.test(value)) continue;
    spans.push({ ...span, text: span.text.slice(offset, start) }, { ...span, text: value, url: parseSafeUrl(href) });
    offset = end;
  }
  return [...spans, { ...span, text: span.text.slice(offset) }].filter(({ text }) => text !== '');
}
