import { z } from 'zod/v4';

import { lenientNumber, lenientString, makeLenient } from './lenient-schemas';

const webPageSchema = z.object({ title: lenientString, url: lenientString });

export const citationMetadataSchema = z.object({
  citations: makeLenient(
    z.array(z.object({ start_ix: lenientNumber, metadata: makeLenient(webPageSchema) })),
  ),
  content_references: makeLenient(
    z.array(
      webPageSchema.extend({
        matched_text: lenientString,
        items: makeLenient(z.array(webPageSchema)),
      }),
    ),
  ),
});

/** Matches `【4†source】`, or a span between the private-use characters U+E200 and U+E201. */
const MARKER_PATTERN = /【\d[\d:]*†[^【】]*】|\ue200[^\ue200\ue201]*\ue201/g;
const DELIMITER_PATTERN = /[\ue200-\ue206]/g;
/** Captures the display text of a marker such as `entity["city","Paris"]`. */
const ENTITY_PATTERN = /^\ue200\w*entity\ue202\["[^"]*",\s*"([^"]*)"/;

/** Returns a parenthesized list of markdown links, or '' if no page has an HTTP URL. */
function formatLinks(pages: z.infer<typeof webPageSchema>[]): string {
  const links = pages.flatMap(({ title, url = '' }) => {
    const host = /^https?:\/\/([^/?#]+)/.exec(url)?.[1];
    if (!host) return [];
    const label = (title || host).replace(/\s+/g, ' ').replace(/[\\[\]*`<]/g, '\\$&');
    const destination = url.replace(/[\s<>\\]/g, encodeURIComponent).replace(/[()]/g, '\\$&');
    return `[${label}](${destination})`;
  });
  return links.length > 0 ? `(${links.join(', ')})` : '';
}

/** Replaces ChatGPT's citation markers in `text` with links, and removes those without a URL. */
export function replaceCitations(
  text: string,
  metadata: z.infer<typeof citationMetadataSchema> = {},
): string {
  const { citations = [], content_references: references = [] } = metadata;
  let previousOffset = 0;
  let codePointOffset = 0;
  // A single pass over the original text, so that no replacement shifts another's offset.
  const linkedText = text.replace(MARKER_PATTERN, (marker: string, offset: number) => {
    // `start_ix` counts code points, while `offset` counts UTF-16 code units.
    codePointOffset += [...text.slice(previousOffset, offset)].length;
    previousOffset = offset;
    const entityText = ENTITY_PATTERN.exec(marker)?.[1];
    if (entityText) return entityText;

    const citation = citations.find(
      ({ start_ix }) => start_ix === codePointOffset || start_ix === offset,
    );
    const reference = references.find(({ matched_text }) => matched_text === marker);
    const links = formatLinks(reference?.items ?? [citation?.metadata ?? reference ?? {}]);
    const needsSpace = links !== '' && /\S/.test(text[offset - 1] ?? '');
    return needsSpace ? ` ${links}` : links;
  });
  return linkedText.replace(DELIMITER_PATTERN, '');
}
