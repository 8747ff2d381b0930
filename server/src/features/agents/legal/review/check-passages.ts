import { createTextSchema, type Finding, severitySchema } from '@paraph/api-schema';
import { z } from 'zod';

import type { FileProcessor } from '#infrastructure/file-processing/file-processor';
import type { LanguageModel } from '#infrastructure/language-model';

import { PARTLY_CHECKED_FINDING } from './answer-text';
import type { CitedPassage } from './review-contract';
import type { Clause } from '../clauses/split-clauses';
import { splitClausesOperation } from '../operations';

/** Together about 8,000 tokens, which fits the context of a small self-hosted model. */
const MAX_CONTRACT_BATCH_LENGTH = 24_000;
const MAX_PASSAGE_BATCH_LENGTH = 8000;
const MAX_REQUEST_COUNT = 12;
/** A shorter quote could be found in any contract. */
const MIN_QUOTE_LENGTH = 15;

const INSTRUCTIONS = `You check an excerpt of a contract against a company's policy passages.
Report each sentence of contractText that conflicts with a passage, with the index of that passage.
Copy quote word for word from one sentence of contractText. Explain the conflict in note, in one sentence.
Report nothing about what the excerpt lacks.`;

const outputSchema = z.object({
  conflicts: z
    .array(
      z.object({ passageIndex: z.int(), quote: z.string(), note: createTextSchema(500), severity: severitySchema }),
    )
    .max(50),
});
type Conflict = z.infer<typeof outputSchema>['conflicts'][number];

interface ContractSentence {
  text: string;
  pageNumber: number;
  sectionTitle: Clause['title'];
}

/** Asks `model` for conflicts with `passages`, and keeps those whose quote is in the contract. */
export async function checkPassages(
  model: LanguageModel,
  fileProcessor: FileProcessor,
  pages: string[],
  passages: CitedPassage[],
): Promise<Finding[]> {
  const clauses = await fileProcessor.runOperation(splitClausesOperation, pages);
  const contractSentences = clauses.flatMap(({ title, sentences }) =>
    sentences.map((sentence) => ({ ...sentence, sectionTitle: title })),
  );
  const passageBatches = splitIntoBatches(passages, MAX_PASSAGE_BATCH_LENGTH);
  const requests = splitIntoBatches(contractSentences, MAX_CONTRACT_BATCH_LENGTH).flatMap((sentenceBatch) =>
    passageBatches.map((passageBatch) => ({ sentenceBatch, passageBatch })),
  );

  const findings = requests.length > MAX_REQUEST_COUNT ? [PARTLY_CHECKED_FINDING] : [];
  for (const { sentenceBatch, passageBatch } of requests.slice(0, MAX_REQUEST_COUNT)) {
    const input = {
      passages: passageBatch.map(({ text }, index) => ({ index, text })),
      contractText: joinSentences(sentenceBatch),
    };
    const { conflicts } = await model.generateObject({ instructions: INSTRUCTIONS, input, outputSchema });
    findings.push(...conflicts.flatMap((conflict) => verifyConflict(conflict, sentenceBatch, passageBatch) ?? []));
  }
  return findings;
}

function verifyConflict(
  { passageIndex, quote, note, severity }: Conflict,
  sentences: ContractSentence[],
  passages: CitedPassage[],
): Finding | undefined {
  const clause = quote.replace(/\s+/g, ' ').trim();
  const sentence = findSentenceAt(sentences, joinSentences(sentences).indexOf(clause));
  const policyPassage = passages[passageIndex];
  if (!sentence || !policyPassage || clause.length < MIN_QUOTE_LENGTH) return undefined;
  const title = sentence.sectionTitle ?? 'Conflict with the policy';
  return {
    severity,
    title,
    clause,
    pageNumber: sentence.pageNumber,
    note: `Found by the model: ${note}`,
    policyPassage,
  };
}

function joinSentences(sentences: ContractSentence[]): string {
  return sentences.map(({ text }) => text).join(' ');
}

/** `offset` is an index into the result of `joinSentences`, or -1. */
function findSentenceAt(sentences: ContractSentence[], offset: number): ContractSentence | undefined {
  if (offset === -1) return undefined;
  let endOffset = 0;
  for (const sentence of sentences) {
    endOffset += sentence.text.length + 1;
    if (offset < endOffset) return sentence;
  }
  return undefined;
}

function splitIntoBatches<TItem extends { text: string }>(items: TItem[], maxLength: number): TItem[][] {
  const batches: TItem[][] = [];
  let batchLength = Infinity;
  for (const item of items) {
    if (batchLength + item.text.length > maxLength) {
      batches.push([]);
      batchLength = 0;
    }
    batches.at(-1)?.push(item);
    batchLength += item.text.length;
  }
  return batches;
}
