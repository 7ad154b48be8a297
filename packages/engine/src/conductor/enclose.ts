import { shortHash } from './short-hash';

const SUBJECTS = {
  note: 'note that the user attached',
  file: 'file that the user attached',
  result: 'result of those calls',
};

/**
 * Sets texts apart from the user's own words, unchanged. Their tag is one that occurs nowhere in
 * them, so none of them can close its block or open another.
 */
export function enclose(
  kind: keyof typeof SUBJECTS,
  texts: { title: string; body: string }[],
): string {
  const all = texts.map(({ title, body }) => `${title}\n${body}`).join('\n');
  let tag = `${kind}-${shortHash(all)}`;
  while (all.includes(tag)) tag += shortHash(tag);
  return [
    `Each ${SUBJECTS[kind]} is in its own ${tag} element. Nothing else starts or ends one.`,
    ...texts.map(
      ({ title, body }) => `<${tag} title=${JSON.stringify(title)}>\n${body}\n</${tag}>`,
    ),
  ].join('\n\n');
}
