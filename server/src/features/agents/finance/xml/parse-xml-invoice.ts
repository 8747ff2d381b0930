import {
  calendarDateSchema,
  currencyCodeSchema,
  MAX_INVOICE_NUMBER_LENGTH,
  MAX_SUPPLIER_LENGTH,
  removeUnstorableCharacters,
} from '@paraph/api-schema';
import { type Element, isTag } from 'domhandler';
import { DomUtils, parseDocument } from 'htmlparser2';

import { getLocalName } from '#infrastructure/file-processing/formats/xml-text';

import { CREDIT_NOTE_TYPE_CODES, XML_SYNTAXES, type XmlSyntax } from './syntaxes';
import type { Invoice } from '../invoice';

/** Eleven integer digits stay below `MAX_MINOR_UNITS` in every currency. */
const DECIMAL_PATTERN = /^[+-]?0*\d{1,11}(\.\d*)?$/;
/** The account may also be a national account number, which is not reported. */
const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z\d]{8,36}$/;

/** Returns `undefined` when `xml` is no invoice. The parser resolves no DTD and no external entity. */
export function parseXmlInvoice(xml: string): Invoice | undefined {
  const root = parseDocument(xml, { xmlMode: true }).children.find(isTag);
  if (!root) return undefined;
  return XML_SYNTAXES.filter(({ rootNames }) => rootNames.includes(getLocalName(root.name)))
    .map((syntax) => readFields(root, syntax))
    .find(({ invoiceNumber, total }) => invoiceNumber !== null || total !== null);
}

function readFields(root: Element, { paths }: XmlSyntax): Invoice {
  const readText = (fieldPaths: string[]): string => findElements(root, fieldPaths).map(getText).find(Boolean) ?? '';
  const currency = currencyCodeSchema.safeParse(readText(paths.currency).toUpperCase()).data ?? null;
  const iban = readText(paths.iban).replaceAll(' ', '').toUpperCase();
  return {
    isCreditNote: getLocalName(root.name) === 'CreditNote' || CREDIT_NOTE_TYPE_CODES.includes(readText(paths.typeCode)),
    supplier: truncateText(readText(paths.supplier), MAX_SUPPLIER_LENGTH),
    invoiceNumber: truncateText(readText(paths.invoiceNumber), MAX_INVOICE_NUMBER_LENGTH),
    issueDate: parseDate(readText(paths.issueDate)),
    dueDate: parseDate(readText(paths.dueDate)),
    currency,
    net: readAmount(findElements(root, paths.net), currency),
    tax: readAmount(findElements(root, paths.tax), currency),
    total: readAmount(findElements(root, paths.total), currency),
    amountDue: readAmount(findElements(root, paths.amountDue), currency),
    iban: IBAN_PATTERN.test(iban) ? iban : null,
  };
}

function findElements(root: Element, paths: string[]): Element[] {
  return paths.flatMap((path) => path.split('/').reduce(findChildren, [root]));
}

function findChildren(parents: Element[], localName: string): Element[] {
  return parents
    .flatMap(({ children }) => children.filter(isTag))
    .filter(({ name }) => getLocalName(name) === localName);
}

function getText(element: Element): string {
  return DomUtils.textContent(element).replace(/\s+/g, ' ').trim();
}

function truncateText(text: string, maxLength: number): string | null {
  return removeUnstorableCharacters(text.slice(0, maxLength)) || null;
}

/** CII writes `20270131` and UBL `2027-01-31`. */
function parseDate(text: string): string | null {
  return calendarDateSchema.safeParse(text.replace(/^(\d{4})-?(\d{2})-?(\d{2}).*/, '$1-$2-$3')).data ?? null;
}

/** An amount may be repeated in the currency in which the supplier accounts for tax. */
function readAmount(elements: Element[], currency: string | null): number | null {
  const element = elements.find(({ attribs }) => (attribs.currencyID ?? currency) === currency) ?? elements[0];
  const text = element ? getText(element) : '';
  return DECIMAL_PATTERN.test(text) ? Number(text) : null;
}
