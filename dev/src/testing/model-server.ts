import { createServer } from 'node:http';

import express from 'express';
import { afterAll, afterEach } from 'vitest';

import { buildLoopbackUrl, startListener } from '../network';

export interface ModelServerRequest {
  model: string;
  authorization: string | undefined;
  instructions: string;
  input: Record<string, unknown>;
}

/** A string is sent as it is, and an object as JSON. Without an answer, the response has status 500. */
type Responder = (request: ModelServerRequest) => object | string | undefined;

export interface ModelServer {
  /** The `environment` option of `startTestServer`. */
  environment: Record<string, string>;
  /** Those of the current test. */
  requests: ModelServerRequest[];
  /** Applies until the end of the current test. Without it, every request fails. */
  setResponder(responder: Responder): void;
}

interface CompletionBody {
  model: string;
  messages: [system: { content: string }, user: { content: string }];
}

/** Starts a mock of an OpenAI-compatible server for one test file. Await it at the top level of the file. */
export async function startModelServer(): Promise<ModelServer> {
  const requests: ModelServerRequest[] = [];
  let responder: Responder | undefined;

  const app = express().post('/v1/chat/completions', express.json({ limit: '10mb' }), (httpRequest, response) => {
    const { model, messages } = httpRequest.body as CompletionBody;
    const request: ModelServerRequest = {
      model,
      authorization: httpRequest.headers.authorization,
      instructions: messages[0].content,
      input: JSON.parse(messages[1].content) as Record<string, unknown>,
    };
    requests.push(request);
    const output = responder?.(request);
    // Some real servers also repeat the request in their error message.
    if (output === undefined) response.status(500).json({ error: { message: `Failed on ${messages[1].content}` } });
    else response.json(buildCompletion(model, typeof output === 'string' ? output : JSON.stringify(output)));
  });
  const listener = await startListener(createServer(app));

  afterEach(() => {
    requests.length = 0;
    responder = undefined;
  });
  afterAll(() => listener.close());

  return {
    environment: { LANGUAGE_MODEL_URL: `${buildLoopbackUrl(listener.port)}/v1`, LANGUAGE_MODEL_NAME: 'mock-model' },
    requests,
    setResponder(newResponder) {
      responder = newResponder;
    },
  };
}

function buildCompletion(model: string, content: string): object {
  return {
    id: 'chatcmpl-mock',
    object: 'chat.completion',
    created: 0,
    model,
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content, refusal: null } }],
  };
}
