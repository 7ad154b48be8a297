import { expect, test } from 'vitest';

import {
  formatArgumentValue,
  listArgumentFields,
  parseArgumentValue,
} from '@/features/jobs/model/editor/argument-fields';
import { parseArguments } from '@/features/jobs/model/editor/json-text';

const getField = (schema, root = {}) =>
  listArgumentFields({ ...root, properties: { value: schema } }, {})[0]!;

test('fields are listed required first, then optional, then those that only the arguments have', () => {
  const schema = { properties: { units: {}, city: {} }, required: ['city'] };
  expect(listArgumentFields(schema, { legacy: 1 }).map(({ name }) => name)).toEqual([
    'city',
    'units',
    'legacy',
  ]);
});

test.for([
  [{ type: ['integer', 'null'] }, 'integer'],
  [{ anyOf: [{ type: 'string' }, { type: 'null' }] }, 'string'],
  [{ anyOf: [{ type: 'string' }, { type: 'number' }] }, undefined],
  [true, undefined],
])('the schema %j gives the field type %s', ([schema, expectedType]) => {
  expect(getField(schema).type).toBe(expectedType);
});

test('an enum behind a nullable $ref gives its options', () => {
  const field = getField(
    { anyOf: [{ $ref: '#/$defs/Units' }, { type: 'null' }] },
    { $defs: { Units: { enum: ['metric', 'imperial'] } } },
  );
  expect(field.options).toEqual(['metric', 'imperial']);
});

test.for([
  ['string', '007', '007'],
  ['string', ' padded ', ' padded '],
  ['string', '', undefined],
  ['number', ' -2.5 ', -2.5],
  ['number', '1,5', '1,5'],
  ['integer', '{{count}}', '{{count}}'],
  ['integer', '12345678901234567890', '12345678901234567890'],
  ['array', '["a", 1]', ['a', 1]],
  ['array', '["a", ', '["a",'],
] as const)('a %s field reads %j as %j', ([type, text, expectedValue]) => {
  expect(parseArgumentValue(text, getField({ type }))).toEqual(expectedValue);
});

test.for([['5'], ['true'], [' padded '], ['plain'], [5], [null], [{ a: [1] }]])(
  'an untyped field keeps %j through formatting and parsing',
  ([value]) => {
    const field = getField({});
    expect(parseArgumentValue(formatArgumentValue(value, field), field)).toEqual(value);
  },
);

test.for([
  ['{"city": "Lisbon",}', 'syntax'],
  ['{"city": "Lisbon”}', 'curly_quotes'],
  ['["Lisbon"]', 'not_object'],
  ['{"id": 12345678901234567890}', 'unsafe_number'],
  ['{"id": 1e999}', 'unsafe_number'],
])('the arguments %s are refused as %s', ([text, expectedError]) => {
  expect(parseArguments(text!)).toEqual({ error: expectedError });
});

test('arguments nested 5,000 deep are refused', () => {
  expect(parseArguments(`{"a":${'['.repeat(5000)}${']'.repeat(5000)}}`)).toEqual({
    error: 'too_deep',
  });
});

test('JSON typed with the curly quotes of an iOS keyboard is accepted', () => {
  expect(parseArguments('{“city”: “Lisbon”}')).toEqual({ value: { city: 'Lisbon' } });
});

test('curly quotes inside a JSON string are kept', () => {
  expect(parseArguments('{“title”: "The “Lisbon” plan"}')).toEqual({
    value: { title: 'The “Lisbon” plan' },
  });
});

test('pasted JSON with a byte order mark and CRLF line ends is accepted', () => {
  expect(parseArguments('\uFEFF{\r\n  "city": "Lisbon"\r\n}\r\n')).toEqual({
    value: { city: 'Lisbon' },
  });
});
