import { isJsonObject, type JsonObject } from '@consort/engine/core';

import { refuseIf } from './errors';
import type { ProviderId } from './models';
import type { DeclaredTool } from './request';

interface ToolLimits {
  name: RegExp;
  count: number;
  notAtRoot: string[];
  arraysNeedItems?: boolean;
}

const UNIONS = ['oneOf', 'anyOf', 'allOf'];

/** Providers that copy OpenAI's format and do not state their limits are held to OpenAI's. */
const OPENAI_LIMITS: ToolLimits = {
  name: /^[\w-]{1,64}$/,
  count: 128,
  notAtRoot: [...UNIONS, 'enum', 'const', 'not'],
  arraysNeedItems: true,
};

const OWN_LIMITS: Partial<Record<ProviderId, ToolLimits>> = {
  anthropic: { name: /^[\w-]{1,128}$/, count: Infinity, notAtRoot: UNIONS },
  google: { name: /^[A-Za-z_][\w.:-]{0,127}$/, count: 512, notAtRoot: ['$schema'] },
  xai: { ...OPENAI_LIMITS, count: 200 },
};

const HOLD_NAMED_SCHEMAS = ['properties', 'patternProperties', '$defs', 'definitions'];
const HOLD_SCHEMAS = [...UNIONS, 'items', 'prefixItems', 'additionalProperties', 'not'];

/** The schema and every schema inside it. A property's name is never taken for a keyword. */
export function schemasIn(schema: JsonObject): JsonObject[] {
  const inner = [
    ...HOLD_NAMED_SCHEMAS.map((key) => schema[key])
      .filter(isJsonObject)
      .flatMap((named) => Object.values(named)),
    ...HOLD_SCHEMAS.flatMap((key) => schema[key]),
  ];
  return [schema, ...inner.filter(isJsonObject).flatMap(schemasIn)];
}

function lacksItems({ type, items }: JsonObject): boolean {
  return items === undefined && (Array.isArray(type) ? type : [type]).includes('array');
}

export function checkTools(maker: ProviderId, tools: DeclaredTool[]): void {
  const limits = OWN_LIMITS[maker] ?? OPENAI_LIMITS;
  refuseIf(tools.length > limits.count, `tools: at most ${limits.count} may be declared.`);
  refuseIf(
    new Set(tools.map(({ name }) => name)).size < tools.length,
    'Tool names must be unique.',
  );
  for (const { name, schema } of tools) {
    refuseIf(!limits.name.test(name), `Tool name '${name}' does not match ${limits.name.source}.`);
    const invalid = `Invalid schema for function '${name}':`;
    refuseIf(schema.type !== 'object', `${invalid} its type must be 'object'.`);
    const keyword = limits.notAtRoot.find((key) => key in schema);
    refuseIf(keyword, `${invalid} '${keyword}' is not allowed at the top level.`);
    refuseIf(
      limits.arraysNeedItems && schemasIn(schema).some(lacksItems),
      `${invalid} array schema missing items.`,
    );
  }
}
