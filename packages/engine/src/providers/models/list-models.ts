import { Fault, faultRecordOf, parseJson } from '../../core';
import { startDeadline } from '../../net';
import { ANTHROPIC_DIRECT_ACCESS, connect, type Connection } from '../connection';
import type { ModelInfo } from '../model-info';
import type { ProviderAccess } from '../provider';
import { faultUnder, httpFault, lateFault } from '../provider-fault';
import { listAt, textAt, valueAt } from '../wire-json';
import { LIST_FORMATS } from './list-formats';
import { localServerOf } from './local-servers';

const LIST_TIME_LIMIT_MS = 30_000;
const MOST_PAGES = 100;

function headersOf({ kind, apiKey }: Connection): Record<string, string> {
  if (kind === 'google') return { 'x-goog-api-key': apiKey };
  if (kind === 'anthropic')
    return { 'x-api-key': apiKey, 'anthropic-version': '2023-06-01', ...ANTHROPIC_DIRECT_ACCESS };
  return apiKey ? { authorization: `Bearer ${apiKey}` } : {};
}

async function getJson(connection: Connection, url: string, signal: AbortSignal) {
  const response = await connection.fetch(url, { headers: headersOf(connection), signal });
  const body = await response.text();
  if (!response.ok) throw httpFault(response, body, connection.apiKey);
  return parseJson(body);
}

/** Every entry of every page, by model id, chat model or not. */
export async function fetchModelEntries(connection: Connection, signal: AbortSignal) {
  const { path = '/models', nextPage } = LIST_FORMATS[connection.kind];
  const entries = new Map<string, unknown>();
  let cursor = '';
  for (let count = 0; count < MOST_PAGES; count++) {
    const page = await getJson(connection, connection.baseUrl + path + cursor, signal);
    const listed = Array.isArray(page) ? page : (listAt(page, 'data') ?? listAt(page, 'models'));
    const error = valueAt(page, 'error');
    if (error) throw lateFault(error, connection.apiKey);
    // Ollama lists `null` until a model is pulled.
    if (!listed && valueAt(page, 'data') !== null) throw new Fault('bad_response');
    for (const entry of listed ?? []) {
      const id = textAt(entry, 'id') ?? textAt(entry, 'name')?.replace(/^models\//, '');
      if (id) entries.set(id, entry);
    }
    const token = nextPage?.token(page);
    if (!nextPage || !token) return entries;
    cursor = `&${nextPage.parameter}=${encodeURIComponent(token)}`;
  }
  throw new Fault('bad_response');
}

/** What a local server's own API adds to its list. An older one, or a proxy, may not offer it. */
async function askLocalServer(connection: Connection, entries: unknown[], signal: AbortSignal) {
  const server = connection.kind === 'custom' ? localServerOf(entries) : undefined;
  if (!server) return undefined;
  const url = connection.baseUrl.replace(/\/v1$/, '') + server.path;
  const answer = await getJson(connection, url, signal).catch((error: unknown) => {
    if (server.testsKey && faultRecordOf(error).code === 'key_rejected') throw error;
  });
  return (modelId: string) => server.describe(answer, modelId);
}

async function chatModelsOf(access: ProviderAccess, signal: AbortSignal): Promise<ModelInfo[]> {
  const connection = connect(access);
  const format = LIST_FORMATS[connection.kind];
  if (format.keyTestPath)
    await getJson(connection, connection.baseUrl + format.keyTestPath, signal);
  const entries = await fetchModelEntries(connection, signal);
  const describeLocal = await askLocalServer(connection, [...entries.values()], signal);
  const { provider } = access;
  const fetchedAt = Date.now();
  return [...entries].flatMap(([modelId, entry]) => {
    const local = describeLocal?.(modelId);
    if (local === null || format.isChat?.(entry, modelId) === false) return [];
    const facts = { ...format.describe(entry, modelId), ...local };
    const { displayName = modelId, supportsTools = true } = facts;
    return { provider, modelId, ...facts, displayName, supportsTools, fetchedAt };
  });
}

export async function listModels(access: ProviderAccess, stop?: AbortSignal): Promise<ModelInfo[]> {
  const deadline = startDeadline(LIST_TIME_LIMIT_MS, stop);
  try {
    return await chatModelsOf(access, deadline.signal);
  } catch (error) {
    throw faultUnder(deadline, error, 'dropped');
  } finally {
    deadline.clear();
  }
}
