import { AMOUNT, DEFINITION_CUE, DURATION, OBLIGATION, PERMISSION } from './common';
import { MIN_GAP, buildAlternation, type ClausePattern, SHORT_GAP, LONG_GAP } from '../clause-pattern';

const COVER =
  /insurances?(?! compan| department| law| subsidiar| regulat)|(?<!warranty )coverages?|liability (?:cover|polic(?:y|ies))/;
const MAINTAIN =
  /maintain(?:s|ed)?|carr(?:y|ies|ied)|obtain(?:s|ed)?|procure[sd]?|purchase|keeps?|holds?|takes? out|secure|provide|have|effect/;

export const INSURANCE: ClausePattern = {
  topic: buildAlternation(COVER, /insured?s?/),
  headingCues: [{ weight: 8, phrases: [/insurances?/] }],
  cues: [
    { weight: 5, phrases: [MAINTAIN, COVER], maxGap: LONG_GAP },
    { weight: 3, phrases: [OBLIGATION, MAINTAIN, COVER] },
    {
      weight: 5,
      phrases: [/maintains?|carr(?:y|ies)|takes? out|procures?/, /insurance(?! compan| department| law)/],
      maxGap: LONG_GAP,
    },
    {
      weight: 5,
      phrases: [
        /(?:liability|indemnity|compensation|casualty|property|risks?|cyber|adequate|appropriate|sufficient)"? (?:insurance|cover(?:age)?)/,
      ],
    },
    { weight: 10, phrases: [/(?:additional|named) insureds?|loss payee/] },
    { weight: 6, phrases: [/certificates? of insurance|insurance certificates?|per (?:occurrence|claim)/] },
    { weight: 6, phrases: [OBLIGATION, /insured|insure (?!that)[a-z]+/] },
    { weight: 4, phrases: [buildAlternation(COVER, /insured/), AMOUNT], maxGap: LONG_GAP },
    { weight: -5, phrases: [/(?:social|health|unemployment|life|deposit) insurance|freight|taxes/] },
    DEFINITION_CUE,
  ],
};

const WARRANT = /warrant(?:s|y|ies|ed)?|guarantee[sd]?/;
const DEFECT =
  /defects?|defective|errors?|faults?|workmanship|(?:non-?)?conform[a-z]*|specifications?|documentation|malfunctions?/;
const WARRANTY_PERIOD = /(?:warranty|guarantee|defects liability) (?:period|term)/;

export const WARRANTY_DURATION: ClausePattern = {
  topic: buildAlternation(DURATION, WARRANTY_PERIOD, /shelf[- ]life/),
  headingCues: [{ weight: 3, phrases: [buildAlternation(WARRANT, DEFECT)] }],
  cues: [
    { weight: 5, phrases: [WARRANTY_PERIOD] },
    { weight: 2, phrases: [/warrants|guarantees/, DEFECT], maxGap: LONG_GAP },
    { weight: 6, phrases: [WARRANT, /for|period|within|during|until|lasts|expires/, DURATION], maxGap: LONG_GAP },
    { weight: 5, phrases: [DURATION, WARRANT], maxGap: LONG_GAP },
    { weight: 5, phrases: [DURATION, /warranty|guarantee/], maxGap: MIN_GAP },
    { weight: 3, phrases: [DEFECT] },
    {
      weight: 4,
      phrases: [
        DURATION,
        /from|after|following|of/,
        /deliver(?:y|ed)|acceptance|shipment|installation|purchase|completion|manufacture|commissioning/,
      ],
    },
    { weight: 4, phrases: [/warrants|guarantees|warranted|guaranteed/, /for/, DURATION], maxGap: SHORT_GAP },
    { weight: 4, phrases: [/free (?:from|of)|will (?:perform|conform|operate)/, /for/, DURATION], maxGap: LONG_GAP },
    { weight: 10, phrases: [/(?:warranty|guarantee):/, DURATION], maxGap: MIN_GAP },
    { weight: -5, phrases: [/terminate|invoices?|insurance/] },
  ],
};

const INSPECT = /audit(?:s|ed|ing)?|inspect(?:s|ed|ing|ions?)?|examin(?:e|ed|ation|ing)|visit|verify/;
const RECORDS = /books|records?|accounts|ledgers/;
const PREMISES =
  /facilit(?:y|ies)|premises|plants?|factor(?:y|ies)|(?:manufacturing|production) sites?|operations|warehouses?|offices?/;
const AUDIT_SUBJECT = buildAlternation(RECORDS, PREMISES, /compliance/);
const ALLOW = buildAlternation(PERMISSION, /permits?|allows?|grants?|affords?|gives?|provide/);

export const AUDIT_RIGHTS: ClausePattern = {
  topic: buildAlternation(INSPECT, /access|review/),
  headingCues: [{ weight: 3, phrases: [buildAlternation(INSPECT, RECORDS)] }],
  cues: [
    { weight: 5, phrases: [ALLOW, INSPECT], maxGap: LONG_GAP },
    { weight: 5, phrases: [buildAlternation(INSPECT, /review/), AUDIT_SUBJECT] },
    { weight: 5, phrases: [ALLOW, /audits?/] },
    { weight: 10, phrases: [AUDIT_SUBJECT, /available|open|subject to|accessible/, INSPECT], maxGap: LONG_GAP },
    { weight: 7, phrases: [buildAlternation(ALLOW, /have/), /access/, RECORDS] },
    {
      weight: 3,
      phrases: [
        /(?:business|working|office) hours|reasonable times?|reasonable (?:prior |advance )?(?:written )?notice/,
      ],
    },
    { weight: 2, phrases: [/audits?|auditors?|accountants?/] },
    { weight: 2, phrases: [/verify(?:ing)?|underpayment/] },
    { weight: 5, phrases: [PERMISSION, /review/, RECORDS] },
    // An inspection by a regulator is not a right of the other party.
    { weight: -4, phrases: [/fda|(?:regulatory|governmental) (?:authorit|agenc)(?:y|ies)/] },
    { weight: -4, phrases: [/audited (?:[a-z]+ )?(?:financial|accounts)/] },
    DEFINITION_CUE,
  ],
};
