import { Fault, type JsonObject } from '../core';
import type { Target } from '../participants';
import type { ToolDeclaration } from '../providers';
import { TARGET_LIMIT } from './limits';
import { shortHash } from './short-hash';

type Named = Pick<Target, 'id' | 'kind' | 'name'>;

const NAME_LIMIT = 64;

export const DELEGATION_PREFIX = 'delegate_to_';

export const DELEGATION_SCHEMA: JsonObject = {
  type: 'object',
  properties: {
    message: {
      type: 'string',
      minLength: 1,
      description: 'The task with all that the agent needs for it, or the answer to its question.',
    },
  },
  required: ['message'],
};

function slugOf({ kind, name }: Named): string {
  const plain = name.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  const words = kind === 'agent' ? plain.toLowerCase().match(/[a-z\d]+/g) : plain.match(/[\w-]+/g);
  return words?.join('_') ?? '';
}

function plainNameOf(target: Named): string {
  const slug = slugOf(target) || shortHash(target.id);
  const prefix = target.kind === 'agent' ? DELEGATION_PREFIX : /^[\d-]/.test(slug) ? '_' : '';
  return (prefix + slug).slice(0, NAME_LIMIT);
}

/**
 * The name that a model knows each target by, legal for every provider. Targets that would share
 * one each get a suffix from their own id, so no name depends on the order of the list.
 */
export function functionNamesOf(targets: Named[]): Map<string, string> {
  const plain = new Map(targets.map((target) => [target.id, plainNameOf(target)]));
  const uses = new Map<string, number>();
  for (const name of plain.values()) uses.set(name, (uses.get(name) ?? 0) + 1);
  const names = new Map(plain);
  for (const [id, stem] of [...plain].sort(([a], [b]) => (a < b ? -1 : 1))) {
    if (uses.get(stem) === 1) continue;
    let name = stem;
    for (let seed = id; uses.has(name); seed += '+') {
      const suffix = `_${shortHash(seed)}`;
      name = stem.slice(0, NAME_LIMIT - suffix.length) + suffix;
    }
    uses.set(name, 1);
    names.set(id, name);
  }
  return names;
}

export function schemaOf(target: Target): JsonObject {
  return target.kind === 'tool' ? target.inputSchema : DELEGATION_SCHEMA;
}

function descriptionOf(target: Target): string {
  if (target.kind === 'tool') {
    const label = slugOf(target) === target.name ? '' : `: ${target.name}`;
    return `[${target.source}${label}] ${target.description}`.trim();
  }
  return [
    `Hands a task to the agent "${target.name}". ${target.description}`.trim(),
    ...target.skills.map(({ name, description }) => `Skill "${name}": ${description}`),
  ].join('\n');
}

/** The targets of one reply, as its model sees them. */
export interface Functions {
  /** Sorted by name, so that a provider's cache outlasts a change of order. */
  declarations: ToolDeclaration[];
  targetByName: Map<string, Target>;
  nameById: Map<string, string>;
}

export function declareFunctions(targets: Target[]): Functions {
  if (targets.length > TARGET_LIMIT) {
    throw new Fault(
      'too_large',
      `${targets.length} tools and agents are on, and a model takes at most ${TARGET_LIMIT}.`,
    );
  }
  const nameById = functionNamesOf(targets);
  const targetByName = new Map(targets.map((target) => [nameById.get(target.id) ?? '', target]));
  const declarations = Array.from(targetByName, ([name, target]) => ({
    name,
    description: descriptionOf(target),
    inputSchema: schemaOf(target),
  })).sort((a, b) => (a.name < b.name ? -1 : 1));
  return { declarations, targetByName, nameById };
}
