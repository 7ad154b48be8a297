import { isJsonObject, nestsTooDeep, type Json } from '@consort/engine/core';
import {
  isCall,
  outputText,
  RESULT_LIMIT,
  type OutputPart,
  type Step,
} from '@consort/engine/transcript';

const PREVIEW_LENGTH = 160;
/** Characters that show nothing, or that reorder those around them. */
const INVISIBLE_CHARACTER =
  /[\u200B\u2060-\u2064\u2066-\u2069\u202A-\u202E\uFEFF\u{E0000}-\u{E007F}]/gu;

export type FilePart = Extract<OutputPart, { type: 'file' }>;

interface ReadableValue {
  text: string;
  /** It is JSON, and not words. */
  structured: boolean;
}

function readable(value: Json): ReadableValue {
  if (typeof value === 'string') return { text: value || '""', structured: false };
  return { text: JSON.stringify(value, null, 2), structured: typeof value === 'object' };
}

/** Lists the arguments in `input`, with invisible characters escaped so that an approval sees them. */
export function getArguments(input: Json): (ReadableValue & { name: string })[] {
  const escapeInvisible = (text: string) =>
    text.replace(
      INVISIBLE_CHARACTER,
      (character) => `\\u{${character.codePointAt(0)?.toString(16)}}`,
    );
  const entries = isJsonObject(input)
    ? Object.entries(input)
    : input === null
      ? []
      : [['', input] as const];
  return entries.map(([name, value]) => {
    const { text, structured } = readable(value);
    return { name: escapeInvisible(name), text: escapeInvisible(text), structured };
  });
}

/** Tools often answer with JSON on one line. It is indented only if that changes no value in it. */
function readableText(text: string): ReadableValue {
  if (!/^\s*[[{]/.test(text)) return { text, structured: false };
  try {
    const value = JSON.parse(text) as Json;
    return !nestsTooDeep(value) && JSON.stringify(value) === text.trim()
      ? readable(value)
      : { text, structured: true };
  } catch {
    return { text, structured: false };
  }
}

/** The text and data of a result, less what its agent has already said in the sub-thread. */
export function resultsOf({ output, thread }: Step): ReadableValue[] {
  return (output ?? []).flatMap((part) => {
    if (part.type === 'data') return readable(part.data);
    if (part.type === 'file' || !part.text.trim()) return [];
    return thread?.messages.some(({ content }) => content.includes(part.text.trim()))
      ? []
      : readableText(part.text);
  });
}

export const filesOf = ({ output }: Step): FilePart[] =>
  (output ?? []).filter((part) => part.type === 'file');

/** The length of a result that was too long for the model to get whole. */
export function lengthIfCut(step: Step): number | undefined {
  const { length } = outputText(step.output);
  return isCall(step) && length > RESULT_LIMIT ? length : undefined;
}

/** One line about a closed step: its arguments, or its reasoning, of which the newest while it runs. */
export function previewOf(step: Step): string {
  const oneLine = (text: string) => text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ').trim();
  if (isCall(step))
    return oneLine(
      getArguments(step.input)
        .map(({ text }) => oneLine(text))
        .join(', '),
    );
  const text = outputText(step.output).trim();
  const start = step.status === 'running' ? text.lastIndexOf('\n') + 1 : 0;
  return oneLine(text.slice(start)).replace(/[*#`]/g, '');
}

/** The time during which any step was under way. A pause before a resume does not count. */
export function workingTime(steps: Step[], now: number): number {
  let total = 0;
  let counted = 0;
  for (const { startedAt, endedAt, awaitingApproval } of [...steps].sort(
    (a, b) => a.startedAt - b.startedAt,
  )) {
    const end = awaitingApproval ? startedAt : (endedAt ?? now);
    total += Math.max(0, end - Math.max(startedAt, counted));
    counted = Math.max(counted, end);
  }
  return total;
}
