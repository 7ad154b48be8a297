import { z } from 'zod/v4';

import { platform } from './platform/current';
import { database } from './storage/database';
import { parseRecord } from './storage/lines';
import { takeTurns } from './take-turns';

/** The keychain cannot list its entries and can outlive the app, so it holds its own index. */
const INDEX = 'consort.index';
const indexSchema = z.array(z.string());
const secretSchema = z.object({ origin: z.string(), value: z.string() });

/** Entry names may hold only letters, digits and `._-`. */
const entryOf = (name: string) =>
  `consort.secret.${name.replace(/[^a-z\d.-]/gi, (other) => `_${other.charCodeAt(0)}_`)}`;
const inTurn = takeTurns();

async function readIndex(): Promise<string[]> {
  return parseRecord(await platform().keychain.get(INDEX), indexSchema) ?? [];
}

export function saveSecret(name: string, address: string, value: string): Promise<void> {
  return inTurn(async () => {
    const { keychain } = platform();
    // A launch that finds storage empty wipes the keychain.
    await database().markInUse();
    const names = await readIndex();
    if (!names.includes(name)) await keychain.set(INDEX, JSON.stringify([...names, name]));
    await keychain.set(entryOf(name), JSON.stringify({ origin: new URL(address).origin, value }));
  });
}

/** Null when the secret is gone, or was saved for another origin than this address has. */
export async function readSecret(name: string, address: string): Promise<string | null> {
  const secret = parseRecord(await platform().keychain.get(entryOf(name)), secretSchema);
  return secret && secret.origin === new URL(address).origin ? secret.value : null;
}

function removeWhere(goes: (name: string) => boolean): Promise<void> {
  return inTurn(async () => {
    const { keychain } = platform();
    const names = await readIndex();
    for (const name of names.filter(goes)) await keychain.remove(entryOf(name));
    const left = names.filter((name) => !goes(name));
    await (left.length > 0 ? keychain.set(INDEX, JSON.stringify(left)) : keychain.remove(INDEX));
  });
}

export const removeSecret = (name: string) => removeWhere((other) => other === name);

export const removeAllSecrets = () => removeWhere(() => true);
