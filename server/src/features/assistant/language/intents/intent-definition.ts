import type { Intent } from '../request';

/** Cues are sources for `compilePattern`. The four cue levels are listed from the strongest to the weakest. */
export interface IntentDefinition {
  intent: Intent;
  /** Sentence frames whose free text may name anything: "remind me to find the contract" searches for nothing. */
  frames?: string[];
  /** Wordings that state the intent. */
  phrases?: string[];
  /** Nouns of the intent. The earliest one decides, so "the mail about the contract" asks for mail. */
  subjects?: string[];
  /** Vague wordings, which count only when no stronger cue of any intent matches. */
  hints?: string[];
  /** Wordings that rule the intent out, whatever else matches. */
  exclusions?: string[];
  /** Words of the cues that are left out of the search text, in addition to STOP_WORD. */
  stopWords?: string[];
  /** Each example is a unit test. */
  examples: string[];
}
