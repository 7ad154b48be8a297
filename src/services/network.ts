import { Fault } from '@consort/engine/core';
import { isHomeHost, type Fetch } from '@consort/engine/net';
import { onlineManager } from '@tanstack/react-query';

import { platform } from './platform/current';

/** Matches iOS's description of NSURLErrorNotConnectedToInternet in each of the app's languages. */
const NOT_CONNECTED_MESSAGE = /internet connection|conexión a internet|互联网/i;

/** iOS reports a denied Local Network permission as a missing internet connection. */
function isLocalNetworkDenial(error: unknown, input: string | URL | Request): boolean {
  if (!isOnline() || !NOT_CONNECTED_MESSAGE.test(String(error))) return false;
  return isHomeHost(new URL(input instanceof Request ? input.url : input).hostname);
}

export const appFetch: Fetch = async (input, init) => {
  const { fetch } = platform();
  try {
    return await fetch(input, init);
  } catch (error) {
    throw isLocalNetworkDenial(error, input) ? new Fault('local_network_denied') : error;
  }
};

/** There is a network interface. It may reach a home server and still have no internet. */
export const isOnline = (): boolean => onlineManager.isOnline();
