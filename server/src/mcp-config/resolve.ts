import { existsSync, readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { basename, resolve, sep } from 'node:path';

import { Fault } from '@consort/engine/core';
import { getDefaultEnvironment } from '@modelcontextprotocol/client/stdio';
import { parse as parseEnv } from 'dotenv';

import type { Home } from '../home';
import { messageOf } from '../problems';
import { textOf } from '../text-file';
import type { Launch } from './entries';
import { fillVariables, settingNameOf } from './variables';

/** Local model servers take placeholder keys such as "ollama", which a tool may share. */
const SHORTEST_REAL_SECRET = 12;

/** Where a tool's own files are, and where it may keep data. */
interface Folders {
  root: string;
  data: string;
}

export interface ResolvedLaunch {
  launch: Launch;
  /** What must be taken out of the tool's own words before they are shown. */
  secrets: string[];
}

export type LaunchResolver = (launch: Launch, folders: Folders) => ResolvedLaunch;

function readEnvFile(path: string): Record<string, string> {
  try {
    return parseEnv(textOf(readFileSync(path)));
  } catch (error) {
    throw new Fault('invalid', `${basename(path)} cannot be read. ${messageOf(error)}`);
  }
}

function placesOf(home: Home, { root, data }: Folders): Map<string, string> {
  return new Map(
    Object.entries({
      ...getDefaultEnvironment(),
      PLUGIN_ROOT: root,
      CLAUDE_PLUGIN_ROOT: root,
      PLUGIN_DATA: data,
      CLAUDE_PLUGIN_DATA: data,
      CONSORT_FILES: home.files,
      workspaceFolder: home.files,
      userHome: homedir(),
      pathSeparator: sep,
      '/': sep,
    }),
  );
}

function fillLaunch(launch: Launch, root: string, fill: (text: string) => string): Launch {
  const fillEach = (values: Record<string, string>) =>
    Object.entries(values).map(([name, value]) => [name, fill(value)] as const);
  if (launch.type === 'broken') return launch;
  if (launch.type !== 'stdio') {
    const headers = Object.fromEntries(fillEach(launch.headers).filter(([, value]) => value));
    return { type: launch.type, url: fill(launch.url), headers };
  }
  return {
    type: 'stdio',
    command: fill(launch.command),
    args: launch.args.map(fill),
    cwd: resolve(root, fill(launch.cwd ?? '.')),
    env: {
      ...(launch.envFile && readEnvFile(resolve(root, fill(launch.envFile)))),
      ...Object.fromEntries(fillEach(launch.env)),
    },
  };
}

function credentialsIn(launch: Launch): string[] {
  if (launch.type === 'broken') return [];
  if (launch.type === 'stdio') return Object.values(launch.env);
  if (!/^https?:\/\//i.test(launch.url) || !URL.canParse(launch.url)) {
    throw new Fault(
      'invalid',
      'Its "url" must be an address that starts with http:// or https://.',
    );
  }
  const headers = Object.values(launch.headers).flatMap((value) => value.split(' ').slice(-1));
  return [...headers, ...new URL(launch.url).searchParams.values()];
}

/** Variables come from `secrets.env` and a few places, and never from the server's environment. */
export function createLaunchResolver(home: Home, ownSecrets: string[]): LaunchResolver {
  const guarded = ownSecrets.filter((secret) => secret.length >= SHORTEST_REAL_SECRET);

  const resolveLaunch: LaunchResolver = (template, folders) => {
    const places = placesOf(home, folders);
    const missing = new Set<string>();
    const used: string[] = [];
    const secretOf = (name: string) => {
      const secrets = existsSync(home.secretsFile) ? readEnvFile(home.secretsFile) : {};
      const value = new Map(Object.entries(secrets)).get(settingNameOf(name));
      if (value) used.push(value);
      return value;
    };
    const valueOf = (name: string, fallback?: string) => {
      const value = places.get(name) ?? (secretOf(name) || fallback);
      if (value === undefined) missing.add(settingNameOf(name));
      return value ?? '';
    };

    const launch = fillLaunch(template, folders.root, (text) => fillVariables(text, valueOf));
    if (missing.size > 0) {
      throw new Fault('key_missing', `Add ${[...missing].join(' and ')} to secrets.env.`);
    }
    const secrets = [...used, ...credentialsIn(launch)];
    if (secrets.some((secret) => guarded.includes(secret))) {
      throw new Fault(
        'invalid',
        'It would get the server’s own key, token or database address. Give it one of its own.',
      );
    }
    return { launch, secrets };
  };

  return (template, folders) => {
    try {
      return resolveLaunch(template, folders);
    } catch (error) {
      return { launch: { type: 'broken', problem: messageOf(error) }, secrets: [] };
    }
  };
}
