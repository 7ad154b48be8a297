import { FAULT_CODES } from '@consort/engine/core';
import { modelInfoSchema } from '@consort/engine/providers';
import { z } from 'zod/v4';

export const API_VERSION = 1;

/** The body of every 4xx and 5xx answer under `/v1`. */
export const errorBodySchema = z.object({
  error: z.object({ code: z.enum(FAULT_CODES), message: z.string() }),
});

export const serverInfoSchema = z.object({
  name: z.string(),
  version: z.string(),
  apiVersion: z.number().int(),
  /** The providers that the server has its own access to. */
  providers: z.array(z.string()),
});

export const modelListSchema = z.object({ models: z.array(modelInfoSchema) });

export type ServerInfo = z.infer<typeof serverInfoSchema>;
