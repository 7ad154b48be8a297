import { wordsOf } from '../pacing';
import type { FullReply, Piece } from './reply';
import { promptTokens, tokensIn, type DeclaredTool, type Prompt } from './request';
import { textOf, type Answer } from './wire';

const plain = (name: string) => name.toLowerCase().replace(/[\s_-]/g, '');
const piecesOf = (text: string | Piece[] = []) => (typeof text === 'string' ? wordsOf(text) : text);

function declaredName(part: string, tools: DeclaredTool[]): string {
  const names = tools.map(({ name }) => name);
  if (names.includes(part)) return part;
  return names.find((name) => plain(name).includes(plain(part))) ?? part;
}

function finishOf({ error, end, refusal, calls }: FullReply): Answer['finish'] {
  if (error) return undefined;
  if (end) return end === 'output_limit' ? end : undefined;
  if (refusal) return 'refused';
  return calls?.length ? 'calls' : 'answered';
}

export function answerOf(reply: FullReply, prompt: Prompt): Answer {
  const thought = prompt.thinking === 'off' ? [] : piecesOf(reply.reasoning);
  const text = piecesOf(reply.text);
  const calls = (reply.calls ?? []).map(({ id, tool, args = {}, rawArgs }) => ({
    id,
    name: declaredName(tool, prompt.tools),
    args: rawArgs ?? JSON.stringify(args),
  }));
  const reasoning = tokensIn(textOf(thought));
  const said = tokensIn(textOf(text) + calls.map(({ name, args }) => name + args).join(''));
  return {
    ...(thought.length > 0 && { reasoning: prompt.thinking === 'shown' ? thought : [] }),
    text,
    calls,
    signature: reply.signature,
    refusal: reply.refusal,
    error: reply.error,
    finish: finishOf(reply),
    usage: {
      input: promptTokens(prompt),
      output: reasoning + said,
      cachedInput: 0,
      reasoning,
      ...reply.usage,
    },
  };
}
