import type { Part } from '@a2a-js/sdk';
import { fromByteArray } from 'base64-js';

import type { OutputPart, Step, TranscriptEvent } from '../../transcript';
import { dataPart, UNKNOWN_MEDIA_TYPE } from '../output-parts';

export function outputOf(parts: Part[]): OutputPart[] {
  return parts.flatMap(({ content, filename, mediaType }): OutputPart | [] => {
    const file = {
      type: 'file',
      mediaType: mediaType || UNKNOWN_MEDIA_TYPE,
      ...(filename && { name: filename }),
    } as const;
    switch (content?.$case) {
      case 'text':
        return content.value ? { type: 'text', text: content.value } : [];
      case 'data':
        return dataPart(content.value);
      case 'raw':
        return { ...file, base64: fromByteArray(content.value as Uint8Array) };
      case 'url':
        return { ...file, uri: content.value };
      case undefined:
        return [];
    }
  });
}

export function textOf(output: OutputPart[]): string {
  return output.flatMap((part) => (part.type === 'text' ? part.text : [])).join('\n');
}

/** An artifact's text comes in chunks that may end in mid-word. */
export function joinChunks(output: OutputPart[]): OutputPart[] {
  const joined: OutputPart[] = [];
  for (const part of output) {
    const last = joined.at(-1);
    if (last?.type === 'text' && part.type === 'text')
      joined[joined.length - 1] = { type: 'text', text: last.text + part.text };
    else joined.push(part);
  }
  return joined;
}

/** The events of one complete message. Data and file parts become a `tool_result` step. */
export function createMessageEvents(output: OutputPart[]): TranscriptEvent[] {
  if (output.length === 0) return [];
  const at = Date.now();
  const events: TranscriptEvent[] = [{ type: 'text', text: textOf(output) }];
  const nonTextParts = output.filter(({ type }) => type !== 'text');
  if (nonTextParts.length > 0) {
    const step: Step = {
      id: 'parts',
      ownerId: '',
      seq: 0,
      round: 0,
      startedAt: at,
      endedAt: at,
      type: 'tool_result',
      targetId: null,
      input: null,
      output: nonTextParts,
      status: 'ok',
    };
    events.push({ type: 'step-start', step });
  }
  return [...events, { type: 'end', reason: 'answered', at }];
}
