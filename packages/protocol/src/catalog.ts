import { z } from 'zod/v4';

export const skillSchema = z.object({ name: z.string(), description: z.string() });

const bundleSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A semantic version. A bundle that states none has `0.0.0+<hash of its content>`. */
  version: z.string(),
  description: z.string(),
  /** What the agent will get. `tools` is null where it gets all of a server's tools. */
  toolServers: z.array(z.object({ name: z.string(), tools: z.array(z.string()).nullable() })),
  skills: z.array(skillSchema),
});

export const catalogSchema = z.object({
  bundles: z.array(bundleSchema),
  skipped: z.array(z.object({ path: z.string(), reason: z.string() })),
});

export type Bundle = z.infer<typeof bundleSchema>;
export type Catalog = z.infer<typeof catalogSchema>;
