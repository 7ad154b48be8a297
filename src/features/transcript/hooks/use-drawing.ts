import { useEffect, useMemo } from 'react';
import { create } from 'zustand';

import type { Drawing, typeset } from '../model/markdown/typeset';

const useTypesetter = create<{ typeset?: typeof typeset }>(() => ({}));

/** A formula's drawing. MathJax is large, so the first formula is what loads it. */
export function useDrawing(tex: string, display: boolean): Drawing | undefined {
  const draw = useTypesetter((state) => state.typeset);

  useEffect(() => {
    if (draw) return;
    import('../model/markdown/typeset').then(
      (loaded) => useTypesetter.setState({ typeset: loaded.typeset }),
      // The formula stays readable as TeX, and the next one tries again.
      () => undefined,
    );
  }, [draw]);

  return useMemo(() => draw?.(tex, display), [draw, tex, display]);
}
