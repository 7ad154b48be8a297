import { cleanSecret, parseAddress, type Address, type AddressProblem } from '@consort/engine/net';
import { z } from 'zod/v4';

import { i18n } from '@/i18n';

const NAME_LIMIT = 80;

/** The typed text stays out of the issue, since it may be a secret. */
function refuse(context: z.RefinementCtx, message: string): never {
  context.issues.push({ code: 'custom', message, input: undefined });
  return z.NEVER;
}

export function addressField<Parsed extends Address>(
  parse: (typed: string) => Parsed | { problem: AddressProblem },
) {
  return z.string().transform((typed, context) => {
    const address = parse(typed);
    return 'problem' in address
      ? refuse(context, i18n.t(`address.${address.problem}`, { ns: 'access' }))
      : address;
  });
}

/** A saved secret goes on being used only while the typed address stays at its origin. */
export function sameOrigin(typed: string, savedUrl: string | null | undefined): boolean {
  const address = parseAddress(typed);
  return (
    !!savedUrl &&
    'baseUrl' in address &&
    new URL(address.baseUrl).origin === new URL(savedUrl).origin
  );
}

export const nameField = z.string().trim().max(NAME_LIMIT);

export const optionalSecretField = z.string().transform((typed, context) => {
  const cleaned = cleanSecret(typed);
  if ('secret' in cleaned) return cleaned.secret;
  if (cleaned.problem === 'empty') return null;
  return refuse(context, i18n.t(`secret.${cleaned.problem}`, { ns: 'access' }));
});

export const secretField = optionalSecretField.transform(
  (secret, context) => secret ?? refuse(context, i18n.t('required', { ns: 'access' })),
);

/** Words the length rules of any schema, so that a form can use the server's own. */
export const lengthErrors: z.core.$ZodErrorMap = (issue) =>
  issue.code === 'too_big'
    ? i18n.t(issue.origin === 'array' ? 'tooMany' : 'tooLong', {
        ns: 'access',
        limit: issue.maximum,
      })
    : i18n.t('required', { ns: 'access' });
