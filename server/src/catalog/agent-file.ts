import { Fault } from '@consort/engine/core';
import { z } from 'zod/v4';

import { validate } from '../problems';
import { splitFrontMatter } from './front-matter';

const LONGEST_INSTRUCTIONS = 200_000;
const LONGEST_DESCRIPTION = 1000;

/** A key with nothing after it counts as absent. */
const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => value || undefined, schema.optional()).optional();

const text = optional(z.string().trim());
const list = optional(
  z
    .union([z.string().transform((items) => items.split(',')), z.array(z.string())])
    .transform((items) => items.map((item) => item.trim()).filter(Boolean)),
);

const summarySchema = z.object({ name: text, description: text });

const agentSchema = summarySchema.extend({
  version: text,
  model: list,
  tools: list,
  disallowedTools: list,
  mcpServers: optional(z.unknown()),
  'mcp-servers': optional(z.unknown()),
});

/** One line for lists and for the conductor: the stated one, or else the first paragraph. */
export function descriptionOf(stated: string | undefined, body: string): string {
  const prose = stated ?? /^[^\s#].*(\n.+)*/m.exec(body)?.[0] ?? '';
  const line = prose.replace(/(\s|\\n)+/g, ' ').trim();
  return line.length > LONGEST_DESCRIPTION ? `${line.slice(0, LONGEST_DESCRIPTION - 1)}…` : line;
}

export function readAgentFile(content: string) {
  const { fields, body } = splitFrontMatter(content);
  const { 'mcp-servers': servers, ...stated } = validate(agentSchema, fields);
  if (!body) throw new Fault('invalid', 'It has no instructions.');
  if (body.length > LONGEST_INSTRUCTIONS) {
    throw new Fault('too_large', `Its instructions exceed ${LONGEST_INSTRUCTIONS} characters.`);
  }
  return { ...stated, mcpServers: stated.mcpServers ?? servers, instructions: body };
}

export function readSkillFile(content: string) {
  const { fields, body } = splitFrontMatter(content);
  const { name, description } = validate(summarySchema, fields);
  return { name, description: descriptionOf(description, body) };
}

/** Whether a markdown file among other documents introduces itself as agent files do. */
export function introducesAgent(content: string): boolean {
  const frontMatter = /^\s*---\s*\n(.*?)\n---/s.exec(content)?.[1] ?? '';
  return /^name:/m.test(frontMatter) && /^description:/m.test(frontMatter);
}
