import { Fault } from '@consort/engine/core';
import {
  toolDefinitionOf,
  toolResultOf,
  toolTarget,
  type ToolTarget,
} from '@consort/engine/participants';
import { ProtocolError, type Progress, type Tool } from '@modelcontextprotocol/client';

import type { ToolServers, ToolServerSpec } from '../tool-servers';

/** Tools as the conductor takes them, called in this process. */
export interface ToolDirectory {
  /** The tool `<toolServerId>/<toolName>`. Throws `not_found`, or `unreachable` while it is down. */
  target(targetId: string): Promise<ToolTarget>;
  targetsOf(toolServerId: string): Promise<ToolTarget[]>;
}

export function splitTargetId(targetId: string): { toolServerId: string; toolName: string } {
  const [toolServerId = '', ...rest] = targetId.split('/');
  return { toolServerId, toolName: rest.join('/') };
}

export function createToolDirectory({ find }: ToolServers): ToolDirectory {
  const targetOf = ({ id, name }: ToolServerSpec, tool: Tool) =>
    toolTarget({
      id: `${id}/${tool.name}`,
      source: name,
      tool: toolDefinitionOf(tool),
      async call(args, context) {
        const onprogress = ({ message, progress, total }: Progress) =>
          context.onProgress({ text: message, fraction: total ? progress / total : undefined });
        // Found again for each call, since an update may replace the server during a run.
        const upstream = await find(id);
        try {
          const call = { name: tool.name, arguments: args };
          return toolResultOf(await upstream.call(call, { signal: context.signal, onprogress }));
        } catch (error) {
          if (!(error instanceof ProtocolError)) throw error;
          return { output: [{ type: 'text', text: error.message }], isError: true };
        }
      },
    });

  return {
    async target(targetId) {
      const { toolServerId, toolName } = splitTargetId(targetId);
      const upstream = await find(toolServerId);
      const tool = (await upstream.listTools()).find(({ name }) => name === toolName);
      if (!tool) throw new Fault('not_found', `There is no tool ${targetId}.`);
      return targetOf(upstream.spec, tool);
    },
    async targetsOf(toolServerId) {
      const upstream = await find(toolServerId);
      return (await upstream.listTools()).map((tool) => targetOf(upstream.spec, tool));
    },
  };
}
