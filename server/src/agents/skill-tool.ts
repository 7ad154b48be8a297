import { isUtf8 } from 'node:buffer';
import { posix } from 'node:path';

import { toolTarget, type ToolResult, type ToolTarget } from '@consort/engine/participants';
import { and, eq } from 'drizzle-orm';

import type { BundledAgent } from '../catalog';
import type { Database } from '../database';
import { bundleFiles } from './tables';

const textResult = (text: string, isError: boolean): ToolResult => ({
  output: [{ type: 'text', text }],
  isError,
});

/** The model sees each skill's one line, and pays for the rest only when it asks. */
export function skillTool(db: Database, agentId: string, agent: BundledAgent): ToolTarget {
  const { skills, digest } = agent;
  const inBundle = and(eq(bundleFiles.agentId, agentId), eq(bundleFiles.digest, digest));
  return toolTarget({
    id: `${agentId}/read_skill`,
    source: 'Skills',
    tool: {
      name: 'read_skill',
      description: [
        'Reads one of your skills. Do so before you start on work that a skill covers.',
        ...skills.map(({ name, description }) => `- ${name}: ${description}`),
      ].join('\n'),
      inputSchema: {
        type: 'object',
        properties: {
          name: { type: 'string', enum: skills.map(({ name }) => name) },
          file: { type: 'string', description: 'A file that the skill refers to, if not itself.' },
        },
        required: ['name'],
      },
      annotations: { readOnlyHint: true, openWorldHint: false },
    },
    async call({ name, file }) {
      const skill = skills.find((each) => each.name === name);
      if (!skill) return textResult('There is no such skill.', true);
      const path =
        file && typeof file === 'string' ? posix.join(skill.path, '..', file) : skill.path;
      const [found] = await db
        .select()
        .from(bundleFiles)
        .where(and(inBundle, eq(bundleFiles.path, path)));
      return found && isUtf8(found.content)
        ? textResult(found.content.toString(), false)
        : textResult('The skill has no such text file.', true);
    },
  });
}
