import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { Fault } from '@consort/engine/core';
import { parse } from 'dotenv';

import { messageOf } from '../problems';
import { textOf } from '../text-file';

/** dotenv truncates `KEY=ab#cd` to `ab`, where a shell and Docker Compose keep the whole value. */
const UNQUOTED_VALUE_WITH_HASH = /^([^=#\n]+=[ \t]*)([^\s'"`#]+#[^\s']*)(?=\s|$)/gm;

export function readEnvFile(path: string): Record<string, string> {
  try {
    return parse(textOf(readFileSync(path)).replace(UNQUOTED_VALUE_WITH_HASH, "$1'$2'"));
  } catch (error) {
    throw new Fault('invalid', `${basename(path)} cannot be read. ${messageOf(error)}`);
  }
}
