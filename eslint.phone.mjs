import { readFileSync } from 'node:fs';

import globals from 'globals';

const MESSAGE = 'A phone lacks this, although the browser preview and Node have it.';

/** The built-ins of V8 that Hermes lacks, as of React Native 0.86. */
const missingBuiltIns = JSON.parse(
  readFileSync(new URL('scripts/phone-vm/missing-built-ins.json', import.meta.url), 'utf8'),
);

/** The web globals that Hermes, React Native and Expo provide, and that the app may use. */
const PHONE_GLOBALS = new Set([
  'AbortController',
  'AbortSignal',
  'DOMException',
  'FormData',
  'Headers',
  'ReadableStream',
  'Request',
  'Response',
  'TextDecoder',
  'TextDecoderStream',
  'TextEncoder',
  'TextEncoderStream',
  'TransformStream',
  'URL',
  'URLSearchParams',
  'WritableStream',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setInterval',
  'setTimeout',
  'structuredClone',
]);

/** The members that the phone's versions of those globals, and of `Intl` formatters, lack. */
const MISSING_MEMBERS = [
  'AbortSignal.abort',
  'Intl.DateTimeFormat.prototype.formatRange',
  'Intl.NumberFormat.prototype.formatToParts',
  'Response.json',
];

const missingNames = new Set([
  ...Object.keys(globals.browser).filter((name) => !PHONE_GLOBALS.has(name)),
  ...missingBuiltIns,
  ...MISSING_MEMBERS,
]);
const missingPaths = Array.from(missingNames, (name) => name.split('.'));

/** Options for `no-restricted-globals`. */
export const missingGlobals = missingPaths
  .filter((path) => path.length === 1)
  .map(([name]) => ({ name, message: MESSAGE }));

/** Options for `no-restricted-properties`. A prototype's member is refused on any object. */
export const missingProperties = missingPaths
  .filter((path) => path.length > 1)
  .map((path) => ({
    ...(!path.includes('prototype') && { object: path[0] }),
    property: path.at(-1),
    message: MESSAGE,
  }));

/** Options for `no-restricted-syntax`. */
export const missingSyntax = [
  'Literal[regex.flags=/v/]',
  'NewExpression[callee.name="TextDecoder"][arguments.length>0][arguments.0.value!="utf-8"]',
  'Property[key.name="notation"][value.value=/^(compact|engineering)$/]',
  'Property[key.name="signDisplay"]',
].map((selector) => ({ selector, message: MESSAGE }));
