import type { Feature } from '@/services/lifecycle';

import { corrections } from './corrections';
import { providerKeys, readKey, useLostSecrets } from './keys';

function findLostSecrets(): void {
  useLostSecrets.setState({}, true);
  // A keychain that cannot be read now has lost nothing. It is read again when the key is used.
  void Promise.allSettled(providerKeys.all().map(readKey));
}

export const providersFeature: Feature = {
  records: [providerKeys, corrections],
  afterLoad: findLostSecrets,
  afterRestore: findLostSecrets,
};
