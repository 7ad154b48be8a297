import { describe, expect, test, vi } from 'vitest';

import { modelInfoOf, openModel } from '@/features/providers';
import { correctionFormSchema } from '@/features/providers/model/correction-form';
import { correctModel } from '@/features/providers/model/corrections';
import { describeModel } from '@/features/providers/model/models';
import { pickerRows } from '@/features/providers/model/picker-rows';

import { saveBuiltInKey, startAppWithProvider } from './fixture';

const TEXT_ONLY = { provider: 'openrouter', modelId: 'stand-in/text-only' };

describe('model cache', () => {
  test('the model list is available offline after a restart', async () => {
    const { phone, provider } = await startAppWithProvider();
    await saveBuiltInKey('openrouter');
    await vi.waitFor(
      () => expect([...phone.records.values()].join()).toContain('Text Only'),
      30_000,
    );
    await provider.close();
    await phone.restart();
    expect((await openModel(TEXT_ONLY)).model.displayName).toBe('Text Only');
  });

  test('a correction overrides only the fields that it sets', async () => {
    await startAppWithProvider();
    await saveBuiltInKey('openrouter');
    const reportedModel = modelInfoOf(TEXT_ONLY);
    await correctModel(TEXT_ONLY, { contextTokens: 8000, supportsTools: true, price: null });
    expect((await openModel(TEXT_ONLY)).model).toEqual({
      ...reportedModel,
      contextTokens: 8000,
      supportsTools: true,
    });
  });
});

describe('model settings form', () => {
  const parseForm = (fields: object) =>
    correctionFormSchema.safeParse({
      contextTokens: '',
      supportsTools: null,
      input: '',
      output: '',
      cachedInput: '',
      ...fields,
    });

  test.each([
    ['32768', 32_768],
    [' 32,768 ', 32_768],
    ['32.768', 32_768],
    ['３２７６８', 32_768],
    ['128k', 128_000],
    ['1.5M', 1_500_000],
  ])('parses the context size %j as %i tokens', (contextTokens, expectedTokens) => {
    expect(parseForm({ contextTokens }).data?.contextTokens).toBe(expectedTokens);
  });

  test.each(['999', '-4096', '4096.5', 'large', '200M'])(
    'rejects the context size %j',
    (contextTokens) => {
      expect(parseForm({ contextTokens }).error?.issues).toMatchObject([
        { path: ['contextTokens'] },
      ]);
    },
  );

  test.each(['1.25', '1,25', '$1.25', '1,25 $'])('parses the price %j as 1.25', (input) => {
    expect(parseForm({ input, output: '0' }).data?.price).toEqual({ input: 1.25, output: 0 });
  });

  test.each(['1,250', '-1', 'free'])('rejects the price %j', (input) => {
    expect(parseForm({ input, output: '0' }).error?.issues).toMatchObject([{ path: ['input'] }]);
  });

  test('an input price requires an output price', () => {
    expect(parseForm({ input: '3' }).error?.issues).toMatchObject([{ path: ['output'] }]);
  });
});

describe('picker rows', () => {
  const models = [
    describeModel({ provider: 'anthropic', modelId: 'sonnet' }),
    describeModel({ provider: 'openrouter', modelId: 'llama' }),
    describeModel({ provider: 'openrouter', modelId: 'sonnet' }),
  ];
  const getKeys = (rows: { key: string }[]) => rows.map(({ key }) => key);

  test('the selected model and its provider come first', () => {
    expect(getKeys(pickerRows(models, '', { provider: 'openrouter', modelId: 'sonnet' }))).toEqual([
      'openrouter',
      'openrouter/sonnet',
      'openrouter/llama',
      'anthropic',
      'anthropic/sonnet',
    ]);
  });

  test('a query matches the provider name and the model id together', () => {
    expect(getKeys(pickerRows(models, 'sonnet anthropic', null))).toEqual([
      'anthropic',
      'anthropic/sonnet',
    ]);
  });
});
