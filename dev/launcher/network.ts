import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

export function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((found) => found ?? []);
  const [outward] = addresses.filter(({ family, internal }) => family === 'IPv4' && !internal);
  // Expo's own setting, for a computer that is on several networks.
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? outward?.address;
  if (!address) throw new Error('--lan needs a network, and this computer is on none.');
  return address;
}

export async function requireFreePort(port: number, host: string, purpose: string): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is taken, and ${purpose} needs it. Stop the program that uses it.`,
    );
  });
  await once(probe.close(), 'close');
}
