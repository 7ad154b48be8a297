import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback relay in front of PostgreSQL, so that a test can take the database away. */
export async function relayDatabase(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const open = new Set<Socket>();
  let isCut = false;
  const relay = createServer({ noDelay: true }, (client) => {
    if (isCut) return client.destroy();
    open.add(client);
    const database = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(client, database, client, () => open.delete(client));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  const cut = () => {
    isCut = true;
    for (const socket of open) socket.destroy();
  };
  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    cut,
    restore: () => void (isCut = false),
    async close() {
      cut();
      await once(relay.close(), 'close');
    },
  };
}
