import { A2A_PROTOCOL_VERSION } from '@a2a-js/sdk';

import type { HostedAgent, RemoteAgent } from '../agents';

export const LEGACY_VERSION = '0.3';

const HOSTED_MODES = {
  defaultInputModes: ['text/plain', 'text/markdown', 'application/json'],
  defaultOutputModes: ['text/markdown', 'text/plain'],
};
/** A relay passes on parts of every kind. */
const RELAYED_MODES = {
  defaultInputModes: ['text/plain', '*/*'],
  defaultOutputModes: ['text/plain', '*/*'],
};

/** An agent's card, as JSON in the form of the version that the client speaks. */
export function cardOf(agent: HostedAgent | RemoteAgent, url: string, version: string) {
  const { name, description } = agent;
  const skills = agent.skills.length > 0 ? agent.skills : [{ name, description }];
  const shared = {
    name,
    description,
    version: agent.version,
    supportedInterfaces: [A2A_PROTOCOL_VERSION, LEGACY_VERSION].map((protocolVersion) => ({
      url,
      protocolBinding: 'JSONRPC',
      protocolVersion,
    })),
    capabilities: {
      streaming: agent.kind === 'hosted' || agent.streaming,
      pushNotifications: false,
    },
    ...(agent.kind === 'hosted' ? HOSTED_MODES : RELAYED_MODES),
    skills: skills.map((skill) => ({ id: skill.name, ...skill, tags: [skill.name] })),
  };
  if (version === LEGACY_VERSION) {
    return {
      ...shared,
      url,
      protocolVersion: '0.3.0',
      preferredTransport: 'JSONRPC',
      securitySchemes: { token: { type: 'http', scheme: 'Bearer' } },
      security: [{ token: [] }],
    };
  }
  return {
    ...shared,
    securitySchemes: { token: { httpAuthSecurityScheme: { scheme: 'Bearer' } } },
    securityRequirements: [{ schemes: { token: { list: [] } } }],
  };
}
