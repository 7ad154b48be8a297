import { Fault } from '../../core';
import { startDeadline } from '../../net';
import { ANTHROPIC_DIRECT_ACCESS, connect, type Connection } from '../connection';
import type { ModelInfo } from '../model-info';
import type { ProviderAccess } from '../provider';
import { faultUnder, httpFault, lateFault } from '../provider-fault';
import { listAt, parseJson, textAt, valueAt } from '../wire-json';
import { LIST_FORMATS } from './list-formats';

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

/** A public list proves nothing about the key. Only the answer's verdict on the key counts. */
async function testKey(connection: Connection, url: string, signal: AbortSignal) {
  try {
    await getJson(connection, url, signal);
  } catch (error) {
    if (!(error instanceof Fault && error.code === 'not_found')) throw error;
  }
}

export async function listModels(access: ProviderAccess, stop?: AbortSignal): Promise<ModelInfo[]> {
  const deadline = startDeadline(LIST_TIME_LIMIT_MS, stop);
  try {
    const connection = connect(access);
    const format = LIST_FORMATS[connection.kind];
    const entries = [...(await fetchModelEntries(connection, deadline.signal))];
    const keyTestUrl = format.keyTestUrl?.(connection.baseUrl, entries[0]?.[1]);
    if (keyTestUrl) await testKey(connection, keyTestUrl, deadline.signal);
    const fetchedAt = Date.now();
    return entries
      .filter(([modelId, entry]) => format.isChat?.(entry, modelId) ?? true)
      .map(([modelId, entry]) => {
        const {
          displayName = modelId,
          supportsTools = true,
          ...facts
        } = format.describe(entry, modelId);
        const { provider } = access;
        return { provider, modelId, displayName, supportsTools, ...facts, fetchedAt };
      });
  } catch (error) {
    throw faultUnder(deadline, error, 'dropped');
  } finally {
    deadline.clear();
  }
}
