import { isJsonObject } from '@consort/engine/core';
import {
  CLIENT_CAPABILITIES_META_KEY,
  PROTOCOL_VERSION_META_KEY,
  SUPPORTED_PROTOCOL_VERSIONS,
  type ProgressToken,
  type RequestId,
  type Tool,
} from '@modelcontextprotocol/server';
import type { HonoRequest } from 'hono';
import { z } from 'zod/v4';

import type { ToolCall, Upstream } from '../tool-servers';

const REVISION_2026 = '2026-07-28';

export const requestIdSchema = z.union([z.int(), z.string()]);
const anyObject = z.custom<Record<string, unknown>>(isJsonObject);

const callSchema = z.object({
  jsonrpc: z.literal('2.0'),
  id: requestIdSchema,
  method: z.literal('tools/call'),
  params: z.strictObject({
    name: z.string(),
    arguments: anyObject.optional(),
    _meta: z
      .object({
        progressToken: requestIdSchema.optional(),
        [PROTOCOL_VERSION_META_KEY]: z.literal(REVISION_2026).optional(),
        [CLIENT_CAPABILITIES_META_KEY]: anyObject.optional(),
      })
      .optional(),
  }),
});

export interface PlainCall {
  id: RequestId;
  revision: 2025 | 2026;
  params: ToolCall;
  progressToken?: ProgressToken;
}

const mirroring = new WeakMap<Tool, boolean>();

/** Such a tool has some of its arguments repeated in headers, which must be checked to agree. */
export function mirrorsArguments(tool: Tool): boolean {
  const mirrors =
    mirroring.get(tool) ?? JSON.stringify(tool.inputSchema).includes('"x-mcp-header"');
  mirroring.set(tool, mirrors);
  return mirrors;
}

function hasUsualMediaTypes(request: HonoRequest): boolean {
  const accept = request.header('accept') ?? '';
  return (
    request.header('content-type') === 'application/json' &&
    accept.includes('application/json') &&
    accept.includes('text/event-stream')
  );
}

/**
 * Recognises a `tools/call` that is in order in every way. It refuses nothing: whatever is unusual
 * or wrong is left to the SDK, which knows the right answer for each revision.
 */
export function asPlainCall(
  request: HonoRequest,
  body: unknown,
  upstream: Upstream,
): PlainCall | undefined {
  const { data } = callSchema.safeParse(body);
  const tool = data && upstream.state.tools.get(data.params.name);
  if (!tool || !hasUsualMediaTypes(request)) return undefined;

  const { id, method, params } = data;
  const { _meta: meta = {} } = params;
  const { progressToken } = meta;
  const version = request.header('mcp-protocol-version');
  if (!meta[PROTOCOL_VERSION_META_KEY]) {
    const known = version === undefined || SUPPORTED_PROTOCOL_VERSIONS.includes(version);
    return known ? { id, revision: 2025, params, progressToken } : undefined;
  }
  const inOrder =
    version === REVISION_2026 &&
    meta[CLIENT_CAPABILITIES_META_KEY] &&
    request.header('mcp-method') === method &&
    request.header('mcp-name') === params.name &&
    !mirrorsArguments(tool);
  return inOrder ? { id, revision: 2026, params, progressToken } : undefined;
}
