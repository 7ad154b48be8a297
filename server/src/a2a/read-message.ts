import type { Message, Part } from '@a2a-js/sdk';
import { ContentTypeNotSupportedError, RequestMalformedError } from '@a2a-js/sdk/errors';
import { isTextMediaType } from '@consort/engine/providers';

const MAX_CONTEXT_ID_LENGTH = 256;

function getPartText({ content, mediaType }: Part): string {
  if (!content) throw new RequestMalformedError('A part has no content.');
  if (content.$case === 'text') return content.value;
  if (content.$case === 'data') return JSON.stringify(content.value);
  if (content.$case === 'raw' && isTextMediaType(mediaType))
    return new TextDecoder().decode(content.value);
  throw new ContentTypeNotSupportedError(
    'This agent takes text, data, and text files sent as bytes.',
  );
}

/** Validates a message to a hosted agent, and joins its parts into `text`. */
export function readMessage(message: Message | undefined) {
  if (!message?.messageId)
    throw new RequestMalformedError('A message with a messageId is required.');
  if (message.contextId.length > MAX_CONTEXT_ID_LENGTH)
    throw new RequestMalformedError(
      `contextId is longer than ${MAX_CONTEXT_ID_LENGTH} characters.`,
    );
  const text = message.parts.map(getPartText).join('\n\n');
  if (!text.trim()) throw new RequestMalformedError('The message is empty.');
  return { ...message, text };
}
