import { errorBody } from '../errors';
import type { Prompt } from '../request';
import { fragmentsOf, framesOf, newId, sse, textOf } from '../wire';
import type { Answer, Exchange, Frame } from '../wire';
import { signThinking } from './thinking';

const STOP_REASONS = {
  answered: 'end_turn',
  calls: 'tool_use',
  output_limit: 'max_tokens',
  refused: 'refusal',
};

const event = (type: string, fields?: object) => sse({ type, ...fields }, type);

export function* streamAnthropic(
  answer: Answer,
  exchange: Exchange,
  prompt: Prompt,
): Iterable<Frame> {
  const { reasoning, text, calls, refusal, error, finish, usage } = answer;
  const inputUsage = {
    input_tokens: usage.input - usage.cachedInput,
    cache_creation_input_tokens: 0,
    cache_read_input_tokens: usage.cachedInput,
  };
  let index = 0;
  const delta = (fields: object) => event('content_block_delta', { index, delta: fields });
  const block = (content_block: object, deltas: Frame[]) => [
    event('content_block_start', { index, content_block }),
    ...deltas,
    event('content_block_stop', { index: index++ }),
  ];

  yield event('message_start', {
    message: {
      id: newId('msg_'),
      type: 'message',
      role: 'assistant',
      model: exchange.model.id,
      content: [],
      stop_reason: null,
      usage: { ...inputUsage, output_tokens: 1 },
    },
  });
  yield event('ping');

  if (reasoning) {
    const signature = signThinking(exchange, textOf(reasoning), prompt, answer.signature);
    yield* block({ type: 'thinking', thinking: '', signature: '' }, [
      ...framesOf(reasoning, (thinking) => delta({ type: 'thinking_delta', thinking })),
      delta({ type: 'signature_delta', signature }),
    ]);
  }
  if (text.length > 0) {
    const deltas = framesOf(text, (piece) => delta({ type: 'text_delta', text: piece }));
    yield* block({ type: 'text', text: '' }, deltas);
  }
  for (const { id = newId('toolu_'), name, args } of calls) {
    if (reasoning) exchange.notary.reasonedCalls.add(id);
    // The fragments of a call without arguments join to an empty string.
    const fragments = ['', ...fragmentsOf(args === '{}' ? '' : args)];
    yield* block(
      { type: 'tool_use', id, name, input: {} },
      fragments.map((partial_json) => delta({ type: 'input_json_delta', partial_json })),
    );
  }

  if (error) yield sse(errorBody('anthropic', { status: 529, message: error }), 'error');
  if (!finish) return;
  yield event('message_delta', {
    delta: {
      stop_reason: STOP_REASONS[finish],
      stop_sequence: null,
      stop_details: refusal ? { type: 'refusal', category: null, explanation: refusal } : null,
    },
    usage: {
      ...inputUsage,
      output_tokens: usage.output,
      output_tokens_details: { thinking_tokens: usage.reasoning },
    },
  });
  yield event('message_stop');
}
