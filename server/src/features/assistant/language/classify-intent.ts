import { INTENT_DEFINITIONS } from './intents';
import type { Intent } from './request';
import { removeClosingCourtesy, removeOpeningCourtesy } from './text/courtesy';
import { buildAlternation, compilePattern } from './text/pattern';
import { joinWords, MAX_ANALYZED_WORDS, type Token } from './text/tokens';

const CUE_LEVELS = ['frames', 'phrases', 'subjects', 'hints', 'fallbacks'] as const;
type CueLevel = (typeof CUE_LEVELS)[number];

const MATCHERS = INTENT_DEFINITIONS.map((definition) => ({
  intent: definition.intent,
  exclusion: definition.exclusions && compilePattern(buildAlternation(...definition.exclusions)),
  cues: CUE_LEVELS.flatMap((level) =>
    (definition[level] ?? []).map((source) => ({ level, pattern: compilePattern(source) })),
  ),
}));

function findMatches(text: string, level: CueLevel): { intent: Intent; endIndex: number }[] {
  return MATCHERS.flatMap(({ intent, exclusion, cues }) =>
    cues
      .filter((cue) => cue.level === level)
      .flatMap(({ pattern }) => {
        const match = pattern.exec(text);
        return match && !exclusion?.test(text) ? [{ intent, endIndex: match.index + match[0].length }] : [];
      }),
  );
}

export function classifyIntent(tokens: Token[]): Intent {
  const text = joinWords(removeClosingCourtesy(removeOpeningCourtesy(tokens.slice(0, MAX_ANALYZED_WORDS))));
  for (const level of CUE_LEVELS) {
    const matches = findMatches(text, level);
    if (level === 'subjects') matches.sort((first, second) => first.endIndex - second.endIndex);
    if (matches[0]) return matches[0].intent;
  }
  return 'unsupported';
}
