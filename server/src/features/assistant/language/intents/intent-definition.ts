import type { Intent } from '../request';

/** Cues are sources for `compilePattern`. The cue levels are listed from the strongest to the weakest. */
export interface IntentDefinition {
  intent: Intent;
  /** Sentence frames whose free text may name anything: "remind me to find the contract" searches for nothing. */
  frames?: string[];
  /** Wordings that state the intent. */
  phrases?: string[];
  /** Nouns of the intent. The earliest one decides, so "the mail about the contract" asks for mail. */
  subjects?: string[];
  /** Wordings that suggest the intent without naming its subject: "anything booked?". */
  hints?: string[];
  /** Broad guesses, for read-only intents, where a wrong answer costs the user less than no answer. */
  fallbacks?: string[];
  /** Wordings that rule the intent out, whatever else matches. */
  exclusions?: string[];
  /** Words of the cues that are left out of the search text, in addition to STOP_WORD. */
  stopWords?: string[];
  /** Each example is a unit test. */
  examples: string[];
}
