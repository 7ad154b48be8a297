import { shortHash } from './short-hash';

/**
 * Wraps each text, unchanged, in an element. The tag occurs in none of `texts`, in any letter case,
 * so no title or body can close its element or open another.
 */
export function encloseTexts(
  kind: 'note' | 'file',
  texts: { title: string; body: string }[],
): string {
  const allText = texts
    .map(({ title, body }) => `${title}\n${body}`)
    .join('\n')
    .toLowerCase();
  let tag = `${kind}-${shortHash(allText)}`;
  while (allText.includes(tag)) tag += shortHash(tag);
  return [
    `Each ${kind} that the user attached is in its own ${tag} element. Nothing else starts or ends one.`,
    ...texts.map(
      ({ title, body }) => `<${tag} title=${JSON.stringify(title)}>\n${body}\n</${tag}>`,
    ),
  ].join('\n\n');
}
