import { createContext } from 'react';

import type { References } from '../../model/markdown/parser';

/** A reply's own text, an agent's smaller text inside a card, or the muted text of reasoning. */
export type Voice = 'main' | 'compact' | 'quiet';

export const VoiceContext = createContext<Voice>('main');

/** Whether the markdown is on a filled surface, such as the user's bubble. */
export const FilledSurfaceContext = createContext(false);

export const ReferencesContext = createContext<References>({});
