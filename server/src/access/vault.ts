import { createCipheriv, createDecipheriv, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';

import { Fault } from '@consort/engine/core';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts the credentials that the database holds. */
export interface Vault {
  seal(secret: string): string;
  open(sealed: string): string;
}

async function loadKeyFile(path: string): Promise<string> {
  if (!existsSync(path)) {
    // A link appears whole or not at all, so replicas that start together agree on one key.
    const temporaryPath = `${path}.${randomUUID()}`;
    await writeFile(temporaryPath, `${randomBytes(32).toString('base64url')}\n`, { mode: 0o600 });
    await link(temporaryPath, path)
      .catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'EEXIST') throw error;
      })
      .finally(() => rm(temporaryPath));
  }
  const key = (await readFile(path, 'utf8')).trim();
  if (!key) throw new Fault('invalid', `${path} is empty. Restore it, or delete it for a new key.`);
  return key;
}

export async function openVault(configured: string | undefined, keyFile: string): Promise<Vault> {
  const material = configured ?? (await loadKeyFile(keyFile));
  const key = Buffer.from(hkdfSync('sha256', material, '', 'consort credentials', 32));
  return {
    seal(secret) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, key, nonce);
      const parts = [nonce, cipher.update(secret), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(parts).toString('base64');
    },
    open(sealed) {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      try {
        const secret = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
        return Buffer.concat([secret, decipher.final()]).toString();
      } catch {
        throw new Fault(
          'key_missing',
          'Its token was saved under another CONSORT_SECRET_KEY. Restore that key or enter the token again.',
        );
      }
    },
  };
}
