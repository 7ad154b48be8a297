import { z } from 'zod/v4';

import { jsonObjectSchema } from '../core';

export const toolDefinitionSchema = z.object({
  name: z.string(),
  title: z.string().optional(),
  description: z.string(),
  inputSchema: jsonObjectSchema,
  annotations: z
    .object({ readOnlyHint: z.boolean().optional(), openWorldHint: z.boolean().optional() })
    .optional(),
});

export type ToolDefinition = z.infer<typeof toolDefinitionSchema>;

/** Only a tool that can neither change anything nor send anything elsewhere runs unasked. */
export function toolNeedsApproval({ annotations }: Pick<ToolDefinition, 'annotations'>): boolean {
  return !(annotations?.readOnlyHint === true && annotations.openWorldHint === false);
}
