import type { Piece } from '../reply';
import { fragmentsOf, framesOf, newId, sse, textOf } from '../wire';
import type { Answer, Exchange, Frame } from '../wire';
import { ENCRYPTED_REASONING } from './read';

/** Numbers the events of one response, and collects its items for the last of them. */
function createOutput() {
  const items: object[] = [];
  let sequence = 0;
  const event = (type: string, fields: object) =>
    sse({ type, sequence_number: sequence++, ...fields }, type);
  const open = (idPrefix: string, start: object) => {
    const id = newId(idPrefix);
    const output_index = items.length;
    return {
      added: event('response.output_item.added', { output_index, item: { id, ...start } }),
      event: (type: string, fields: object) =>
        event(`response.${type}`, { item_id: id, output_index, ...fields }),
      done(end: object) {
        const item = { id, ...start, ...end };
        items.push(item);
        return event('response.output_item.done', { output_index, item });
      },
    };
  };
  return { items, event, open };
}

type Output = ReturnType<typeof createOutput>;

function* reasoningItem(output: Output, pieces: Piece[], encrypted?: string): Iterable<Frame> {
  // Only the encrypted content of the finished item can be sent back.
  const start = {
    type: 'reasoning',
    status: 'in_progress',
    summary: [],
    encrypted_content: encrypted && 'unfinished',
  };
  const item = output.open('rs_', start);
  const part = { type: 'summary_text', text: textOf(pieces) };
  const summary = (type: string, fields: object) =>
    item.event(`reasoning_summary_${type}`, { summary_index: 0, ...fields });
  yield item.added;
  if (pieces.length > 0) {
    yield summary('part.added', { part: { ...part, text: '' } });
    yield* framesOf(pieces, (delta) => summary('text.delta', { delta }));
    yield summary('text.done', { text: part.text });
    yield summary('part.done', { part });
  }
  yield item.done({
    status: 'completed',
    summary: part.text ? [part] : [],
    encrypted_content: encrypted,
  });
}

function* messageItem(
  output: Output,
  type: 'output_text' | 'refusal',
  pieces: Piece[],
  phase?: string,
): Iterable<Frame> {
  const start = { type: 'message', role: 'assistant', status: 'in_progress', content: [], phase };
  const item = output.open('msg_', start);
  const said = (text: string) =>
    type === 'refusal' ? { refusal: text } : { text, annotations: [] };
  const whole = said(textOf(pieces));
  const content = (name: string, fields: object) =>
    item.event(name, { content_index: 0, ...fields });
  yield item.added;
  yield content('content_part.added', { part: { type, ...said('') } });
  yield* framesOf(pieces, (delta) => content(`${type}.delta`, { delta }));
  yield content(`${type}.done`, whole);
  yield content('content_part.done', { part: { type, ...whole } });
  yield item.done({ status: 'completed', content: [{ type, ...whole }] });
}

function* callItem(
  output: Output,
  call: Answer['calls'][number],
  cutOff: boolean,
): Iterable<Frame> {
  const { id: call_id = newId('call_'), name, args } = call;
  const start = { type: 'function_call', status: 'in_progress', call_id, name, arguments: '' };
  const item = output.open('fc_', start);
  yield item.added;
  yield* fragmentsOf(args).map((delta) => item.event('function_call_arguments.delta', { delta }));
  yield item.event('function_call_arguments.done', { arguments: args });
  yield item.done({ status: cutOff ? 'incomplete' : 'completed', arguments: args });
}

export function* streamResponses(answer: Answer, exchange: Exchange): Iterable<Frame> {
  const { reasoning, text, calls, refusal, error, finish, usage } = answer;
  const { provider, model, body, notary } = exchange;
  const output = createOutput();
  const head = {
    id: newId('resp_'),
    object: 'response',
    created_at: Math.floor(Date.now() / 1000),
  };
  const response = (type: string, status: string, fields?: object) =>
    output.event(`response.${type}`, {
      response: { ...head, model: model.id, status, output: output.items, ...fields },
    });

  yield response('created', 'in_progress');
  yield response('in_progress', 'in_progress');
  if (reasoning) {
    const encrypts =
      provider === 'openai' ||
      (Array.isArray(body.include) && body.include.includes(ENCRYPTED_REASONING));
    const encrypted = encrypts ? notary.sign('reasoning', answer.signature) : undefined;
    yield* reasoningItem(output, reasoning, encrypted);
  }
  if (text.length > 0) {
    const phase = calls.length > 0 ? 'commentary' : 'final_answer';
    const hasPhases = provider === 'openai' && model.has('reasons');
    yield* messageItem(output, 'output_text', text, hasPhases ? phase : undefined);
  }
  if (refusal) yield* messageItem(output, 'refusal', [refusal]);
  for (const call of calls) {
    yield* callItem(output, call, finish !== 'calls' && call === calls.at(-1));
  }

  if (error) {
    const cause = { code: 'server_error', message: error };
    yield output.event('error', { error: { type: 'server_error', ...cause, param: null } });
    yield response('failed', 'failed', { error: cause });
  }
  if (!finish) return;
  const status = finish === 'output_limit' ? 'incomplete' : 'completed';
  yield response(status, status, {
    incomplete_details: finish === 'output_limit' ? { reason: 'max_output_tokens' } : null,
    usage: {
      input_tokens: usage.input,
      input_tokens_details: { cached_tokens: usage.cachedInput },
      output_tokens: usage.output,
      output_tokens_details: { reasoning_tokens: usage.reasoning },
      total_tokens: usage.input + usage.output,
    },
  });
}
