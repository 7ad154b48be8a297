import { Hono, type Context } from 'hono';

import type { NodeEnv } from '../http';
import { answerOf } from './answer';
import { readAnthropic } from './anthropic/read';
import { streamAnthropic } from './anthropic/stream';
import { DIALECTS } from './chat/dialects';
import { readChat } from './chat/read';
import { streamChat } from './chat/stream';
import { errorResponse, Refusal, refuseIf, scriptedError, type HttpError } from './errors';
import { readGemini } from './gemini/read';
import { streamGemini } from './gemini/stream';
import { checkAccess } from './keys';
import { MODEL_LISTS, XAI_LANGUAGE_MODELS } from './model-lists';
import type { ProviderId } from './models';
import { createNotary } from './notary';
import type { FullReply } from './reply';
import type { ChatRequest } from './request';
import { readResponses } from './responses/read';
import { streamResponses } from './responses/stream';
import { checkPrompt, findModel } from './rules';
import { transmit } from './transmit';
import { requireObject, type Wire } from './wire';

interface Director {
  keys: ReadonlySet<string>;
  replyTo: (request: ChatRequest) => Promise<FullReply>;
  onRefusal: (error: HttpError) => void;
}

/** One provider's API, from its base URL down. */
export function providerRoutes(provider: ProviderId, { keys, replyTo, onRefusal }: Director) {
  const notary = createNotary(provider);

  async function chat(context: Context<NodeEnv>, wire: Wire, modelId?: string): Promise<Response> {
    const headers = context.req.header();
    const body = requireObject(await context.req.text(), 'The request');
    const model = findModel(provider, modelId ?? body.model);
    const exchange = { provider, model, body, headers, notary };
    const prompt = wire.read(exchange);
    checkPrompt(exchange, prompt);

    const files = prompt.messages.flatMap((message) => message.files);
    const reply = await replyTo({ ...prompt, provider, model: model.id, files, body, headers });
    await reply.wait?.released;
    if (reply.httpError) return errorResponse(provider, scriptedError(provider, reply.httpError));
    return transmit(context, wire.stream(answerOf(reply, prompt), exchange, prompt), reply);
  }

  const routes = new Hono<NodeEnv>();
  routes.onError((error) => {
    // A script that throws is reported like a refusal, so that its test sees why.
    const answer =
      error instanceof Refusal ? error.answer : { status: 500, message: error.message };
    onRefusal(answer);
    return errorResponse(provider, answer);
  });
  routes.use(({ req }, next) => {
    const isPublic = provider === 'openrouter' && req.path.endsWith('/models');
    if (!isPublic) checkAccess(provider, req.header(), keys);
    return next();
  });

  routes.get('/models', (context) => context.json(MODEL_LISTS[provider](context.req.query())));
  if (provider === 'xai')
    routes.get('/language-models', (context) => context.json(XAI_LANGUAGE_MODELS));
  if (provider === 'openrouter') {
    routes.get('/key', (context) =>
      context.json({ data: { label: 'Test key', usage: 0, limit: null } }),
    );
  }

  if (provider in DIALECTS) {
    routes.post('/chat/completions', (context) =>
      chat(context, { read: readChat, stream: streamChat }),
    );
  }
  if (provider === 'openai' || provider === 'xai') {
    routes.post('/responses', (context) =>
      chat(context, { read: readResponses, stream: streamResponses }),
    );
  }
  if (provider === 'anthropic') {
    routes.post('/messages', (context) =>
      chat(context, { read: readAnthropic, stream: streamAnthropic }),
    );
  }
  if (provider === 'google') {
    routes.post('/models/:action', (context) => {
      const [modelId, method] = context.req.param('action').split(':');
      refuseIf(
        method !== 'streamGenerateContent' || context.req.query('alt') !== 'sse',
        'The stand-in serves streamGenerateContent with alt=sse only.',
      );
      return chat(context, { read: readGemini, stream: streamGemini }, modelId);
    });
  }
  return routes;
}
