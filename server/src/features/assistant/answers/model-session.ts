import type { ModelStatus } from '@paraph/api-schema';

import type { AgentContext } from '#features/agents/agent-context';
import { runModelOrFallBack } from '#features/agents/model-fallback';
import type { ModelRequest } from '#infrastructure/language-model';

/** Below the app's request timeout of 30 seconds, so that the built-in answer still arrives. */
const MODEL_DEADLINE_MS = 22_000;

/** The model calls for one message. They share one deadline, and none follows a failure. */
export interface ModelSession {
  /** Resolves to undefined when there is no model server or it fails. The caller then uses its built-in result. */
  generateObject<TOutput>(request: ModelRequest<TOutput>): Promise<TOutput | undefined>;
  getStatus(): ModelStatus;
}

export function createModelSession(context: AgentContext): ModelSession {
  const signal = AbortSignal.timeout(MODEL_DEADLINE_MS);
  let status: ModelStatus = 'unused';

  async function generateObject<TOutput>(request: ModelRequest<TOutput>): Promise<TOutput | undefined> {
    if (status === 'failed') return undefined;
    const { result, modelStatus } = await runModelOrFallBack<TOutput | undefined>(context, undefined, (model) =>
      model.generateObject({ ...request, signal }),
    );
    status = modelStatus;
    return result;
  }

  return { generateObject, getStatus: () => status };
}
