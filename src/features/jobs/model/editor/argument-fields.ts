import { isJsonObject, type Json, type JsonObject } from '@consort/engine/core';

import { parseJson } from './json-text';

const JSON_TYPES = ['string', 'number', 'integer', 'boolean', 'array', 'object'] as const;

/** One top-level argument of a tool, as the form shows it. */
export interface ArgumentField {
  name: string;
  description?: string;
  required: boolean;
  /** Undefined when the schema allows several types or names none. */
  type?: (typeof JSON_TYPES)[number];
  /** The allowed values of an enum or a boolean. */
  options?: Json[];
  defaultValue?: Json;
}

/** Looks through a local `$ref` and through a union with `null`, as generated schemas use them. */
function resolveSchema(schema: Json | undefined, root: JsonObject): JsonObject {
  if (!isJsonObject(schema)) return {};
  const union = schema.anyOf ?? schema.oneOf;
  const members = Array.isArray(union)
    ? union.filter(isJsonObject).filter(({ type }) => type !== 'null')
    : [];
  const merged = members.length === 1 ? { ...members[0], ...schema } : schema;
  if (typeof merged.$ref !== 'string') return merged;
  const [, section = '', name = ''] = merged.$ref.split('/');
  const definitions = root[section];
  const definition = isJsonObject(definitions) ? definitions[name] : undefined;
  return isJsonObject(definition) ? { ...definition, ...merged } : merged;
}

function getSingleType({ type }: JsonObject): ArgumentField['type'] {
  const types = Array.isArray(type) ? type.filter((name) => name !== 'null') : [type];
  return types.length === 1 ? JSON_TYPES.find((name) => name === types[0]) : undefined;
}

/** The properties of `inputSchema`, required ones first, then any other key that `args` holds. */
export function listArgumentFields(inputSchema: JsonObject, args: JsonObject): ArgumentField[] {
  const properties = isJsonObject(inputSchema.properties) ? inputSchema.properties : {};
  const requiredNames = Array.isArray(inputSchema.required)
    ? inputSchema.required.filter((name) => typeof name === 'string')
    : [];
  const names = new Set([...requiredNames, ...Object.keys(properties), ...Object.keys(args)]);
  return [...names].map((name) => {
    const schema = resolveSchema(properties[name], inputSchema);
    const type = getSingleType(schema);
    const booleanOptions = type === 'boolean' ? [true, false] : undefined;
    return {
      name,
      description: typeof schema.description === 'string' ? schema.description : undefined,
      required: requiredNames.includes(name),
      type,
      options: Array.isArray(schema.enum) ? schema.enum : booleanOptions,
      defaultValue: schema.default ?? undefined,
    };
  });
}

/**
 * Returns undefined for empty `text`, which leaves the argument out. Text that is not JSON stays a
 * string: it is either a placeholder or a value that validation refuses.
 */
export function parseArgumentValue(text: string, { type }: ArgumentField): Json | undefined {
  if (type === 'string') return text || undefined;
  if (!text.trim()) return undefined;
  const result = parseJson(text);
  return 'value' in result ? result.value : text.trim();
}

/** The inverse of `parseArgumentValue`. */
export function formatArgumentValue(value: Json | undefined, field: ArgumentField): string {
  if (value === undefined) return '';
  return typeof value === 'string' &&
    (field.type === 'string' || parseArgumentValue(value, field) === value)
    ? value
    : JSON.stringify(value);
}

export function setArgument(args: JsonObject, name: string, value: Json | undefined): JsonObject {
  if (value !== undefined) return { ...args, [name]: value };
  const { [name]: removedValue, ...otherArgs } = args;
  return otherArgs;
}

const PREVIEW_LENGTH = 160;

/** The values of `args` on one line. */
export function previewArguments(args: JsonObject): string {
  const values = Object.values(args).map((value) =>
    typeof value === 'string' ? value : JSON.stringify(value),
  );
  return values.join(', ').slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');
}
