import { z } from 'zod/v4';

export const noteSchema = z.object({
  id: z.string(),
  folderId: z.string().nullable(),
  title: z.string(),
  /** Markdown. */
  body: z.string(),
  updatedAt: z.number(),
});

export type Note = z.infer<typeof noteSchema>;
