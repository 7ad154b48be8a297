import { strToU8, zipSync, type ZipOptions } from 'fflate';

/** A 1×1 PNG. */
export const PNG_BYTES = new Uint8Array(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
);

export function createChatGptMessage(role: string, content: string | object, fields?: object) {
  return {
    author: { role },
    recipient: 'all',
    create_time: null,
    content: typeof content === 'string' ? { content_type: 'text', parts: [content] } : content,
    metadata: {},
    ...fields,
  };
}

/**
 * Chains `messages` below an empty root, as the nodes `n0`, `n1` and so on. A string becomes a user
 * message at an even index and an assistant message at an odd one.
 */
export function createChatGptConversation(
  id: string,
  messages: (string | object)[],
  fields?: object,
) {
  const getNodeId = (index: number) => (index < 0 ? 'root' : `n${index}`);
  const nodes = messages.map((message, index) => ({
    id: getNodeId(index),
    parent: getNodeId(index - 1),
    children: index + 1 < messages.length ? [getNodeId(index + 1)] : [],
    message:
      typeof message === 'string'
        ? createChatGptMessage(index % 2 === 0 ? 'user' : 'assistant', message)
        : message,
  }));
  const root = { id: 'root', parent: null, children: ['n0'], message: null };
  const mapping: Record<string, any> = Object.fromEntries(
    [root, ...nodes].map((node) => [node.id, node]),
  );
  return {
    id,
    conversation_id: id,
    title: `Chat ${id}`,
    create_time: 1_700_000_000.25,
    update_time: 1_700_000_600.5,
    default_model_slug: 'auto',
    current_node: getNodeId(messages.length - 1),
    mapping,
    ...fields,
  };
}

/** Messages alternate between `human` and `assistant`, with the ids `m0`, `m1` and so on. */
export function createClaudeConversation(
  uuid: string,
  messages: (string | object)[],
  fields?: object,
) {
  return {
    uuid,
    name: `Chat ${uuid}`,
    created_at: '2025-03-01T10:00:00.000000Z',
    updated_at: '2025-03-01T11:00:00.000000Z',
    account: { uuid: 'account' },
    chat_messages: messages.map((message, index) => ({
      uuid: `m${index}`,
      sender: index % 2 === 0 ? 'human' : 'assistant',
      created_at: new Date(Date.UTC(2025, 2, 1, 10, 0, index)).toISOString(),
      attachments: [],
      files: [],
      ...(typeof message === 'string'
        ? { text: message, content: [{ type: 'text', text: message }] }
        : message),
    })),
    ...fields,
  };
}

/** Values other than bytes are serialized as JSON. */
export function createZip(contentsByPath: Record<string, unknown>, options?: ZipOptions) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [
    path,
    content instanceof Uint8Array ? content : strToU8(JSON.stringify(content)),
  ]);
  return zipSync(Object.fromEntries(entries), options);
}
