import { jsonSchema, nestsTooDeep } from '../core';
import type { OutputPart } from '../transcript';

export const UNKNOWN_MEDIA_TYPE = 'application/octet-stream';

export function dataPart(value: unknown): OutputPart {
  return nestsTooDeep(value)
    ? { type: 'text', text: '[Data that is nested too deeply was left out.]' }
    : { type: 'data', data: jsonSchema.parse(value ?? null) };
}
