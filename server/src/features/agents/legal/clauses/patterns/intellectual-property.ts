import { DEFINITION_CUE, PROHIBITION } from './common';
import { MIN_GAP, buildAlternation, type ClausePattern, LONG_GAP, MAX_GAP } from '../clause-pattern';

const INTELLECTUAL_PROPERTY = buildAlternation(
  /intellectual property|ipr?|copyrights?|patents?|inventions?|know-how|(?:trade)?marks?|discoveries/,
  /work products?|deliverables?|improvements?|developments|results|derivative works?|source code|designs/,
);
/** Made under the contract, unlike a patent or a trademark that a party already has. */
const DELIVERABLES = /deliverables?|work products?|inventions|results/;
const TITLE = /rights?,? title,? and interests?/;
const CREATED = /created|developed|conceived|made|generated|produced|prepared|arising|resulting|invented/;
const ASSIGNS =
  /(?:hereby|shall|will|agrees? to|must)(?: [a-z]+,?){0,3} (?:assign|transfer|convey)(?:s|ed)?|assigns (?:to|all)|(?:is|are) (?:assigned|transferred)/;
const BECOMES_PROPERTY = buildAlternation(
  /(?:be|becomes?|are|is)(?: and remain)? the (?:sole |and |exclusive |absolute ){0,3}property/,
  /(?:shall|will) (?:[a-z]+ )?own|be (?:[a-z]+ )?owned|vests?|belongs?|pass(?:es)? to/,
);

export const IP_ASSIGNMENT: ClausePattern = {
  topic: buildAlternation(ASSIGNS, BECOMES_PROPERTY, /owns|hire/),
  headingCues: [{ weight: 2, phrases: [buildAlternation(INTELLECTUAL_PROPERTY, /ownership|proprietary/)] }],
  cues: [
    { weight: 7, phrases: [ASSIGNS, buildAlternation(INTELLECTUAL_PROPERTY, TITLE)], maxGap: LONG_GAP },
    { weight: 3, phrases: [ASSIGNS, buildAlternation(TITLE, /all|ownership/)] },
    { weight: 4, phrases: [/hereby (?:irrevocably )?assigns?|agrees to assign/] },
    { weight: 4, phrases: [DELIVERABLES] },
    { weight: 10, phrases: [/works?[- ](?:made[- ])?for[- ]hire/] },
    { weight: 6, phrases: [INTELLECTUAL_PROPERTY, buildAlternation(BECOMES_PROPERTY, ASSIGNS)], maxGap: MAX_GAP },
    { weight: 6, phrases: [/(?:shall|will) own|owns/, INTELLECTUAL_PROPERTY] },
    { weight: 4, phrases: [INTELLECTUAL_PROPERTY, CREATED], maxGap: LONG_GAP },
    // Other property is assigned in the same words.
    { weight: -6, phrases: [/shares|securities|receivables|lease|loans?|real property/] },
    // Each party owns what it makes, or keeps what it has.
    { weight: -7, phrases: [/solely by|jointly own(?:ed)?|(?:owned|belongs?) jointly|each party (?:shall|will) own/] },
    { weight: -5, phrases: [/retains?|(?<!and )remains?|nothing|pre-existing|prior to the effective date/] },
    { weight: -8, phrases: [PROHIBITION, /assign|transfer/], maxGap: MIN_GAP },
    DEFINITION_CUE,
  ],
};
