import { Refusal, refuseIf } from './errors';
import type { ProviderId } from './models';

function keyIn(provider: ProviderId, headers: Record<string, string>): string | undefined {
  if (provider === 'anthropic') return headers['x-api-key'];
  if (provider === 'google') return headers['x-goog-api-key'];
  return headers.authorization?.match(/^Bearer (.+)$/)?.[1];
}

/** OpenAI and DeepSeek quote a part of the key, which the app must not pass on. */
function wrongKey(provider: ProviderId, key: string): Refusal {
  switch (provider) {
    case 'openai':
      return new Refusal(`Incorrect API key provided: ${key.slice(0, 8)}******${key.slice(-4)}.`, {
        status: 401,
        code: 'invalid_api_key',
      });
    case 'deepseek':
      return new Refusal(`Authentication Fails, Your api key: ****${key.slice(-4)} is invalid`, {
        status: 401,
      });
    case 'google':
      return new Refusal('API key not valid.', { code: 'API_KEY_INVALID' });
    case 'xai':
      return new Refusal('Incorrect API key provided.');
    default:
      return new Refusal('Invalid API Key', { status: 401, code: 'invalid_api_key' });
  }
}

export function checkAccess(
  provider: ProviderId,
  headers: Record<string, string>,
  keys: ReadonlySet<string>,
): void {
  if (provider === 'custom') return;
  const key = keyIn(provider, headers) ?? '';
  if (!keys.has(key)) throw wrongKey(provider, key);
  if (provider !== 'anthropic') return;
  refuseIf(headers['anthropic-version'] !== '2023-06-01', 'anthropic-version: header is required');
  refuseIf(
    headers.origin && headers['anthropic-dangerous-direct-browser-access'] !== 'true',
    "CORS requests must set the 'anthropic-dangerous-direct-browser-access' header",
    { status: 401 },
  );
}
