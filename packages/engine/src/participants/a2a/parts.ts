import type { Part } from '@a2a-js/sdk';
import { fromByteArray } from 'base64-js';

import type { OutputPart } from '../../transcript';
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
