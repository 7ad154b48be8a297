import { checkArguments, functionNamesOf } from '@consort/engine/conductor';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createAgent, createTool } from '../../support/conducting';

describe('function names', () => {
  test('stay readable where they can', () => {
    const targets = [
      createTool('get-sum'),
      createTool('files.read'),
      createTool('3d'),
      createAgent('Café Critic'),
    ];
    expect([...functionNamesOf(targets).values()]).toEqual([
      'get-sum',
      'files_read',
      '_3d',
      'delegate_to_cafe_critic',
    ]);
  });

  test('are legal, distinct and the same in any order', () => {
    const target = fc.record({
      id: fc.string(),
      kind: fc.constantFrom('tool' as const, 'agent' as const),
      name: fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.constantFrom(
          'a',
          'A',
          'a!',
          'delegate_to_a',
          '书房',
          '',
          'x'.repeat(64),
          'x'.repeat(90),
        ),
      ),
    });
    const distinct = fc.uniqueArray(target, {
      selector: ({ id }) => id,
      maxLength: 40,
      size: 'max',
    });
    const property = fc.property(distinct, (targets) => {
      const names = functionNamesOf(targets);
      for (const name of names.values()) expect(name).toMatch(/^[A-Za-z_][\w-]{0,63}$/);
      expect(new Set(names.values()).size).toBe(targets.length);
      expect(functionNamesOf(targets.toReversed())).toEqual(names);
    });
    fc.assert(property, { seed: 4 });
  });
});

describe('checking arguments', () => {
  const listProblems = (schema, args) =>
    checkArguments(schema, args).map(({ path, keyword }) => [keyword, ...path]);

  test('gives each problem once, at its own path', () => {
    const schema = {
      properties: {
        'größe/m': { type: 'number' },
        rows: { items: { $ref: '#/$defs/row' } },
        when: { anyOf: [{ type: 'string' }, { type: 'null' }] },
      },
      required: ['city'],
      additionalProperties: false,
      $defs: { row: { required: ['id'] } },
    };
    expect(
      listProblems(schema, { 'größe/m': '2', rows: [{ id: 1 }, {}], when: 3, extra: 1 }),
    ).toEqual([
      ['required', 'city'],
      ['type', 'größe/m'],
      ['required', 'rows', '1', 'id'],
      ['anyOf', 'when'],
      ['additionalProperties', 'extra'],
    ]);
  });

  test.each([
    ['http://json-schema.org/draft-07/schema#', 'items'],
    ['https://json-schema.org/draft/2020-12/schema', 'prefixItems'],
  ])('reads a tuple as %s writes it', ($schema, keyword) => {
    const pair = { [keyword]: [{ type: 'string' }, { type: 'number' }] };
    const schema = Object.freeze({ $schema, properties: { pair } });
    expect(listProblems(schema, { pair: ['a', 1] })).toEqual([]);
    expect(listProblems(schema, { pair: ['a', 'b'] })).toEqual([['type', 'pair', '1']]);
  });

  test.each([{ pattern: '(?P<word>\\w+)' }, { $ref: 'other.json' }])(
    'leaves %o, which it cannot follow, to the tool',
    (name) => {
      expect(listProblems({ properties: { name } }, { name: 'crate' })).toEqual([]);
    },
  );
});
