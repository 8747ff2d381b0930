import { buildAlternation } from '../text/pattern';

export const WORD = '[^ ]+';
/** Up to three words, each with its trailing space. */
export const FEW_WORDS = `(?:${WORD} ){0,3}?`;

export const DETERMINER = buildAlternation('the|a|an|my|our|this|that|these|those|some|any|all|his|her|their');
export const PREPOSITION = buildAlternation(
  'about|regarding|from|by|with|for|to|in|on|at|of|since|before|after|between|until',
);
export const AUXILIARY = buildAlternation('is|are|am|was|were|do|does|did|has|have|had|will|would|can|could|should');
export const QUESTION_WORD = buildAlternation('what|which|when|where|who|whose|how|why');
export const ANYTHING = buildAlternation('anything|something|everything|stuff|things?|items?|what|whatever');
export const ANYONE = buildAlternation('anyone|anybody|someone|somebody|people|who|colleagues');
export const OBLIGATION = buildAlternation(
  '(need|needs|have|has|got|supposed|meant|expected|required|asked|yet) to|should|must',
);
export const DESIRE = buildAlternation(
  '(i|we) (really |just |urgently |still |will )?(need|want|would like|would love)|^need|^want',
);

export const SHOW_VERB = buildAlternation(
  'show|list|display|open|view|see|read|check|give me|get me|tell me|let me (see|know|hear)',
  '(pull|bring|call) up|go (over|through)|(walk|run|take|talk) me through',
);
export const SEARCH_VERB = buildAlternation(
  'find(?! out)|finding|locate|search|searching|retrieve|fetch|grab|lookup',
  '(look|looking|hunt|hunting) (for|up)|(dig|fish|pull) (up|out)|(track|hunt) down|bring up',
);
export const SUMMARY = buildAlternation(
  'summary|summaries|summarize|sum (it |it all |things |everything )?up|recap|overview|digest|briefing|debrief|tl ?dr',
  'run ?down|round ?up|wrap ?up|low ?down|break ?down|highlights|gist|snapshot|synopsis|takeaways',
  '(key|main|bullet) points|(short|quick|second|minute) version|cliffs? notes|(big|full|whole) picture',
  'at a glance|in a nutshell',
);
export const CATCH_UP = buildAlternation(
  'catch (me )?up|caught up|(fill|clue) me in|up to (speed|date)|(brief|update) me',
  '(did|have) i miss(ed)?|i (have |might have |may have )?missed',
);
