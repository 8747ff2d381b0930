import { convertToLexeme, foldText } from '#infrastructure/full-text/tokenizer';

const LEGAL_FORM_SUFFIX =
  /[\s,]+(ab|ag|aps|as|bv|co|corp|gmbh|inc|kg|limited|llc|llp|ltd|nv|oy|plc|sa|sarl|sas|spa|srl)$/;

/** Gives "Brändt Logistik G.m.b.H." and "BRANDT Logistik" the same key. */
export function buildSupplierKey(supplier: string): string {
  const name = foldText(supplier).replaceAll('.', '').replace(LEGAL_FORM_SUFFIX, '');
  return convertToLexeme(name) || supplier;
}

/** Gives "INV 2027/0142" and "inv-2027-0142" the same key. */
export function buildNumberKey(invoiceNumber: string): string {
  return convertToLexeme(invoiceNumber) || invoiceNumber;
}
