import { expect, test } from 'vitest';

import {
  eventsOf,
  expectAccepted,
  expectRefused,
  gemini,
  manyTools,
  standIn,
  testRefusals,
} from './raw-provider';

const FOREIGN = 'skip_thought_signature_validator';

const user = (...parts: object[]) => ({ role: 'user', parts });
const model = (...parts: object[]) => ({ role: 'model', parts });
const hi = user({ text: 'hi' });
const call = (thoughtSignature?: string, id?: string) => ({
  functionCall: { id, name: 'lookup', args: {} },
  thoughtSignature,
});
const result = (fields?: object) => ({
  functionResponse: { name: 'lookup', response: { content: 'found' }, ...fields },
});
const history = (...turns: object[]) => ({ contents: [hi, ...turns] });
const declare = (...functionDeclarations: object[]) => ({ tools: [{ functionDeclarations }] });
const thinking = (thinkingConfig: object) => ({ generationConfig: { thinkingConfig } });

testRefusals(gemini, [
  ['the role "assistant"', history({ ...hi, role: 'assistant' }, hi), /role/],
  ['a turn with no parts', history(model(), hi), /parts/],
  ['an empty text part', history(model({ text: '' }), hi), /empty/],
  ['a call at the end of the history', history(model(call(FOREIGN))), /one result/],
  ['a call with no response', history(model(call(FOREIGN)), hi), /as many/],
  ['a response with no call', history(user(result())), /as many/],
  [
    'responses spread over two turns',
    history(model(call(FOREIGN), call()), user(result()), user(result())),
    /as many/,
  ],
  [
    'a response that is no object',
    history(model(call(FOREIGN)), user(result({ response: 'found' }))),
    /response/,
  ],
  [
    "a response without its call's id",
    history(model(call(FOREIGN, 'c1')), user(result())),
    /name and id/,
  ],
  ['a call without its signature', history(model(call()), user(result())), /thought_signature/],
  ['a signature that it never gave', history(model(call('b3RoZXI=')), user(result())), /Corrupted/],
  ['a tool name that starts with a digit', declare({ name: '1st' }), /Tool name/],
  ['a tool name of 129 characters', declare({ name: 'a'.repeat(129) }), /Tool name/],
  ['513 tools', declare(...manyTools(513, (name) => ({ name }))), /at most 512/],
  [
    '$schema in a JSON schema',
    declare({ name: 'a', parametersJsonSchema: { type: 'object', $schema: 'draft-07' } }),
    /\$schema/,
  ],
  [
    'thoughts from a model that has none',
    { model: 'gemini-2.0-flash', ...thinking({ includeThoughts: true }) },
    /thinking_config/,
  ],
  [
    'a thinking level on 2.5',
    { model: 'gemini-2.5-flash', ...thinking({ thinkingLevel: 'low' }) },
    /Thinking level/,
  ],
]);

test.each(['additionalProperties', '$ref', 'const', 'exclusiveMinimum', 'propertyNames'])(
  'refuses %s in the older schema field only, and only as a keyword',
  async (keyword) => {
    const schema = { type: 'object', properties: { value: { [keyword]: 1 } } };
    await expectRefused(gemini(declare({ name: 'a.b:c', parameters: schema })), /Unknown name/);
    await expectAccepted(gemini(declare({ name: 'a.b:c', parametersJsonSchema: schema })));
    const parameters = { type: 'object', properties: { [keyword]: { type: 'string' } } };
    await expectAccepted(gemini(declare({ name: 'a.b:c', parameters })));
  },
);

test('signs the first of parallel calls, and wants the signature back on that part', async () => {
  standIn.script({ calls: [{ tool: 'lookup' }, { tool: 'lookup' }], signature: 'c2lnLTc=' });
  const [first] = await eventsOf(gemini());
  const { parts } = first.candidates[0].content;
  expect(parts.map((part: any) => part.thoughtSignature)).toEqual(['c2lnLTc=', undefined]);

  const results = user(...parts.map(({ functionCall }: any) => result({ id: functionCall.id })));
  await expectAccepted(gemini(history(model(...parts), results)));
  const moved = model({ text: 'Looking', thoughtSignature: 'c2lnLTc=' }, call(FOREIGN), call());
  await expectRefused(gemini(history(moved, results)), /Corrupted/);
});

test("takes another model's calls, marked on Gemini 3 and unmarked before it", async () => {
  await expectAccepted(gemini(history(model(call(FOREIGN)), user(result()))));
  await expectAccepted(
    gemini({ model: 'gemini-2.5-flash', ...history(model(call()), user(result())) }),
  );
  expect(standIn.requests[1]?.messages[2]?.results).toMatchObject([
    { name: 'lookup', text: 'found' },
  ]);
});
