import type { Feature } from '@/services/lifecycle';

import { refusals } from './call-server';
import { recheckServers } from './checks';
import { disconnectAll } from './connections';
import { agents, grants, servers, toolServers } from './records';

export const serversFeature: Feature = {
  records: [servers, agents, toolServers, grants],
  afterLoad() {
    disconnectAll();
    refusals.setState({}, true);
    recheckServers();
  },
  onForeground: recheckServers,
};
