import {
  McpServer,
  SERVER_INFO_META_KEY,
  type CallToolResult,
  type Progress,
} from '@modelcontextprotocol/server';

import type { RequestContext } from '../http';
import { IDENTITY } from '../identity';
import type { Upstream } from '../tool-servers';
import type { Cancellations } from './cancellations';
import { KEEP_ALIVE_MS, openEventStream, type EventStream } from './event-stream';
import type { PlainCall } from './plain-call';
import { protocolErrorOf } from './protocol-error';

/** Until it has negotiated otherwise, an SDK server words results for the 2025 revisions. */
const { server: revision2025 } = new McpServer(IDENTITY);

function resultFor({ revision, params }: PlainCall, upstream: Upstream, result: CallToolResult) {
  if (revision === 2025) {
    const schema = upstream.state.tools.get(params.name)?.outputSchema;
    return revision2025.projectCallToolResult(result, schema);
  }
  const _meta = { ...result._meta, [SERVER_INFO_META_KEY]: IDENTITY };
  return { ...result, resultType: 'complete', _meta };
}

function errorOf(error: unknown) {
  const { code, message, data } = protocolErrorOf(error);
  return { code, message, data };
}

/**
 * Answers a call without building an SDK server for it, which would cost several times the call.
 * The answer is plain JSON, unless progress or a long wait makes it a stream first.
 */
export function relayCall(
  c: RequestContext,
  upstream: Upstream,
  call: PlainCall,
  cancellations: Cancellations,
): Promise<Response> {
  const { id, params, progressToken } = call;
  const { outgoing } = c.env;
  const controller = new AbortController();
  const abandon = () => controller.abort();
  outgoing.on('close', abandon);
  const session = c.req.header('mcp-session-id');
  const unwatch = session ? cancellations.watch(session, id, controller) : undefined;

  return new Promise((respond) => {
    let stream: EventStream | undefined;
    const streaming = () => {
      stream ??= openEventStream();
      respond(stream.response);
      return stream;
    };
    const longWait = setTimeout(streaming, KEEP_ALIVE_MS);
    const report = (progress: Progress) =>
      streaming().notify('notifications/progress', { ...progress, progressToken });

    const finish = (message: object) => {
      clearTimeout(longWait);
      outgoing.off('close', abandon);
      unwatch?.();
      // A cancelled request gets no answer.
      if (controller.signal.aborted) streaming().end();
      else if (stream) stream.end(message);
      else respond(c.json(message));
    };
    const onprogress = progressToken === undefined ? undefined : report;
    upstream
      .call(params, { signal: controller.signal, onprogress })
      .then((result) => finish({ jsonrpc: '2.0', id, result: resultFor(call, upstream, result) }))
      .catch((error) => finish({ jsonrpc: '2.0', id, error: errorOf(error) }));
  });
}
