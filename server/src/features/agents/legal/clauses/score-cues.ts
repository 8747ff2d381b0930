import { type Cue, DEFAULT_GAP } from './clause-pattern';

const compiledPhrases = new Map<RegExp, RegExp>();

/** Converts `text` to the form that phrases are written for. */
export function normalizeForMatching(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/(?<=[a-z])[-‐‑–] ?/g, '-');
}

export function containsPhrase(text: string, phrase: RegExp): boolean {
  return text.search(compilePhrase(phrase)) !== -1;
}

/** Adds up the weights of the `cues` that occur in the normalized `text`. */
export function scoreCues(text: string, cues: Cue[]): number {
  return cues.reduce((score, cue) => (containsCue(text, cue) ? score + cue.weight : score), 0);
}

function containsCue(text: string, { phrases, maxGap = DEFAULT_GAP }: Cue): boolean {
  if (!phrases.every((phrase) => containsPhrase(text, phrase))) return false;

  let endOffsets: number[] = [];
  for (const [phraseIndex, phrase] of phrases.entries()) {
    endOffsets = [...text.matchAll(compilePhrase(phrase))]
      .filter(({ index }) => phraseIndex === 0 || endOffsets.some((end) => end <= index && index - end <= maxGap))
      .map((match) => match.index + match[0].length);
  }
  return endOffsets.length > 0;
}

function compilePhrase(phrase: RegExp): RegExp {
  let compiledPhrase = compiledPhrases.get(phrase);
  if (!compiledPhrase) {
    compiledPhrase = new RegExp(`(?<![a-z])(?:${phrase.source})(?![a-z])`, 'g');
    compiledPhrases.set(phrase, compiledPhrase);
  }
  return compiledPhrase;
}
