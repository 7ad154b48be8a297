import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod/v4';

const count = z.number().nullable();

/** An entry of `expected.json`, which holds the provider's raw values. */
const expectationSchema = z.object({
  kind: z.enum(['stream', 'model-list', 'http-error']),
  wireFormat: z.enum(['openai-responses', 'openai-chat', 'anthropic', 'google']),
  provider: z.string(),
  httpStatus: z.number(),
  text: z.string().default(''),
  reasoning: z.string().default(''),
  refusal: z.string().nullish(),
  blockReason: z.string().nullish(),
  functionCalls: z
    .array(
      z.object({
        id: z.string().nullable(),
        name: z.string(),
        args: z.unknown(),
        argsInvalid: z.boolean().optional(),
        rawArgs: z.string().optional(),
      }),
    )
    .default([]),
  finishReason: z.string().nullish(),
  finishDetail: z.string().nullish(),
  usage: z.object({ input: count, output: count, reasoning: count, cachedInput: count }).nullish(),
  rawUsage: z.object({ cache_creation_input_tokens: count.optional() }).nullish(),
  error: z.string().nullish(),
  opaqueState: z.array(z.string()).default([]),
  modelIds: z.array(z.string()).default([]),
});

export interface Recording extends z.infer<typeof expectationSchema> {
  path: string;
  /** The response body as it came over the network. */
  body: Uint8Array;
}

const decode = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

/** A `.chunks.txt` file holds one event's JSON on each line, without its framing. */
function frame(chunks: string, wireFormat: Recording['wireFormat']): string {
  const lines = chunks.split(/\r?\n/).filter((line) => line.trim());
  if (wireFormat === 'google') return lines.map((line) => `data: ${line}\r\n\r\n`).join('');
  if (wireFormat === 'openai-chat')
    return [...lines, '[DONE]'].map((line) => `data: ${line}\n\n`).join('');
  return lines
    .map((line) => `event: ${(JSON.parse(line) as { type: string }).type}\ndata: ${line}\n\n`)
    .join('');
}

export function readRecordings(folder: string): Recording[] {
  const listed: unknown = JSON.parse(decode(readFileSync(join(folder, 'expected.json'))));
  const expectations = z.record(z.string(), expectationSchema).safeParse(listed);
  if (!expectations.success) throw new Error(z.prettifyError(expectations.error));
  return Object.entries(expectations.data).map(([path, expectation]) => {
    const bytes = readFileSync(join(folder, path));
    const body = path.endsWith('.chunks.txt')
      ? Buffer.from(frame(decode(bytes), expectation.wireFormat))
      : bytes;
    return { ...expectation, path, body };
  });
}
