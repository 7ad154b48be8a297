import { Fault, FAULT_CODES } from '@consort/engine/core';
import { afterEach, expect, test } from 'vitest';

import {
  applyLanguage,
  describeFault,
  formatBytes,
  formatDate,
  formatDuration,
  i18n,
} from '@/i18n';
import { words as en } from '@/i18n/locales/en';
import { words as es } from '@/i18n/locales/es';
import { words as zh } from '@/i18n/locales/zh';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** Each key with the values that its text takes. A plural counts once, by its general form. */
const shapeOf = (words) =>
  Object.fromEntries(
    flatten(words)
      .filter(([key, text]) => text && (!PLURAL.test(key) || key.endsWith('_other')))
      .map(([key, text]) => [key, [...new Set(text.match(/\{\{.*?\}\}/g))].sort()]),
  );

afterEach(() => applyLanguage('en', []));

test.each(Object.entries({ es, zh }))(
  '%s has every key, with the same values in each',
  (_, words) => {
    expect(shapeOf(words)).toEqual(shapeOf(en));
  },
);

test.each(Object.entries({ en, es, zh }))(
  '%s has every plural form of its own',
  (language, words) => {
    const keys = flatten(words)
      .map(([key]) => key)
      .filter((key) => PLURAL.test(key));
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const needed = keys.flatMap((key) =>
      pluralCategories.map((form) => key.replace(PLURAL, `_${form}`)),
    );
    expect(new Set(keys)).toEqual(new Set(needed));
  },
);

test("the first of the device's languages that the app has is used, with its region", async () => {
  const noon = new Date(2027, 0, 7, 12).getTime();
  await applyLanguage('system', ['fr-FR', 'zh-Hans-CN', 'en-US']);
  expect([i18n.t('save'), formatDate(noon, 'date')]).toEqual(['保存', '2027年1月7日']);
  await applyLanguage('system', ['en-GB']);
  expect(formatDate(noon, 'date')).toBe('7 Jan 2027');
  await applyLanguage('es', ['en-GB']);
  expect([i18n.t('save'), formatBytes(1536), formatDuration(61_000)]).toEqual([
    'Guardar',
    '1,5 KB',
    '1 min 1 s',
  ]);
});

test("every fault has words of its own, and keeps the other side's message", () => {
  expect(new Set(Object.keys(en.faults))).toEqual(new Set(FAULT_CODES));
  expect(describeFault(new Fault('rate_limited', 'Slow down'))).toEqual({
    title: 'Too many requests',
    detail: 'Slow down',
  });
});

test.each(['en', 'es', 'zh'] as const)(
  '%s gives an action one name on every screen',
  async (language) => {
    await applyLanguage(language, []);
    const keysByAction = [
      ['chats:export', 'jobs:run.export'],
      ['conversation:menu.saveAsJob', 'jobs:saveAsJob'],
      ['conversation:message.saveAsNote', 'jobs:run.saveAsNote'],
      ['conversation:participants.empty.action', 'jobs:picker.openServers'],
      ['conversation:remedy.editEndpoint', 'providers:endpoint.edit'],
      ['conversation:remedy.enterToken', 'jobs:enterToken', 'servers:token.enter'],
      ['conversation:remedy.replaceKey', 'jobs:blocked.replaceKey', 'providers:key.replace'],
    ];
    const namesByAction = keysByAction.map((keys) => new Set(keys.map((key) => i18n.t(key))));
    expect(namesByAction.filter((names) => names.size > 1)).toEqual([]);
  },
);
