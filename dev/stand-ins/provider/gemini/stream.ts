import { errorBody } from '../errors';
import { framesOf, newId, parseObject, type Answer, type Exchange, type Frame } from '../wire';

const FINISH_REASONS = {
  answered: 'STOP',
  calls: 'STOP',
  output_limit: 'MAX_TOKENS',
  refused: 'SAFETY',
};

export function* streamGemini(
  answer: Answer,
  { provider, model, notary }: Exchange,
): Iterable<Frame> {
  const { reasoning = [], text, refusal, error, finish, usage } = answer;
  const responseId = newId('');
  const chunk = (parts: object[], ending?: object) => {
    const data = {
      candidates: [{ content: { role: 'model', parts }, index: 0, ...ending }],
      usageMetadata: {
        promptTokenCount: usage.input,
        totalTokenCount: usage.input + (ending ? usage.output : 0),
        ...(ending && {
          cachedContentTokenCount: usage.cachedInput,
          candidatesTokenCount: usage.output - usage.reasoning,
          thoughtsTokenCount: usage.reasoning,
        }),
      },
      modelVersion: model.id,
      responseId,
    };
    return `data: ${JSON.stringify(data)}\r\n\r\n`;
  };
  const signatureOn = (part: 'call' | 'text') =>
    (model.has('signs-calls') || answer.signature !== undefined) && {
      thoughtSignature: notary.sign(part, answer.signature),
    };

  yield* framesOf(reasoning, (piece) => chunk([{ text: piece, thought: true }]));
  yield* framesOf(text, (piece) => chunk([{ text: piece }]));

  // A call arrives whole or not at all, and only the first of several is signed.
  const calls = answer.calls
    .map(({ id, name, args }) => ({
      id: id ?? (model.has('signs-calls') ? newId('', 8) : undefined),
      name,
      args: parseObject(args),
    }))
    .filter(({ args }) => args)
    .map((functionCall, index) => ({ functionCall, ...(index === 0 && signatureOn('call')) }));
  if (calls.length > 0) yield chunk(calls);

  // An error comes as bare JSON, outside any event.
  if (error)
    yield `${JSON.stringify(errorBody(provider, { status: 503, message: error }), null, 2)}\n`;
  if (!finish) return;
  const malformed = finish === 'calls' && calls.length < answer.calls.length;
  yield chunk([{ text: '', ...(finish === 'answered' && signatureOn('text')) }], {
    finishReason: malformed ? 'MALFORMED_FUNCTION_CALL' : FINISH_REASONS[finish],
    finishMessage: refusal,
  });
}
