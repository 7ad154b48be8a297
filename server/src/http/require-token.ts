import { setTimeout as sleep } from 'node:timers/promises';

import type { MiddlewareHandler } from 'hono';

import type { AccessToken } from '../access';
import { refuse } from './errors';

const FREE_GUESSES = 10;
const DELAY_STEP_MS = 100;
const LONGEST_DELAY_MS = 2000;
const FORGET_AFTER_MS = 60_000;

function delayAfter(guesses: number): number {
  return Math.min(Math.max(guesses - FREE_GUESSES, 0) * DELAY_STEP_MS, LONGEST_DELAY_MS);
}

/**
 * Only refusals are slowed, so no amount of guessing keeps the owner out. That also lets one count
 * serve for every caller, which changing address or hiding behind a proxy cannot reset.
 */
export function requireToken(token: AccessToken): MiddlewareHandler {
  let guesses = 0;
  let lastGuessAt = 0;
  return async (c, next) => {
    const offered = /^Bearer +(.+)/i.exec(c.req.header('authorization') ?? '')?.[1];
    if (offered && token.matches(offered)) return next();
    if (offered) {
      guesses = Date.now() - lastGuessAt > FORGET_AFTER_MS ? 1 : guesses + 1;
      lastGuessAt = Date.now();
      await sleep(delayAfter(guesses));
    }
    c.header('www-authenticate', 'Bearer');
    return refuse(c, 401, 'unauthorized', `The access token is ${offered ? 'wrong' : 'missing'}.`);
  };
}
