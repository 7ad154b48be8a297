const DEFAULT_SNIPPET_LENGTH = 140;
/** Source characters read for each character of a snippet, to allow for markdown syntax. */
const SOURCE_LENGTH_FACTOR = 5;

/** Converts `markdown` to a single line of text without markdown syntax. */
export function stripMarkdown(markdown: string): string {
  return markdown
    .replace(/^ *(?:```|~~~).*$|^[ |:-]{3,}$/gm, '') // Fences, rules and table separators.
    .replace(/^ *(?:#{1,6} |> ?|[-*+] (?:\[[ x]\] )?)+/gm, '') // Heading, quote and list markers.
    .replace(/!?\[([^[\]]*)\]\([^()]*\)/g, '$1') // Links and images.
    .replace(/\*\*|~~|`/g, '') // Bold, strikethrough and inline code.
    .replace(/(^|\s)([*_])(\S[^*_\n]*)\2(?!\w)/g, '$1$3') // Italics.
    .replace(/^\|.*/gm, (tableRow) => tableRow.replaceAll('|', ' '))
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the first `maxLength` characters of `markdown` as plain text, cut at a word boundary. */
export function createSnippet(markdown: string, maxLength = DEFAULT_SNIPPET_LENGTH): string {
  const characters = [...stripMarkdown(markdown.slice(0, maxLength * SOURCE_LENGTH_FACTOR))];
  if (characters.length <= maxLength) return characters.join('');
  const truncated = characters.slice(0, maxLength).join('');
  return `${truncated.replace(/[ ,;:]+\S{0,15}$/, '')}…`;
}
