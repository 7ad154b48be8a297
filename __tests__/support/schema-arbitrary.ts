import fc from 'fast-check';
import type { z } from 'zod/v4';

const MAX_RECURSION_DEPTH = 1;
const ARRAY_SIZE = { maxLength: 2 };

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.constantFrom(
    '',
    'line\nbreak\r\n',
    '"quoted" \\',
    '世界 🌱',
    '\u0000\u2028',
    '\ud83c',
    '\ufeff',
  ),
);

/** JSON has no negative zero. */
const numberArbitrary = fc.oneof(fc.nat(), fc.double({ min: 0.001, max: 1e12, noNaN: true }));

const jsonArbitrary = fc
  .jsonValue({ maxDepth: 2 })
  .map((value) => JSON.parse(JSON.stringify(value)));

function createStringArbitrary(schema: z.ZodType): fc.Arbitrary<string> {
  const { format, pattern } = schema.toJSONSchema();
  if (format === 'uri') return fc.nat().map((number) => `https://host-${number}.example`);
  return pattern ? fc.stringMatching(new RegExp(pattern)) : textArbitrary;
}

function createUnfilteredArbitrary(schema: z.ZodType, depth: number): fc.Arbitrary<unknown> {
  const definition: any = schema.def;
  const createChild = (child: z.ZodType) => createArbitrary(child, depth);
  switch (definition.type) {
    case 'object': {
      const fields = Object.entries<z.ZodType>(definition.shape);
      const model = Object.fromEntries(fields.map(([name, field]) => [name, createChild(field)]));
      const requiredKeys = fields
        .filter(([, field]) => field.def.type !== 'optional')
        .map(([name]) => name);
      return fc.record(model, { requiredKeys, noNullPrototype: true });
    }
    case 'array':
      return fc.array(createChild(definition.element), ARRAY_SIZE);
    case 'record':
      return fc.dictionary(fc.stringMatching(/^[a-z]{1,6}$/), createChild(definition.valueType), {
        maxKeys: 2,
        noNullPrototype: true,
      });
    case 'union':
      return fc.oneof(...definition.options.map(createChild));
    case 'optional':
    case 'default':
      return createChild(definition.innerType);
    case 'nullable':
      return fc.option(createChild(definition.innerType));
    case 'lazy':
      // Every lazy schema in the app is an array of nested messages.
      return depth < MAX_RECURSION_DEPTH
        ? createArbitrary(definition.getter(), depth + 1)
        : fc.constant([]);
    case 'enum':
      return fc.constantFrom(...Object.values(definition.entries));
    case 'literal':
      return fc.constantFrom(...definition.values);
    case 'string':
      return createStringArbitrary(schema);
    case 'number':
      return numberArbitrary;
    case 'boolean':
      return fc.boolean();
    case 'any':
    case 'unknown':
      return jsonArbitrary;
    default:
      throw new Error(`createArbitrary does not support the zod type "${definition.type}".`);
  }
}

/** Generates values that `schema` accepts. Throws for a zod type that it does not support. */
export function createArbitrary<Value>(schema: z.ZodType<Value>, depth = 0): fc.Arbitrary<Value> {
  const isValid = (value: unknown): value is Value => schema.safeParse(value).success;
  return createUnfilteredArbitrary(schema, depth).filter(isValid);
}
