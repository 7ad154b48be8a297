import type { Message, Step } from './records';

export type Segment =
  { type: 'text'; key: string; text: string } | { type: 'steps'; key: string; steps: Step[] };

export const isCall = (step: Step): boolean =>
  step.type === 'tool_call' || step.type === 'delegate';

/** A reply in reading order: each round's reasoning, then its text, then its calls. */
export function segmentsOf({ content, rounds, steps }: Message): Segment[] {
  const segments: Segment[] = [];
  let read = 0;
  const readTo = (offset: number) => {
    const text = content.slice(read, offset);
    if (!/\S/.test(text)) return;
    segments.push({ type: 'text', key: `text-${String(read)}`, text });
    read = offset;
  };
  for (const step of steps) {
    const round = rounds[step.round];
    if (round)
      readTo(step.type === 'reasoning' ? round.textStart : (round.textEnd ?? content.length));
    const last = segments.at(-1);
    if (last?.type === 'steps') last.steps.push(step);
    else segments.push({ type: 'steps', key: step.id, steps: [step] });
  }
  readTo(content.length);
  return segments;
}

/** The text that follows a reply's last call, without the plans that came before. */
export function answerOf({ content, rounds, steps }: Message): string {
  const lastCall = steps.findLast(isCall);
  const round = lastCall && rounds[lastCall.round];
  return round ? content.slice(round.textEnd ?? content.length).trimStart() : content;
}
