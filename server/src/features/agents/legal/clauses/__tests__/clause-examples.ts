import type { ClauseCategory } from '@paraph/api-schema';

/** `negatives` share a category's vocabulary without belonging to it. */
export const CLAUSE_EXAMPLES: Record<ClauseCategory, { positives: string[]; negatives: string[] }> = {
  governing_law: {
    positives: [
      'This Agreement is governed by Swedish law.',
      'The laws of the Netherlands apply.',
      'This contract is subject to German law, excluding the CISG.',
      'Governing law: England and Wales.',
    ],
    negatives: [
      'Norvik AB is a company incorporated under the laws of Sweden.',
      'The Supplier shall comply with all laws of the countries where export controls apply.',
    ],
  },
  renewal_term: {
    positives: [
      'The agreement renews for 24 months unless cancelled.',
      'This Agreement renews automatically for successive periods of 12 months.',
      'It is then tacitly extended by one year at a time.',
      'The Customer may extend the term for two further years.',
    ],
    negatives: ['The delivery date is extended by ten days if the delay is caused by the Customer.'],
  },
  renewal_notice: {
    positives: [
      "Either party may stop the renewal by giving 90 days' written notice.",
      "The contract renews each year unless either party gives three months' notice.",
      'Notice of non-renewal must be given at least 90 days before the end of the term.',
    ],
    negatives: ["The Supplier shall give 30 days' notice of a price change."],
  },
  termination_for_convenience: {
    positives: [
      "Either party may terminate this Agreement with 60 days' written notice.",
      'The Customer may terminate for convenience.',
      'The contract can be terminated by either party with a notice period of three months.',
      "The Buyer may terminate this Agreement: (a) on 30 days' notice; or (b) at once if the Seller is in breach.",
    ],
    negatives: [
      "Either party may terminate this Agreement on 30 days' notice if the other commits a material breach.",
      'Either party may terminate this Agreement by written notice when the other party stops trading.',
    ],
  },
  liability_cap: {
    positives: [
      "The Supplier's maximum liability is EUR 100,000.",
      "The Supplier's total liability is limited to EUR 50,000.",
      "Each party's liability shall not exceed the fees paid in the previous 12 months.",
      'Liability is capped at the contract value.',
      'Neither party is liable for indirect or consequential loss.',
      'No claim may be brought more than one year after it arose.',
    ],
    negatives: [
      'The Supplier is liable for all damages, including but not limited to repair costs.',
      "The Supplier's liability is not capped.",
    ],
  },
  uncapped_liability: {
    positives: [
      'Except for breaches of Section 9, neither party shall be liable for consequential damages.',
      "The Supplier's liability shall not be subject to any cap.",
      "The Customer's liability under this Agreement is unlimited.",
      'The Supplier is liable without limit for any loss that it causes.',
      'Nothing in this Agreement limits liability for fraud or personal injury.',
      'These limitations do not apply in cases of intent or gross negligence.',
    ],
    negatives: [
      'The licence covers an unlimited number of users.',
      'The Carrier is liable for costs including, without limitation, storage.',
    ],
  },
  liquidated_damages: {
    positives: [
      'The Supplier shall pay a contractual penalty of EUR 10,000 for each breach.',
      'The Seller pays 0.5% of the order value for each week of delay.',
      'An early termination fee of EUR 2,000 applies.',
    ],
    negatives: ['The Customer may cancel an order without penalty.'],
  },
  indemnity: {
    positives: [
      'The Supplier shall compensate the Customer for all third-party claims.',
      'The Supplier shall indemnify the Customer against third-party claims.',
      'The Customer holds the Agency harmless from any resulting loss.',
    ],
    negatives: ['The Consultant carries professional indemnity insurance.'],
  },
  insurance: {
    positives: [
      'The Contractor must be insured for at least EUR 1 million.',
      'The Supplier shall maintain product liability insurance of at least EUR 2 million.',
      'The Customer shall be named as an additional insured.',
    ],
    negatives: ['Prices include freight, insurance and taxes.'],
  },
  warranty_duration: {
    positives: [
      'Warranty: 12 months.',
      'The warranty period is 24 months from delivery.',
      'The Seller warrants that the goods are free from defects for twelve (12) months.',
      'The goods carry a two-year warranty.',
    ],
    negatives: [
      'Each party warrants that it may enter into this Agreement.',
      'The Buyer shall report visible defects within five days of delivery.',
    ],
  },
  non_compete: {
    positives: [
      'Distributor shall not actively solicit orders for the Products outside the Territory.',
      'The Distributor shall not sell competing products during the term.',
      'For two years after termination the Consultant will not compete with the Company.',
    ],
    negatives: ['Nothing in this Agreement prevents either party from developing competing products.'],
  },
  exclusivity: {
    positives: [
      "The Supplier is the Customer's only supplier of packaging.",
      'The Company appoints the Dealer as its exclusive distributor in Norway.',
      'The Customer shall purchase the Products exclusively from the Supplier.',
      'The Buyer shall not buy packaging from any other supplier.',
    ],
    negatives: [
      'The Company grants the Dealer a non-exclusive right to sell the Products.',
      'The courts of Oslo have exclusive jurisdiction.',
      'Prices are exclusive of VAT, which the Supplier adds.',
    ],
  },
  employee_non_solicitation: {
    positives: ["Neither party shall solicit or hire the other's employees for 12 months."],
    negatives: ['The Supplier shall employ qualified personnel.'],
  },
  anti_assignment: {
    positives: [
      'This Agreement is personal to Licensee and is non-assignable.',
      "Neither party may assign this Agreement without the other's written consent.",
      'The rights under this contract cannot be sold or transferred.',
      'Any assignment of this Agreement requires the prior consent of the Customer.',
    ],
    negatives: [
      'The Agency shall assign a project manager.',
      "The Processor shall not transfer personal data outside the EEA without the Customer's consent.",
    ],
  },
  change_of_control: {
    positives: [
      'Licensor may terminate if Licensee sells all or substantially all of its assets.',
      'The Customer may terminate if the Supplier undergoes a change of control.',
      'The Supplier shall notify the Customer of any change in its ownership.',
    ],
    negatives: ['Either party may assign this Agreement to a successor in a merger.'],
  },
  ip_assignment: {
    positives: [
      'The Customer owns all deliverables.',
      'The Contractor hereby assigns to the Client all intellectual property in the work.',
      'All results created under this Agreement become the property of the Customer.',
      'All intellectual property rights in the deliverables vest in the Client.',
    ],
    negatives: ['Each party retains its own intellectual property.'],
  },
  payment_terms: {
    positives: [
      'Fees must be paid within 75 days.',
      'Invoices are payable within 60 days.',
      'The Customer shall pay within thirty (30) days of receipt.',
      'Payment terms: net 45.',
      'Payment is due 14 days after the invoice date.',
      'Payment is due 90 days after delivery.',
    ],
    negatives: ['The Customer may dispute an invoice within 10 days of the invoice date.'],
  },
  minimum_commitment: {
    positives: [
      'If Distributor fails to achieve the sales targets in any year, Company may convert the appointment to non-exclusive.',
      'The Buyer shall purchase at least 5,000 units per year.',
      'The minimum order quantity is 200 units.',
    ],
    negatives: [
      'There is no minimum purchase obligation.',
      'The Buyer shall order at least 30 days before delivery.',
      'The parties shall meet at least once per year.',
    ],
  },
  most_favored_nation: {
    positives: [
      'Prices shall be no less favourable than those offered to any other customer.',
      'If the Seller offers another customer a lower price, the Buyer receives that price.',
    ],
    negatives: [
      'The Seller shall use its best efforts to serve other customers.',
      'The right of first refusal applies on terms more favourable than those of any third party.',
    ],
  },
  audit_rights: {
    positives: [
      "Supplier shall allow Customer's representatives to visit the Facility.",
      'The Customer may audit the Supplier once a year.',
      'The Licensee shall keep its books open for inspection by the Licensor.',
    ],
    negatives: ['The Buyer may inspect the goods on delivery.'],
  },
  confidentiality: {
    positives: [
      'The parties are bound to secrecy.',
      "Each party shall keep the other's information confidential.",
      'The Recipient shall not disclose Confidential Information to any third party.',
      'The duty of confidentiality continues for five years after termination.',
    ],
    negatives: ['"Confidential Information" means any information that is marked as such.'],
  },
  data_protection: {
    positives: [
      "The Supplier processes personal data only on the Customer's instructions.",
      'Both parties shall comply with the GDPR.',
    ],
    negatives: ['The Supplier shall store the measurement data for one year.'],
  },
};
