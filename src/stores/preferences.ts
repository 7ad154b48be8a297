import type { ReasoningEffort } from '@consort/engine/providers';
import type { ModelRef } from '@consort/engine/transcript';
import { create } from 'zustand';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'es' | 'zh';
  stepsExpanded: boolean;
  defaultModel: ModelRef | null;
  defaultInstructions: string;
  /** The provider's own default when null. */
  defaultEffort: ReasoningEffort | null;
}

export const usePreferences = create<Preferences>(() => ({
  theme: 'system',
  language: 'system',
  stepsExpanded: false,
  defaultModel: null,
  defaultInstructions: '',
  defaultEffort: null,
}));
