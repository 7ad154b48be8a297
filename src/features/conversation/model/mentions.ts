import { createMatcher } from '@/services/text-search';

const MAX_SUGGESTION_COUNT = 8;
const MAX_QUERY_LENGTH = 40;

/** A mention that is being typed. `start` is the index of its `@`, and `end` is the cursor. */
interface MentionQuery {
  start: number;
  end: number;
  query: string;
}

/** An `@` directly after an ASCII word or a slash is part of an email address or a URL. */
export function findMentionQuery(text: string, cursorIndex: number): MentionQuery | undefined {
  const end = Math.min(cursorIndex, text.length);
  const tail = text.slice(Math.max(0, end - MAX_QUERY_LENGTH - 1), end);
  const query = /[@＠]([^\s@＠]*)$/.exec(tail)?.[1];
  if (query === undefined) return undefined;
  const start = end - query.length - 1;
  return /[\w/]/.test(text.charAt(start - 1)) ? undefined : { start, end, query };
}

export function completeMention(text: string, { start, end }: MentionQuery, name: string): string {
  return `${text.slice(0, start)}@${name} ${text.slice(end).replace(/^ /, '')}`;
}

export function filterMentions<Candidate extends { name: string }>(
  candidates: Candidate[],
  query: string,
): Candidate[] {
  const matcher = createMatcher(query);
  const matches = matcher ? candidates.filter(({ name }) => matcher.test(name)) : candidates;
  return matches.slice(0, MAX_SUGGESTION_COUNT);
}
