import { CLAUSE_CATEGORIES, type ClauseCategory } from '@paraph/api-schema';

import { type ClausePattern, MIN_SCORE } from './clause-pattern';
import { CLAUSE_PATTERNS } from './patterns';
import { containsPhrase, normalizeForMatching, scoreCues } from './score-cues';
import { MAX_QUOTE_LENGTH } from './segments';
import { type Clause, type Sentence, splitClauses } from './split-clauses';
import { getStatements } from './statements';

export interface ClauseMatch {
  category: ClauseCategory;
  /** The score of the best sentence: at least `MIN_SCORE`, and comparable only within a category. */
  score: number;
  /** From the first matching sentence of a clause to the last. Verbatim, with its white space collapsed. */
  quote: string;
  /** The sentences of `quote` that match the category, best first. */
  sentences: Sentence[];
  /** The page on which `quote` starts. Starts at 1. */
  pageNumber: number;
  /** Such as "11.2 Liability". */
  sectionTitle: string | null;
}

export type ClauseMatches = Record<ClauseCategory, ClauseMatch[]>;

interface NormalizedSentence extends Sentence {
  /** The position in its clause. */
  index: number;
  statements: string[];
}

interface ScoredSentence extends NormalizedSentence {
  score: number;
}

/** Returns every match of each category, best first. */
export function findClauses(pages: string[]): ClauseMatches {
  const matches = splitClauses(pages).flatMap(classifyClause).sort(compareScores);
  return Object.fromEntries(
    CLAUSE_CATEGORIES.map((category) => [category, matches.filter((match) => match.category === category)]),
  ) as ClauseMatches;
}

function classifyClause(clause: Clause): ClauseMatch[] {
  const headingText = normalizeForMatching(clause.headings.join(' / '));
  const statements = getStatements(clause.sentences.map(({ text }) => text));
  const sentences = clause.sentences.map((sentence, index) => ({
    ...sentence,
    index,
    statements: statements[index] ?? [],
  }));
  return CLAUSE_CATEGORIES.flatMap((category) => {
    const matchingSentences = sentences
      .map((sentence) => ({ ...sentence, score: scoreSentence(sentence, headingText, CLAUSE_PATTERNS[category]) }))
      .filter(({ score }) => score >= MIN_SCORE);
    return groupIntoQuotes(clause, matchingSentences).map((group) => createMatch(category, clause, group));
  });
}

function scoreSentence({ statements }: NormalizedSentence, headingText: string, pattern: ClausePattern): number {
  const scores = statements
    .filter((statement) => containsPhrase(statement, pattern.topic))
    .map((statement) => scoreCues(statement, pattern.cues));
  return scores.length > 0 ? Math.max(...scores) + scoreCues(headingText, pattern.headingCues) : 0;
}

type SentenceGroup = [ScoredSentence, ...ScoredSentence[]];

function groupIntoQuotes(clause: Clause, sentences: ScoredSentence[]): SentenceGroup[] {
  const groups: SentenceGroup[] = [];
  for (const sentence of sentences) {
    const group = groups.at(-1);
    if (group && getQuote(clause, [...group, sentence]).length <= MAX_QUOTE_LENGTH) group.push(sentence);
    else groups.push([sentence]);
  }
  return groups;
}

function getQuote(clause: Clause, group: SentenceGroup): string {
  const lastIndex = Math.max(...group.map(({ index }) => index));
  return clause.sentences
    .slice(group[0].index, lastIndex + 1)
    .map(({ text }) => text)
    .join(' ');
}

function createMatch(category: ClauseCategory, clause: Clause, group: SentenceGroup): ClauseMatch {
  return {
    category,
    score: Math.max(...group.map(({ score }) => score)),
    quote: getQuote(clause, group),
    sentences: group.toSorted(compareScores).map(({ text, pageNumber }) => ({ text, pageNumber })),
    pageNumber: group[0].pageNumber,
    sectionTitle: clause.title,
  };
}

function compareScores(first: { score: number }, second: { score: number }): number {
  return second.score - first.score;
}
