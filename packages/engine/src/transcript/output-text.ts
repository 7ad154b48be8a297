import type { OutputPart } from './records';

/** How much of a result a model is sent. The step keeps all of it. */
export const RESULT_LIMIT = 30_000;

function partText(part: OutputPart): string {
  switch (part.type) {
    case 'text':
      return part.text;
    case 'data':
      return JSON.stringify(part.data);
    case 'file':
      return `[file: ${[part.name, part.mediaType, part.uri].filter(Boolean).join(', ')}]`;
  }
}

export function outputText(output: OutputPart[] | null): string {
  return (output ?? []).map(partText).join('\n');
}
