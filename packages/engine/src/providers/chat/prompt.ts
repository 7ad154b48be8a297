import type {
  LanguageModelV3FilePart,
  LanguageModelV3Prompt,
  LanguageModelV3TextPart,
  LanguageModelV3ToolResultPart,
} from '@ai-sdk/provider';

import { takesMediaType } from '../media';
import type { CallResult, ChatOptions, ModelCall, ModelMessage, UserPart } from '../provider';
import { claimCallId } from './call-id';
import { assistantContent, ownParts, type AssistantMessage } from './round-state';

type Model = ChatOptions['model'];

const CONTINUE = 'Continue.';
const NO_ANSWER = '(No answer yet.)';
const NO_RESULT = 'The call was interrupted and gave no result.';
const EMPTY_RESULT = '(No output.)';

/** Mistral's models refuse a user's turn straight after results, whoever serves them. */
const MISTRAL_MODEL = /stral|xtral/i;

const textPart = (text: string): LanguageModelV3TextPart => ({ type: 'text', text });

function userPartFor(model: Model, part: UserPart) {
  if (part.type === 'text') return textPart(part.text);
  const { name, mediaType, base64 } = part;
  return takesMediaType(model, mediaType)
    ? ({ type: 'file', filename: name, mediaType, data: base64 } as const)
    : textPart(`(The user attached "${name}", which this model cannot read.)`);
}

function resultText(result: CallResult | undefined): string {
  if (!result) return NO_RESULT;
  return result.text.trim() ? result.text : EMPTY_RESULT;
}

function resultPart(call: ModelCall, result?: CallResult): LanguageModelV3ToolResultPart {
  return {
    type: 'tool-result',
    toolCallId: call.id,
    toolName: call.name,
    output: { type: result && !result.isError ? 'text' : 'error-text', value: resultText(result) },
  };
}

/** A model can make up a name that its own provider would then refuse to see again. */
function legalName(name: string): string {
  return name
    .replace(/[^\w-]/g, '_')
    .replace(/^(?![A-Za-z_])/, '_')
    .slice(0, 64);
}

/** Collects turns in the one order that every provider accepts. */
class Turns {
  readonly prompt: LanguageModelV3Prompt = [];
  private readonly callIds = new Set<string>();

  constructor(
    private readonly model: Model,
    private readonly replaysState: boolean,
  ) {}

  addSystem(text: string) {
    const last = this.prompt.at(-1);
    if (!text.trim()) return;
    if (!last) this.prompt.push({ role: 'system', content: text });
    else if (last.role === 'system') last.content += `\n\n${text}`;
    else this.addUser(textPart(text));
  }

  addUser(part: LanguageModelV3TextPart | LanguageModelV3FilePart) {
    if (part.type === 'text' && !part.text.trim()) return;
    const last = this.prompt.at(-1);
    if (last?.role === 'user') {
      const before = last.content.at(-1);
      if (before?.type === 'text' && part.type === 'text') before.text += `\n\n${part.text}`;
      else last.content.push(part);
      return;
    }
    if (last?.role === 'tool' && MISTRAL_MODEL.test(this.model.provider + this.model.modelId))
      this.prompt.push({ role: 'assistant', content: [textPart(NO_ANSWER)] });
    this.prompt.push({ role: 'user', content: [part] });
  }

  addRound(message: AssistantMessage, given: CallResult[]) {
    const results = message.calls.map(({ id }) => given.find(({ callId }) => callId === id));
    if (this.model.supportsTools === false && results.length > 0) {
      const told = message.calls.map(
        ({ name, args }, at) =>
          `(Called ${name} with ${JSON.stringify(args)}, which gave: ${resultText(results[at])})`,
      );
      const text = [message.text, ...told].join('\n\n').trim();
      this.addRound({ role: 'assistant', text, calls: [] }, []);
      return;
    }
    const parts = this.replaysState ? ownParts(message, this.model) : undefined;
    const calls = message.calls.map(({ id, name, args }) => ({
      id: claimCallId(this.callIds, parts && id),
      name: legalName(name),
      args,
    }));
    const content = assistantContent({ ...message, calls }, parts);
    if (content.length === 0) return;
    this.giveModelTheTurn();
    this.prompt.push({ role: 'assistant', content });
    if (calls.length === 0) return;
    const answers = calls.map((call, at) => resultPart(call, results[at]));
    this.prompt.push({ role: 'tool', content: answers });
  }

  giveModelTheTurn() {
    const role = this.prompt.at(-1)?.role;
    if (role !== 'user' && role !== 'tool') this.addUser(textPart(CONTINUE));
  }
}

/** Makes any history legal: no empty part, roles in turn, and every call beside its result. */
export function promptOf(messages: ModelMessage[], model: Model, replaysState: boolean) {
  const turns = new Turns(model, replaysState);
  messages.forEach((message, index) => {
    if (message.role === 'system') turns.addSystem(message.text);
    if (message.role === 'user')
      for (const part of message.parts) turns.addUser(userPartFor(model, part));
    if (message.role === 'assistant') {
      const next = messages[index + 1];
      turns.addRound(message, next?.role === 'tool' ? next.results : []);
    }
  });
  turns.giveModelTheTurn();
  return turns.prompt;
}
