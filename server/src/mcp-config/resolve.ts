import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { resolve, sep } from 'node:path';

import { Fault } from '@consort/engine/core';
import { getDefaultEnvironment } from '@modelcontextprotocol/client/stdio';

import type { Home } from '../home';
import { messageOf } from '../problems';
import type { Launch } from './entries';
import { readEnvFile } from './env-file';
import { braceBareVariable, fillVariables, settingNameOf } from './variables';

/** Local model servers take placeholder keys such as "ollama", which a tool may share. */
const SHORTEST_REAL_SECRET = 12;

interface ToolDirectories {
  /** `${PLUGIN_ROOT}`, and the base of a relative `cwd` or `envFile`. */
  root: string;
  /** `${PLUGIN_DATA}`. */
  data: string;
  defaultCwd: string;
}

export interface ResolvedLaunch {
  launch: Launch;
  /** What must be taken out of the tool's own words before they are shown. */
  secrets: string[];
}

export type LaunchResolver = (launch: Launch, directories: ToolDirectories) => ResolvedLaunch;

function getBuiltInVariables(home: Home, { root, data }: ToolDirectories): Map<string, string> {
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

function fillLaunch(
  launch: Launch,
  { root, defaultCwd }: ToolDirectories,
  fill: (text: string) => string,
): Launch {
  const fillEach = (values: Record<string, string>) =>
    Object.entries(values).map(([name, value]) => [name, fill(braceBareVariable(value))] as const);
  if (launch.type === 'broken') return launch;
  if (launch.type !== 'stdio') {
    const headers = Object.fromEntries(fillEach(launch.headers).filter(([, value]) => value));
    return { type: launch.type, url: fill(launch.url), headers };
  }
  return {
    type: 'stdio',
    command: fill(launch.command),
    args: launch.args.map(fill),
    cwd: launch.cwd ? resolve(root, fill(launch.cwd)) : defaultCwd,
    env: {
      ...(launch.envFile && readEnvFile(resolve(root, fill(launch.envFile)))),
      ...Object.fromEntries(fillEach(launch.env)),
    },
  };
}

/** `fetch` would reject these values with an error that looks like a connection failure. */
function validateHttpLaunch({ url, headers }: Extract<Launch, { url: string }>): void {
  if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) {
    throw new Fault(
      'invalid',
      'Its "url" must be an address that starts with http:// or https://.',
    );
  }
  const { username, password } = new URL(url);
  if (username || password) {
    throw new Fault('invalid', 'Its "url" must hold no user name or password. Use "headers".');
  }
  for (const [name, value] of Object.entries(headers)) {
    if (/[^ -~]/.test(name + value.trim())) {
      throw new Fault('invalid', `Its header ${name} must be one line of ASCII.`);
    }
  }
}

function listCredentials(launch: Launch): string[] {
  if (launch.type === 'broken') return [];
  if (launch.type === 'stdio') return Object.values(launch.env);
  const headers = Object.values(launch.headers).flatMap((value) => value.split(' ').slice(-1));
  return [...headers, ...new URL(launch.url).searchParams.values()];
}

/** Every value that the tool server would receive. */
function listLaunchValues(launch: Launch): string[] {
  if (launch.type === 'broken') return [];
  return launch.type === 'stdio'
    ? [...launch.args, ...Object.values(launch.env)]
    : [launch.url, ...Object.values(launch.headers)];
}

/** Variables are built in or come from `secrets.env`, never from the server's environment. */
export function createLaunchResolver(home: Home, ownSecrets: string[]): LaunchResolver {
  const serverSecrets = ownSecrets.filter((secret) => secret.length >= SHORTEST_REAL_SECRET);

  const resolveLaunch: LaunchResolver = (template, directories) => {
    const builtInVariables = getBuiltInVariables(home, directories);
    const missing = new Set<string>();
    const used: string[] = [];
    const readSecret = (name: string) => {
      const secrets = existsSync(home.secretsFile) ? readEnvFile(home.secretsFile) : {};
      const value = new Map(Object.entries(secrets)).get(settingNameOf(name));
      if (value) used.push(value);
      return value;
    };
    const resolveVariable = (name: string, fallback?: string) => {
      const value = builtInVariables.get(name) ?? (readSecret(name) || fallback);
      if (value === undefined) missing.add(settingNameOf(name));
      return value ?? '';
    };

    const launch = fillLaunch(template, directories, (text) =>
      fillVariables(text, resolveVariable),
    );
    if (missing.size > 0) {
      throw new Fault('key_missing', `Add ${[...missing].join(' and ')} to secrets.env.`);
    }
    if ('url' in launch) validateHttpLaunch(launch);
    const hasServerSecret = (value: string) =>
      serverSecrets.some((secret) => value.includes(secret));
    if (listLaunchValues(launch).some(hasServerSecret)) {
      throw new Fault(
        'invalid',
        'It would get the server’s own key, token or database address. Give it one of its own.',
      );
    }
    return { launch, secrets: [...used, ...listCredentials(launch)] };
  };

  return (template, directories) => {
    try {
      return resolveLaunch(template, directories);
    } catch (error) {
      return { launch: { type: 'broken', problem: messageOf(error) }, secrets: [] };
    }
  };
}
