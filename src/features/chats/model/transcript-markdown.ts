import { outputText, segmentsOf, type Message, type Step } from '@consort/engine/transcript';

import { describeFault, formatDate, i18n } from '@/i18n';

const t = i18n.getFixedT(null, 'chats', 'markdown');

const paragraphs = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join('\n\n');

const quoted = (text: string) => text.replace(/^(?=.)/gm, '> ').replace(/^$/gm, '>');

/** A name or title as text, whatever markdown it holds. */
const literal = (text: string) => text.replace(/\s+/g, ' ').replace(/[\\`*[\]<>]|\b_|_\b/g, '\\$&');

function fenced(text: string, language = ''): string {
  const longest = (text.match(/`{3,}/g) ?? []).reduce((most, run) => Math.max(most, run.length), 2);
  const fence = '`'.repeat(longest + 1);
  return text && `${fence}${language}\n${text}\n${fence}`;
}

/** A reply that broke off inside a code block would otherwise swallow all that follows it. */
function withFenceClosed(text: string): string {
  let open = '';
  for (const [, fence = '', rest] of text.matchAll(/^(`{3,}|~{3,})([^`\n]*)$/gm)) {
    if (!open) open = fence;
    else if (fence.startsWith(open) && !rest?.trim()) open = '';
  }
  return open ? `${text}\n${open}` : text;
}

function stepMarkdown({ type, name = '', input, output, status, thread }: Step): string {
  const heading = `**${t(type, { name: literal(name) }).trim()}**`;
  const result = outputText(output);
  if (type === 'reasoning') return quoted(paragraphs(heading, result));
  return quoted(
    paragraphs(
      status === 'failed' ? `${heading} (${t('failed')})` : heading,
      input !== null && fenced(JSON.stringify(input, null, 2), 'json'),
      ...(thread?.messages ?? []).map(bodyMarkdown),
      fenced(result),
    ),
  );
}

function bodyMarkdown(message: Message): string {
  const { notes, attachments, refusal, fault, endReason } = message;
  const isCut = endReason && !['answered', 'refused', 'error'].includes(endReason);
  return paragraphs(
    ...notes.map(({ title, body }) =>
      quoted(paragraphs(`**${t('note', { name: literal(title) })}**`, body)),
    ),
    ...attachments.map(({ name }) => `*${t('attachment', { name: literal(name) })}*`),
    ...segmentsOf(message).flatMap((segment) =>
      segment.type === 'text'
        ? withFenceClosed(segment.text.trim())
        : segment.steps.map(stepMarkdown),
    ),
    refusal,
    fault ? `*${describeFault(fault).title}*` : isCut && `*${t('unfinished')}*`,
  );
}

/** A chat or run as a document, with its steps and sub-threads as quotations. */
export function transcriptMarkdown(title: string, messages: Message[]): string {
  const turns = messages.map((message) => {
    const author = message.role === 'user' ? t('you') : (message.model?.modelId ?? t('assistant'));
    const heading = `## ${literal(author)} · ${formatDate(message.createdAt, 'dateTime')}`;
    return paragraphs(heading, bodyMarkdown(message));
  });
  return `${[`# ${literal(title)}`, ...turns].join('\n\n')}\n`;
}
