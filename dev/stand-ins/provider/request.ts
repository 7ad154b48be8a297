import type { JsonObject } from '@consort/engine/core';

import type { ProviderId } from './models';

export interface SentFile {
  mediaType: string;
  base64: string;
}

export interface SentMessage {
  /** All the results of one round make one `tool` message. */
  role: 'user' | 'assistant' | 'tool';
  text: string;
  files: SentFile[];
  calls: { id: string; name: string; args: JsonObject }[];
  results: { callId: string; name: string; text: string }[];
}

export interface DeclaredTool {
  name: string;
  description: string;
  schema: JsonObject;
}

export interface Prompt {
  system: string;
  messages: SentMessage[];
  tools: DeclaredTool[];
  callsAllowed: boolean;
  /** Whether the model reasons for this request, and whether it lets that be read. */
  thinking: 'off' | 'hidden' | 'shown';
}

/** A chat request in no provider's form, beside the form that it came in. */
export interface ChatRequest extends Prompt {
  provider: ProviderId;
  model: string;
  files: SentFile[];
  body: JsonObject;
  headers: Record<string, string>;
}

export function messageOf(role: SentMessage['role'], fields?: Partial<SentMessage>): SentMessage {
  return { role, text: '', files: [], calls: [], results: [], ...fields };
}

/** The last message if it has this role, and otherwise a new one. */
export function continueAs(messages: SentMessage[], role: SentMessage['role']): SentMessage {
  const last = messages.at(-1);
  if (last?.role === role) return last;
  const message = messageOf(role);
  messages.push(message);
  return message;
}

export function addText(message: SentMessage, text: string): void {
  message.text += message.text && text ? `\n\n${text}` : text;
}

export function addResult(messages: SentMessage[], callId: string, text: string): void {
  const asked = messages.findLast(({ role }) => role === 'assistant');
  const name = asked?.calls.find(({ id }) => id === callId)?.name ?? '';
  continueAs(messages, 'tool').results.push({ callId, name, text });
}

/** What has happened since the user last spoke. */
export function currentTurn(messages: SentMessage[]): SentMessage[] {
  return messages.slice(messages.findLastIndex(({ role }) => role === 'user') + 1);
}

const CHARACTERS_PER_TOKEN = 4;
const TOKENS_PER_FILE = 256;

export function tokensIn(text: string): number {
  return Math.ceil(text.length / CHARACTERS_PER_TOKEN);
}

export function promptTokens({ system, messages, tools }: Prompt): number {
  const texts = [
    system,
    ...tools.map((tool) => JSON.stringify(tool)),
    ...messages.flatMap(({ text, calls, results }) => [
      text,
      ...calls.map(({ name, args }) => name + JSON.stringify(args)),
      ...results.map((result) => result.text),
    ]),
  ];
  const files = messages.flatMap((message) => message.files);
  return tokensIn(texts.join('')) + files.length * TOKENS_PER_FILE;
}
