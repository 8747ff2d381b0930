import type { Contract } from '../fixtures/pdf';

const GOVERNING_LAW_CLAUSE = {
  heading: 'Governing law',
  text: 'Dutch law applies. The parties bring any dispute that they cannot settle before the court in Utrecht.',
};

function createContract(title: string, counterparty: string, clauses: Contract['clauses']): Contract {
  const parties = ['Kestrel Cycles B.V.', counterparty];
  return { title, parties, subtitle: `Between ${parties.join(' and ')}`, clauses: [...clauses, GOVERNING_LAW_CLAUSE] };
}

export const NON_DISCLOSURE_AGREEMENT = createContract('Voltaro mutual NDA', 'Voltaro Cells AB', [
  {
    heading: 'Purpose',
    text: 'The parties exchange frame drawings, cell data and prices to decide whether Voltaro will build a battery pack for Kestrel.',
  },
  {
    heading: 'Confidentiality',
    text: 'Each party uses what it receives for that purpose only, and shows it only to staff who work on the pack.',
  },
  { heading: 'Term', text: 'These duties last for three years from the last signature.' },
]);

export const TOOLING_LOAN = createContract('Tooling loan agreement', 'Voltaro Cells AB', [
  {
    heading: 'Loan',
    text: 'Kestrel lends Voltaro two injection moulds for the downtube battery housing, free of charge. They remain the property of Kestrel.',
  },
  {
    heading: 'Use and care',
    text: 'Voltaro uses the moulds for Kestrel orders only, services them every 20,000 cycles and insures them for EUR 64,000.',
  },
  { heading: 'Return', text: 'Voltaro ships the moulds back within 30 days of a written request.' },
]);

export const CUSTOMS_MANDATE = createContract('Customs representation mandate', 'Meridian Freight NV', [
  {
    heading: 'Mandate',
    text: 'Kestrel appoints Meridian to file import declarations in its name at the ports of Antwerp and Rotterdam.',
  },
  { heading: 'Fees', text: 'Kestrel pays EUR 48 for each declaration, and repays advanced duties within 30 days.' },
]);

export const DEALER_AGREEMENT = createContract('Hamburg dealer agreement', 'Radhaus Brandt GmbH', [
  {
    heading: 'Appointment',
    text: 'Radhaus Brandt sells and services Kestrel bicycles at its two shops in Hamburg. The appointment is not exclusive.',
  },
  {
    heading: 'Prices and payment',
    text: 'The dealer buys at 32% below the recommended retail price, and pays each invoice within 30 days.',
  },
  { heading: 'Term', text: 'This agreement runs for two years. Either party may end it with 90 days of notice.' },
]);
