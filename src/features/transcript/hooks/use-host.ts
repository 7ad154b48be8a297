import type { Message, ModelRef, Step } from '@consort/engine/transcript';
import { createContext, use, type ComponentType } from 'react';

export type ApprovalAnswer = 'once' | 'always' | 'deny';

type Slot = ComponentType<{ message: Message }>;

/** What a screen adds to the transcript that it shows. */
export interface TranscriptHost {
  /** Without it, a call that waits for approval cannot be answered here. */
  onApproval?: (step: Step, answer: ApprovalAnswer) => unknown;
  modelName?: (model: ModelRef) => string;
  /** In dollars. By default, what the provider reported. */
  costOf?: (message: Message) => number | undefined;
  /** Icon buttons beside Copy. */
  Actions?: Slot;
  /** Buttons in the notice of a reply that did not end in an answer. */
  Remedy?: Slot;
  /** Whatever follows a message that has ended. */
  After?: Slot;
}

export const NO_HOST: TranscriptHost = {};

export const HostContext = createContext(NO_HOST);

export const useHost = (): TranscriptHost => use(HostContext);
