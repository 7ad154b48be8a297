import type { CallToolResult, ContentBlock, Tool } from '@modelcontextprotocol/client';

import type { OutputPart } from '../../transcript';
import { dataPart, UNKNOWN_MEDIA_TYPE } from '../output-parts';
import type { ToolResult } from '../target';
import { toolDefinitionSchema, type ToolDefinition } from '../tool-definition';

export function toolDefinitionOf(tool: Tool): ToolDefinition {
  const { title = tool.annotations?.title, description = '' } = tool;
  return toolDefinitionSchema.parse({ ...tool, description, ...(title && { title }) });
}

function partOf(block: ContentBlock): OutputPart {
  switch (block.type) {
    case 'text':
      return { type: 'text', text: block.text };
    case 'image':
    case 'audio':
      return { type: 'file', mediaType: block.mimeType, base64: block.data };
    case 'resource_link': {
      const { name, uri, mimeType = UNKNOWN_MEDIA_TYPE } = block;
      return { type: 'file', name, mediaType: mimeType, uri };
    }
    case 'resource': {
      if ('text' in block.resource) return { type: 'text', text: block.resource.text };
      const { uri, blob, mimeType = UNKNOWN_MEDIA_TYPE } = block.resource;
      return { type: 'file', name: uri.split('/').at(-1), mediaType: mimeType, base64: blob };
    }
  }
}

function compactJson(text: string): string | undefined {
  try {
    return JSON.stringify(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Most tools give their result twice: as content, and as data that is it or has it as one field. */
function repeats(data: unknown, content: ContentBlock[]): boolean {
  const fields: unknown[] = typeof data === 'object' && data ? Object.values(data) : [];
  const forms = [data, ...(fields.length === 1 ? fields : [])].map((form) => JSON.stringify(form));
  const texts = content.flatMap((block) => (block.type === 'text' ? block.text : []));
  return [
    JSON.stringify(content),
    ...texts.flatMap((text) => [JSON.stringify(text), compactJson(text)]),
  ].some((form) => form !== undefined && forms.includes(form));
}

export function toolResultOf({ content, structuredContent, isError }: CallToolResult): ToolResult {
  const output = content.map(partOf);
  const part = structuredContent === undefined ? undefined : dataPart(structuredContent);
  if (part && !(part.type === 'data' && repeats(part.data, content))) output.push(part);
  return { output, isError: isError === true };
}
