type XmlField =
  | 'invoiceNumber'
  | 'typeCode'
  | 'issueDate'
  | 'dueDate'
  | 'supplier'
  | 'currency'
  | 'net'
  | 'tax'
  | 'total'
  | 'amountDue'
  | 'iban';

export interface XmlSyntax {
  rootNames: string[];
  /** Element names below the root, without namespace prefixes. The first path that has text is used. */
  paths: Record<XmlField, string[]>;
}

/** The credit notes of UNTDID 1001 that EN 16931 allows. */
export const CREDIT_NOTE_TYPE_CODES = ['81', '83', '261', '262', '296', '308', '381', '396', '420', '458', '532'];

/** ZUGFeRD 2, Factur-X and XRechnung. */
const CII: XmlSyntax = {
  rootNames: ['CrossIndustryInvoice'],
  paths: buildCiiPaths({
    header: 'ExchangedDocument',
    agreement: 'SupplyChainTradeTransaction/ApplicableHeaderTradeAgreement',
    settlement: 'SupplyChainTradeTransaction/ApplicableHeaderTradeSettlement',
    summation: 'SpecifiedTradeSettlementHeaderMonetarySummation',
  }),
};

const ZUGFERD_1: XmlSyntax = {
  rootNames: ['CrossIndustryDocument', 'Invoice'],
  paths: buildCiiPaths({
    header: 'HeaderExchangedDocument',
    agreement: 'SpecifiedSupplyChainTradeTransaction/ApplicableSupplyChainTradeAgreement',
    settlement: 'SpecifiedSupplyChainTradeTransaction/ApplicableSupplyChainTradeSettlement',
    summation: 'SpecifiedTradeSettlementMonetarySummation',
  }),
};

/** XRechnung and Peppol. */
const UBL: XmlSyntax = {
  rootNames: ['Invoice', 'CreditNote'],
  paths: {
    invoiceNumber: ['ID'],
    typeCode: ['InvoiceTypeCode', 'CreditNoteTypeCode'],
    issueDate: ['IssueDate'],
    dueDate: ['DueDate', 'PaymentMeans/PaymentDueDate'],
    supplier: [
      'AccountingSupplierParty/Party/PartyLegalEntity/RegistrationName',
      'AccountingSupplierParty/Party/PartyName/Name',
    ],
    currency: ['DocumentCurrencyCode'],
    net: ['LegalMonetaryTotal/TaxExclusiveAmount'],
    tax: ['TaxTotal/TaxAmount'],
    total: ['LegalMonetaryTotal/TaxInclusiveAmount', 'LegalMonetaryTotal/PayableAmount'],
    amountDue: ['LegalMonetaryTotal/PayableAmount'],
    iban: ['PaymentMeans/PayeeFinancialAccount/ID'],
  },
};

export const XML_SYNTAXES = [CII, ZUGFERD_1, UBL];

function buildCiiPaths({
  header,
  agreement,
  settlement,
  summation,
}: Record<'header' | 'agreement' | 'settlement' | 'summation', string>): XmlSyntax['paths'] {
  return {
    invoiceNumber: [`${header}/ID`],
    typeCode: [`${header}/TypeCode`],
    issueDate: [`${header}/IssueDateTime`],
    dueDate: [`${settlement}/SpecifiedTradePaymentTerms/DueDateDateTime`],
    supplier: [`${agreement}/SellerTradeParty/Name`],
    currency: [`${settlement}/InvoiceCurrencyCode`],
    net: [`${settlement}/${summation}/TaxBasisTotalAmount`],
    tax: [`${settlement}/${summation}/TaxTotalAmount`],
    total: [`${settlement}/${summation}/GrandTotalAmount`],
    amountDue: [`${settlement}/${summation}/DuePayableAmount`],
    iban: [`${settlement}/SpecifiedTradeSettlementPaymentMeans/PayeePartyCreditorFinancialAccount/IBANID`],
  };
}
