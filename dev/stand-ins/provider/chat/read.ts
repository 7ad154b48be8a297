import { checkThinking, checkThinkingIsKept, CLAUDE_CALL_ID } from '../anthropic/thinking';
import { makerOf } from '../models';
import { addResult, addText, messageOf, type Prompt, type SentMessage } from '../request';
import { checkCallIds } from '../rules';
import { fileAt, parseBody, requireObject, type Exchange } from '../wire';
import { bodySchema, type ChatMessage } from './body';
import { DIALECTS } from './dialects';

function readMessage({ role, content, tool_calls }: ChatMessage): SentMessage {
  const message = messageOf(role === 'assistant' ? role : 'user');
  for (const part of content ?? []) {
    if (part.type === 'text') addText(message, part.text);
    if (part.type === 'image_url') message.files.push(fileAt(part.image_url));
    if (part.type === 'document_url') message.files.push(fileAt(part.document_url));
    if (part.type === 'file') message.files.push(fileAt(part.file.file_data));
  }
  for (const { id, function: called } of tool_calls ?? []) {
    const args = requireObject(called.arguments, 'The arguments of a call');
    message.calls.push({ id, name: called.name, args });
  }
  return message;
}

export function readChat(exchange: Exchange): Prompt {
  const body = parseBody(bodySchema, exchange);
  const goesToClaude = makerOf(exchange.provider, exchange.model) === 'anthropic';
  const system = messageOf('user');
  const messages: SentMessage[] = [];
  const startWithThinking = new Set<SentMessage>();

  for (const sent of body.messages) {
    const message = readMessage(sent);
    if (sent.role === 'tool') addResult(messages, sent.tool_call_id, message.text);
    else if (sent.role === message.role) messages.push(message);
    else addText(system, message.text);
    if (!goesToClaude) continue;
    for (const { text, signature } of sent.reasoning_details ?? []) {
      checkThinking(exchange, text, signature ?? '');
      startWithThinking.add(message);
    }
  }

  const thinking = DIALECTS[exchange.provider]?.(body, exchange, messages) ?? 'off';
  if (goesToClaude) {
    checkCallIds(messages, CLAUDE_CALL_ID);
    if (thinking !== 'off') checkThinkingIsKept(exchange, messages, startWithThinking);
  }
  return {
    system: system.text,
    messages,
    tools: body.tools.map(({ function: { parameters, ...tool } }) => ({
      ...tool,
      schema: parameters,
    })),
    callsAllowed: body.tool_choice !== 'none',
    thinking,
  };
}
