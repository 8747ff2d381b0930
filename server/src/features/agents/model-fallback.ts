import type { ModelStatus } from '@paraph/api-schema';

import type { LanguageModel } from '#infrastructure/language-model';
import { serializeErrorWithoutMessage } from '#infrastructure/serialize-error';

import type { AgentContext } from './agent-context';

/** Returns `builtInResult` when there is no model server or `getModelResult` rejects; `modelStatus` says which. */
export async function runModelOrFallBack<TResult>(
  { languageModel, logger }: Pick<AgentContext, 'languageModel' | 'logger'>,
  builtInResult: TResult,
  getModelResult: (model: LanguageModel) => Promise<TResult>,
): Promise<{ result: TResult; modelStatus: ModelStatus }> {
  if (!languageModel) return { result: builtInResult, modelStatus: 'unused' };
  try {
    return { result: await getModelResult(languageModel), modelStatus: 'used' };
  } catch (error) {
    logger.warn({ error: serializeErrorWithoutMessage(error) }, 'language model request failed');
    return { result: builtInResult, modelStatus: 'failed' };
  }
}
