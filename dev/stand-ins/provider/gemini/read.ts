import { jsonObjectSchema, type JsonObject } from '@consort/engine/core';
import { z } from 'zod/v4';

import { refuseIf } from '../errors';
import { addResult, addText, continueAs, messageOf } from '../request';
import type { DeclaredTool, Prompt, SentMessage } from '../request';
import { schemasIn } from '../tool-rules';
import { parseBody, type Exchange } from '../wire';

const FOREIGN_SIGNATURE = 'skip_thought_signature_validator';

/** All that the older `parameters` field knows. `parametersJsonSchema` takes JSON Schema. */
const OPENAPI_KEYWORDS = new Set(
  `type format title description nullable enum default example properties required items
   propertyOrdering anyOf oneOf allOf not minimum maximum minItems maxItems minLength maxLength
   minProperties maxProperties pattern`.split(/\s+/),
);

const partSchema = z.object({
  text: z.string().optional(),
  thought: z.boolean().optional(),
  thoughtSignature: z.string().optional(),
  inlineData: z.object({ mimeType: z.string(), data: z.string() }).optional(),
  functionCall: z
    .object({ id: z.string().optional(), name: z.string(), args: jsonObjectSchema.default({}) })
    .optional(),
  functionResponse: z
    .object({ id: z.string().optional(), name: z.string().min(1), response: jsonObjectSchema })
    .optional(),
});

const declarationSchema = z.object({
  name: z.string(),
  description: z.string().default(''),
  parameters: jsonObjectSchema.optional(),
  parametersJsonSchema: jsonObjectSchema.optional(),
});

const bodySchema = z.object({
  systemInstruction: z.object({ parts: z.array(z.object({ text: z.string() })) }).optional(),
  contents: z.array(
    z.object({ role: z.enum(['user', 'model']), parts: z.array(partSchema).min(1) }),
  ),
  tools: z.array(z.object({ functionDeclarations: z.array(declarationSchema) })).default([]),
  toolConfig: z.object({ functionCallingConfig: z.object({ mode: z.string() }) }).optional(),
  generationConfig: z
    .object({
      thinkingConfig: z
        .object({ includeThoughts: z.boolean().optional(), thinkingLevel: z.string().optional() })
        .optional(),
    })
    .default({}),
});

type Part = z.infer<typeof partSchema>;

function readTool(declaration: z.infer<typeof declarationSchema>): DeclaredTool {
  const { name, description, parameters = { type: 'object' }, parametersJsonSchema } = declaration;
  const unknown = schemasIn(parameters)
    .flatMap((schema) => Object.keys(schema))
    .find((keyword) => !OPENAPI_KEYWORDS.has(keyword));
  refuseIf(unknown, `Unknown name "${unknown}" in the parameters of '${name}': Cannot find field.`);
  return { name, description, schema: parametersJsonSchema ?? parameters };
}

function checkParts({ model, notary }: Exchange, parts: Part[]): void {
  for (const { thoughtSignature: signature, ...part } of parts) {
    refuseIf(
      !(part.text || signature || part.inlineData || part.functionCall || part.functionResponse),
      'A part must have one initialized field: its text is empty.',
    );
    refuseIf(
      signature &&
        signature !== FOREIGN_SIGNATURE &&
        !notary.signed(part.functionCall ? 'call' : 'text', signature),
      'Corrupted thought signature.',
    );
  }
  const firstCall = parts.find(({ functionCall }) => functionCall);
  refuseIf(
    model.has('signs-calls') && firstCall && !firstCall.thoughtSignature,
    'Function call is missing a thought_signature in functionCall parts.',
  );
}

/** A result is any object. Clients usually put their text under one of these keys. */
function resultText(response: JsonObject): string {
  const inner = response.content ?? response.output ?? response.error;
  return typeof inner === 'string' ? inner : JSON.stringify(response);
}

/** Calls need no ids here, so a response is matched to its call by position. */
function readResults(messages: SentMessage[], parts: Part[], before: Part[]): void {
  const calls = before.flatMap(({ functionCall }) => functionCall ?? []);
  const responses = parts.flatMap(({ functionResponse }) => functionResponse ?? []);
  refuseIf(
    calls.length !== responses.length,
    'A turn of function calls must be followed immediately by as many function responses.',
  );
  responses.forEach(({ id, name, response }, position) => {
    const call = calls[position];
    refuseIf(
      call?.name !== name || (call.id && call.id !== id),
      `Function response '${name}' does not have the name and id of its call.`,
    );
    addResult(messages, call?.id ?? `${position}`, resultText(response));
  });
}

function thinkingOf(
  { model }: Exchange,
  { generationConfig }: z.infer<typeof bodySchema>,
): Prompt['thinking'] {
  const { thinkingConfig } = generationConfig;
  refuseIf(
    thinkingConfig && !model.has('reasons'),
    'thinking_config is not supported by this model.',
  );
  refuseIf(
    thinkingConfig?.thinkingLevel && model.has('no-effort'),
    'Thinking level is not supported for this model.',
  );
  if (!model.has('reasons')) return 'off';
  return thinkingConfig?.includeThoughts ? 'shown' : 'hidden';
}

export function readGemini(exchange: Exchange): Prompt {
  const body = parseBody(bodySchema, exchange);
  const messages: SentMessage[] = [];
  body.contents.forEach(({ role, parts }, index) => {
    checkParts(exchange, parts);
    readResults(messages, parts, body.contents[index - 1]?.parts ?? []);
    if (role === 'model') messages.push(messageOf('assistant'));
    for (const { text, thought, inlineData, functionCall, functionResponse } of parts) {
      if (functionResponse || thought) continue;
      const message = continueAs(messages, role === 'model' ? 'assistant' : 'user');
      if (text) addText(message, text);
      if (inlineData)
        message.files.push({ mediaType: inlineData.mimeType, base64: inlineData.data });
      if (functionCall) message.calls.push({ id: `${message.calls.length}`, ...functionCall });
    }
  });
  return {
    system: body.systemInstruction?.parts.map(({ text }) => text).join('\n\n') ?? '',
    messages,
    tools: body.tools.flatMap(({ functionDeclarations }) => functionDeclarations.map(readTool)),
    callsAllowed: body.toolConfig?.functionCallingConfig.mode !== 'NONE',
    thinking: thinkingOf(exchange, body),
  };
}
