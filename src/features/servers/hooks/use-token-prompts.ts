import { useEffect } from 'react';

import { refusals } from '../model/call-server';
import { askForToken } from '../model/token-dialog';

/** Prompts when a server starts to refuse its token, wherever in the app the call was made. */
export function useTokenPrompts(): void {
  useEffect(
    () =>
      refusals.subscribe((now, before) => {
        for (const [serverId, refused] of Object.entries(now)) {
          if (refused && !before[serverId]) void askForToken(serverId);
        }
      }),
    [],
  );
}
