import type { LanguageModelV3FunctionTool } from '@ai-sdk/provider';

import { isJsonObject, type Json, type JsonObject } from '../../core';
import type { ToolDeclaration } from '../provider';

const HOLDS_SCHEMAS = /^(items|prefixItems|additionalProperties|(any|one|all)Of|not|if|then|else)$/;
const HOLDS_NAMED_SCHEMAS = /^(properties|patternProperties|\$defs|definitions)$/;

const listOf = (value: Json | undefined) => (Array.isArray(value) ? value : []);
const objectOf = (value: Json | undefined) => (isJsonObject(value) ? value : {});

function mapValues(object: JsonObject, change: (value: Json, key: string) => Json): JsonObject {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );
}

/** Mends what is refused at any depth. Values such as `default` and `enum` are left as they are. */
function mend(node: Json): Json {
  if (Array.isArray(node)) return node.map(mend);
  if (!isJsonObject(node)) return node;
  const { $schema, ...schema } = mapValues(node, (value, keyword) => {
    if (HOLDS_NAMED_SCHEMAS.test(keyword)) return mapValues(objectOf(value), mend);
    return HOLDS_SCHEMAS.test(keyword) ? mend(value) : value;
  });
  // Draft 7 writes a tuple as a list of `items`, which later drafts do not allow.
  if (Array.isArray(schema.items)) schema.items = schema.items[0] ? { anyOf: schema.items } : {};
  if (schema.type === 'array' || listOf(schema.type).includes('array')) schema.items ??= {};
  if (!Array.isArray(schema.required)) delete schema.required;
  return schema;
}

interface Fields {
  properties: [string, Json][];
  required: Json[];
}

/** The fields of a schema and of all that it is combined from. */
function fieldsOf(node: Json | undefined, root: JsonObject, known: Map<Json, Fields>): Fields {
  const schema = objectOf(node);
  const found = known.get(schema);
  if (found) return found;
  const fields = {
    properties: Object.entries(objectOf(schema.properties)),
    required: listOf(schema.required),
  };
  known.set(schema, fields);
  const read = (branch: Json | undefined) => fieldsOf(branch, root, known);
  const path = typeof schema.$ref === 'string' ? schema.$ref.split('/').slice(1) : undefined;
  const target = path?.reduce<Json | undefined>((parent, key) => objectOf(parent)[key], root);
  const always = [fields, ...[...listOf(schema.allOf), ...(target ? [target] : [])].map(read)];
  const choices = [...listOf(schema.anyOf), ...listOf(schema.oneOf)].map(read);
  const inEveryChoice = (name: Json) => choices.every(({ required }) => required.includes(name));
  fields.properties = [...new Set([...always, ...choices].flatMap((each) => each.properties))];
  fields.required = [
    ...new Set([
      ...always.flatMap(({ required }) => required),
      ...(choices[0]?.required.filter(inEveryChoice) ?? []),
    ]),
  ];
  return fields;
}

/**
 * The root must be a plain object schema, so its branches are merged into one that allows all of
 * them. Arguments are still checked against the tool's own schema before it runs.
 */
function legalSchema(given: JsonObject): JsonObject {
  const root = objectOf(mend(given));
  const { anyOf, oneOf, allOf, not, $ref, enum: values, const: value, required, ...kept } = root;
  const fields = fieldsOf(root, root, new Map());
  const properties = new Map<string, Json>();
  for (const [name, schema] of fields.properties) {
    const other = properties.get(name);
    const differs = other !== undefined && JSON.stringify(other) !== JSON.stringify(schema);
    properties.set(name, differs ? { anyOf: [other, schema] } : schema);
  }
  return {
    ...kept,
    type: 'object',
    properties: Object.fromEntries(properties),
    ...(fields.required.length > 0 && { required: fields.required }),
  };
}

/** Every round of a reply declares the same tools. */
const legalSchemas = new WeakMap<JsonObject, JsonObject>();

export function functionToolOf(tool: ToolDeclaration): LanguageModelV3FunctionTool {
  const inputSchema = legalSchemas.get(tool.inputSchema) ?? legalSchema(tool.inputSchema);
  legalSchemas.set(tool.inputSchema, inputSchema);
  const { name, description } = tool;
  return { type: 'function', name, description: description || name, inputSchema };
}
