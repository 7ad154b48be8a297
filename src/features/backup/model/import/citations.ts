import { z } from 'zod/v4';

import { optional, optionalText } from './conversation';

const pageSchema = z.object({ title: optionalText, url: optionalText });

export const citationsSchema = z.object({
  citations: optional(
    z.array(z.object({ start_ix: optional(z.number()), metadata: optional(pageSchema) })),
  ),
  content_references: optional(
    z.array(
      pageSchema.extend({ matched_text: optionalText, items: optional(z.array(pageSchema)) }),
    ),
  ),
});

/** `【4†source】`, or a run that private-use characters open and close. */
const MARKER = /【\d[\d:]*†[^【】]*】|\ue200[^\ue200\ue201]*\ue201/g;
const STRAY_MARKS = /[\ue200-\ue206]/g;
/** A marker that stands for a word of the sentence, such as `entity["city","Paris"]`. */
const ENTITY = /^\ue200\w*entity\ue202\["[^"]*",\s*"([^"]*)"/;

function linksTo(pages: z.infer<typeof pageSchema>[]): string {
  const links = pages.flatMap(({ title, url = '' }) => {
    const host = /^https?:\/\/([^/?#]+)/.exec(url)?.[1];
    if (!host) return [];
    const label = (title || host).replace(/\s+/g, ' ').replace(/[\\[\]*`<]/g, '\\$&');
    const target = url.replace(/[\s()<>]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
    return `[${label}](${target})`;
  });
  return links.length > 0 ? `(${links.join(', ')})` : '';
}

/** Turns ChatGPT's citation markers into links, and drops those that lead nowhere. */
export function withLinks(text: string, sources: z.infer<typeof citationsSchema> = {}): string {
  const { citations = [], content_references: references = [] } = sources;
  // One pass over the original text, so that no replacement moves another's offset.
  const linked = text.replace(MARKER, (marker: string, offset: number) => {
    const entity = ENTITY.exec(marker)?.[1];
    if (entity) return entity;
    // The offsets come from Python, which counts an emoji once.
    const counted = citations.length > 0 ? [...text.slice(0, offset)].length : offset;
    const cited = citations.find(({ start_ix }) => start_ix === counted || start_ix === offset);
    const reference = references.find(({ matched_text }) => matched_text === marker);
    const links = linksTo(reference?.items ?? [cited?.metadata ?? reference ?? {}]);
    return links && /\S/.test(text[offset - 1] ?? '') ? ` ${links}` : links;
  });
  return linked.replace(STRAY_MARKS, '');
}
