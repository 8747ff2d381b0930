import { DEFINITION_CUE, DURATION, OBLIGATION, PROHIBITION } from './common';
import { buildAlternation, type ClausePattern, LONG_GAP } from '../clause-pattern';

const SECRET_INFORMATION =
  /(?:confidential|proprietary|non-public) (?:[a-z]+ )?(?:information|materials?|data)|(?:trade|business) secrets/;
const DISCLOSE = /disclosed?|divulged?|reveal(?:ed)?|shared?/;
const SECRECY_DUTY = /confidentiality|secrecy|non-?disclosure/;
const CONTINUE = /survives?|continues?|remains?|lasts?|appl(?:y|ies)|expires?|ends?/;

export const CONFIDENTIALITY: ClausePattern = {
  topic: buildAlternation(
    SECRET_INFORMATION,
    SECRECY_DUTY,
    DISCLOSE,
    /confiden(?:ce|tial|tially)|secret|obligations?|duty/,
  ),
  headingCues: [{ weight: 4, phrases: [buildAlternation(SECRECY_DUTY, SECRET_INFORMATION)] }],
  cues: [
    {
      weight: 10,
      phrases: [
        /keeps?|kept|holds?|held|treat(?:s|ed)?|maintain(?:s|ed)?|remains?/,
        /confiden(?:ce|tially)|confidential(?! information)|the confidentiality|secret/,
      ],
      maxGap: LONG_GAP,
    },
    { weight: 4, phrases: [PROHIBITION, DISCLOSE, SECRET_INFORMATION], maxGap: LONG_GAP },
    { weight: 4, phrases: [SECRET_INFORMATION, PROHIBITION, DISCLOSE], maxGap: LONG_GAP },
    { weight: 6, phrases: [PROHIBITION, DISCLOSE], maxGap: LONG_GAP },
    { weight: 10, phrases: [OBLIGATION, /protect|safeguard|use/, SECRET_INFORMATION] },
    { weight: 6, phrases: [/(?:is|are) (?:strictly )?confidential|bound (?:to|by) (?:secrecy|confidentiality)/] },
    // How long the duty lasts.
    {
      weight: 6,
      phrases: [
        buildAlternation(SECRECY_DUTY, /obligations?|duty/),
        CONTINUE,
        buildAlternation(DURATION, /indefinitely/),
      ],
      maxGap: LONG_GAP,
    },
    { weight: 4, phrases: [SECRECY_DUTY] },
    DEFINITION_CUE,
  ],
};

const PERSONAL_DATA =
  /personal (?:data|information)|personally identifiable|protected health information|data subjects?/;
const PRIVACY_LAW =
  /gdpr|2016\/679|ccpa|hipaa|(?:data protection|privacy) (?:laws?|legislation|regulations?|act|rules|directive)/;
const PROCESSING_AGREEMENT = /data processing (?:agreement|addendum)|standard contractual clauses|sub-?processors?/;

export const DATA_PROTECTION: ClausePattern = {
  topic: buildAlternation(PERSONAL_DATA, PRIVACY_LAW, PROCESSING_AGREEMENT, /data/),
  headingCues: [
    { weight: 5, phrases: [buildAlternation(PERSONAL_DATA, /data (?:protection|security|processing)|privacy|gdpr/)] },
  ],
  cues: [
    { weight: 10, phrases: [buildAlternation(PRIVACY_LAW, PROCESSING_AGREEMENT)] },
    { weight: 6, phrases: [buildAlternation(PERSONAL_DATA, /data breach/)] },
    {
      weight: 4,
      phrases: [
        /process(?:es|ed|ing)?|protects?|transfer(?:s|red)?|deleted?|stored?|comply|notif(?:y|ies)|security|shared?/,
      ],
    },
    { weight: 5, phrases: [/technical and organi[sz]ational/] },
    DEFINITION_CUE,
  ],
};
