/** Two servers can use the same ids, so on the phone each carries its server's. */
export const scopedId = (serverId: string, idOnServer: string): string =>
  `${serverId}:${idOnServer}`;

export function splitId(id: string): { serverId: string; idOnServer: string } {
  const [serverId = '', ...rest] = id.split(':');
  return { serverId, idOnServer: rest.join(':') };
}

export const serverKey = (serverId: string, ...topic: string[]) => ['server', serverId, ...topic];
