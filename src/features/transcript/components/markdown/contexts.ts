import { createContext } from 'react';

import type { References } from '../../model/markdown/parser';

/** A reply's own text, an agent's smaller text inside a card, or the muted text of reasoning. */
export type Voice = 'main' | 'compact' | 'quiet';

export const VoiceContext = createContext<Voice>('main');

export const ReferencesContext = createContext<References>({});
