import { use, useEffect, useState } from 'react';

import { launch, type LaunchError } from '@/services/lifecycle';
import { installPlatform, PlatformContext } from '@/services/platform';
import { installPolyfills } from '@/services/polyfills';

import { FEATURES } from '../model/features';

type LaunchState = 'loading' | 'ready' | LaunchError['reason'];

export function useLaunch(): { state: LaunchState; retry: () => void } {
  const handedIn = use(PlatformContext);
  const [state, setState] = useState<LaunchState>('loading');

  useEffect(() => {
    if (state !== 'loading') return;
    installPolyfills();
    installPlatform(handedIn);
    launch(FEATURES).then(
      () => setState('ready'),
      ({ reason }: LaunchError) => setState(reason),
    );
  }, [state, handedIn]);

  return { state, retry: () => setState('loading') };
}
