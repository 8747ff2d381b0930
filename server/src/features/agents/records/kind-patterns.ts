import type { DocumentKind } from '@paraph/api-schema';

interface KindPatterns {
  kind: DocumentKind;
  /** What such a document is called in a heading, a subject or a file name. */
  name: RegExp;
  /** Phrases that are typical of its body. */
  phrases: RegExp[];
}

/** They apply to text without letter case and accents. On equal evidence, the earlier kind wins. */
export const KIND_PATTERNS: KindPatterns[] = [
  {
    kind: 'invoice',
    name: /\b(invoice|inv|credit note|receipt|\w*rechnung|gutschrift|facture|factuur|factura|fattura|faktura)\b/,
    phrases: [
      /\b(invoice|credit note) (no|number|date)\b|\binvoice ?#|\b(rechnungs|factuur)(nummer|datum)/,
      /\b(amount|balance|total) (due|payable)\b|\b(gesamtbetrag|total ttc)\b/,
      /\b(sub-?total|net (amount|total)|netto\w*|total ht)\b/,
      /\b(vat|gst|mwst|ust|tva|btw|sales tax)\b/,
      /\b(iban|bill(ed)? to|remit to)\b/,
    ],
  },
  {
    kind: 'leave',
    name: /\b((annual|sick|parental|unpaid) leave|(leave|vacation|holiday) (request|application)|sick note|medical certificate)\b/,
    phrases: [/\b(unfit for work|leave of absence|days? off|time off)\b/, /\b(first|last) day of (leave|absence)\b/],
  },
  {
    kind: 'contract',
    name: /\b(contract|agreement|amendment|addendum|lease|nda|statement of work|memorandum of understanding|\w*vertrag|contrat|\w*overeenkomst)\b/,
    phrases: [
      /\b(by and between|entered into)\b/,
      /\b(whereas|in witness whereof)\b/,
      /\b(the parties|either party|each party)\b/,
      /\b(governing law|governed by)\b/,
      /\b(effective date|hereinafter)\b/,
    ],
  },
  {
    kind: 'request',
    name: /\b(request|application|requisition|enquiry|inquiry|rfq|rfp|antrag|anfrage|aanvraag)\b/,
    phrases: [
      /\b(i|we) (hereby |kindly |would like to )?(request|apply)\b/,
      /\b(could|can|may) (i|we|you)\b/,
      /\bplease (approve|send|provide|quote)\b/,
    ],
  },
  {
    kind: 'letter',
    name: /\b(letter|notice|notification|reminder|complaint)\b/,
    phrases: [
      /^(dear|hello|hi|good (morning|afternoon)|to whom it may concern|sehr geehrte\w*|geachte)\b/m,
      /\b(sincerely|yours (faithfully|truly)|(kind|best|warm) regards|freundlichen grussen|vriendelijke groet)\b/,
    ],
  },
];

/** Words that say nothing about which document it is: "Scan 0042", "final draft". */
export const GENERIC_WORDS = new Set(
  `scan scanned img image photo pxl dsc screenshot doc document file attachment untitled copy final draft new signed
  the and for from with your our ltd inc llc gmbh january february march april may june july august september october
  november december`.split(/\s+/),
);
