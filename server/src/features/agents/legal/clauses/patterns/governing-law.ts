import { AGREEMENT } from './common';
import { MIN_GAP, type ClausePattern, LONG_GAP } from '../clause-pattern';

const LAW = /laws?/;
const GOVERNED =
  /governed|construed|interpreted|(?:enforced|determined|decided|adjudicated|controlled) (?:under|in accordance|according|by the laws?)/;
/** "the laws of Sweden" or "German law", as opposed to "applicable law". */
const NAMED_LAW =
  /laws?(?: and [a-z]+| \([a-z ]{1,60}\))? (?:of|in force in|applicable in)|(?:[a-z]+(?:ish|ian|ese)|german|french|dutch|swiss|czech|greek|israeli|prc|york|delaware|california|texas|florida|singapore|kong|state) (?:substantive )?laws?/;

export const GOVERNING_LAW: ClausePattern = {
  topic: LAW,
  headingCues: [{ weight: 5, phrases: [/(?:governing|applicable|choice of|controlling) laws?|law and|jurisdiction/] }],
  cues: [
    { weight: 7, phrases: [GOVERNED, LAW], maxGap: LONG_GAP },
    { weight: 3, phrases: [/governed/, LAW] },
    {
      weight: 7,
      phrases: [NAMED_LAW, /governs?|appl(?:y|ies)|(?:shall|will) control|(?:is|be) applicable/],
      maxGap: LONG_GAP,
    },
    { weight: 6, phrases: [AGREEMENT, /subject to|(?:made|is) under/, NAMED_LAW] },
    { weight: 10, phrases: [/(?:governing|applicable|proper) law(?::| (?:is|shall be|will be|of this|for this))/] },
    { weight: 3, phrases: [NAMED_LAW] },
    { weight: 2, phrases: [AGREEMENT] },
    { weight: 3, phrases: [/(?:conflicts?|choice)[- ]of[- ]laws?/] },
    // Where a party is incorporated.
    {
      weight: -8,
      phrases: [/organi[sz]ed|incorporated|existing|standing|formed|registered/, /under/, LAW],
      maxGap: MIN_GAP,
    },
    { weight: -4, phrases: [/comply|compliance|invalid|unenforceable|illegal|violates?|infringe/] },
  ],
};
