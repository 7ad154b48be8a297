import type { Feature } from '@/services/lifecycle';
import type { Platform } from '@/services/platform';
import { preferencesFeature } from '@/stores/preferences';

import { MemoryPhone } from '../../dev/memory';

/** Launches the given features, and the preferences, on a new phone that lives in memory. */
export async function startApp(features: Feature[], handedIn?: Partial<Platform>) {
  const phone = new MemoryPhone([...new Set([preferencesFeature, ...features])], handedIn);
  await phone.restart();
  return phone;
}
