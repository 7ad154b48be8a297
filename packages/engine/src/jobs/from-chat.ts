import { isJsonObject } from '../core';
import { isCall, type Message, type Step } from '../transcript';
import type { JobStep } from './definition';
import { escapePlaceholders, mapTexts } from './placeholders';

export interface JobDraft {
  prompt: string;
  /** The user's other messages, to offer for the prompt. */
  laterPrompts: string[];
  steps: JobStep[];
  noteIds: string[];
}

function jobStepsOf(step: Step): JobStep[] {
  if (!isCall(step) || step.status !== 'ok' || !step.targetId || !isJsonObject(step.input))
    return [];
  return [
    {
      targetType: step.type === 'delegate' ? 'agent' : 'tool',
      targetId: step.targetId,
      args: mapTexts(step.input, escapePlaceholders),
    },
  ];
}

/** A chat's own calls as a job, leaving out those inside a sub-thread. `messages`: oldest first. */
export function jobFromChat(messages: Message[]): JobDraft {
  const requests = messages.filter(({ role }) => role === 'user');
  const [prompt = '', ...laterPrompts] = requests
    .map(({ content }) => escapePlaceholders(content))
    .filter((text) => text.trim());
  return {
    prompt,
    laterPrompts,
    steps: messages
      .filter(({ role }) => role === 'assistant')
      .flatMap(({ steps }) => steps.flatMap(jobStepsOf)),
    noteIds: [...new Set(requests.flatMap(({ notes }) => notes.map(({ id }) => id)))],
  };
}
