import { parseAddress } from '@consort/engine/net';
import { z } from 'zod/v4';

import {
  addressField,
  nameField,
  optionalSecretField,
  sameOrigin,
  secretField,
} from '@/features/access';
import { i18n } from '@/i18n';

import { readPairingLink } from './pairing';
import { servers, type Server } from './records';

export function serverAt(typed: string): Server | undefined {
  const address = parseAddress(typed);
  return 'problem' in address
    ? undefined
    : servers.all().find(({ baseUrl }) => baseUrl === address.baseUrl);
}

/** No server can take another's address, and a saved token does not move to another origin. */
export function serverFormSchema(serverId: string) {
  const present = servers.get(serverId);
  return z
    .object({
      address: addressField(parseAddress),
      token: present ? optionalSecretField : secretField,
      name: nameField,
    })
    .superRefine(({ address, token }, context) => {
      const other = serverAt(address.baseUrl);
      if (other && other.id !== serverId) {
        context.addIssue({
          code: 'custom',
          path: ['address'],
          message: i18n.t('form.duplicate', { ns: 'servers', name: other.name }),
        });
      }
      if (!token && !sameOrigin(address.baseUrl, present?.baseUrl)) {
        context.addIssue({
          code: 'custom',
          path: ['token'],
          message: i18n.t('secretStays', { ns: 'access' }),
        });
      }
    });
}

/** Accepts a token, or a pairing link for the origin of `baseUrl`, whose token it extracts. */
export function createServerTokenSchema(baseUrl: string) {
  return secretField
    .refine(
      (input) => sameOrigin(readPairingLink(input)?.url ?? baseUrl, baseUrl),
      i18n.t('token.otherServer', { ns: 'servers' }),
    )
    .transform((input) => readPairingLink(input)?.token ?? input);
}
