import { isJsonObject, type Json, type JsonObject } from '@consort/engine/core';

import { cityIn } from '../city';
import type { Reply, ScriptedCall } from './reply';
import { currentTurn, type DeclaredTool, type Prompt, type SentMessage } from './request';

const DELEGATE = 'delegate_to_';
const PLANNED_STEP = /^\d+\. (\S+) (\{.*\})$/gm;

const GREETING = `Hello! **This reply is scripted**: it comes from the stand-in provider, so nothing was sent to a real model and nothing was billed.

### What to try

1. Add the stand-in server in **Settings**, with the address and token from your terminal.
2. Switch on **Weather** and **Trip Planner** among this chat's participants.
3. Ask: *Plan a day out in Lisbon.*
4. Choose **Save as job**, and run it again with one tap.

| Participant | What it does |
| --- | --- |
| Weather | Gives a forecast, as an MCP tool |
| Trip Planner | Plans a day, as an A2A agent |

To talk to real models on your own key, start again with:

\`\`\`sh
npm run dev -- --live
\`\`\``;

const isAgent = ({ name }: DeclaredTool) => name.startsWith(DELEGATE);

function titleOf(name: string): string {
  return name
    .replace(DELEGATE, '')
    .replace(/[_-]/g, ' ')
    .replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

function requiredOf({ required }: JsonObject): string[] {
  return Array.isArray(required) ? required.filter((name) => typeof name === 'string') : [];
}

function sampleValue(name: string, schema: JsonObject, wish: string): Json {
  const offered = schema.enum ?? schema.examples;
  const suggested = schema.default ?? (Array.isArray(offered) ? offered[0] : undefined);
  if (suggested !== undefined) return suggested;
  if (schema.type === 'object') return sampleArguments(schema, wish);
  if (schema.type === 'array') return [];
  if (schema.type === 'boolean') return false;
  if (schema.type === 'number' || schema.type === 'integer') return schema.minimum ?? 1;
  return name === 'city' ? cityIn(wish) : wish;
}

function sampleArguments(schema: JsonObject, wish: string): JsonObject {
  const properties = isJsonObject(schema.properties) ? schema.properties : {};
  return Object.fromEntries(
    requiredOf(schema).map((name) => {
      const property = properties[name];
      return [name, sampleValue(name, isJsonObject(property) ? property : {}, wish)];
    }),
  );
}

/** One tool and one agent, side by side. The tool is the one that leaves the least to guess. */
function openingRound(tools: DeclaredTool[], wish: string): Reply {
  const [tool] = tools
    .filter((declared) => !isAgent(declared))
    .sort((one, other) => requiredOf(one.schema).length - requiredOf(other.schema).length);
  const chosen = [tool, tools.find(isAgent)].filter((declared) => declared !== undefined);
  const plan = [
    ...chosen.map(
      (declared) => `${isAgent(declared) ? 'Ask' : 'Call'} **${titleOf(declared.name)}**.`,
    ),
    'Merge what comes back.',
  ];
  return {
    reasoning:
      'The participants of this chat can answer better than I can alone. No call depends on another, so all of them can go out in one round.',
    text: `My plan:\n\n${plan.map((step, index) => `${index + 1}. ${step}`).join('\n')}`,
    calls: chosen.map(({ name, schema }) => ({ tool: name, args: sampleArguments(schema, wish) })),
  };
}

function plannedCalls(system: string): ScriptedCall[] {
  const [, plan = ''] = system.split(/^Plan:$/m);
  return [...plan.matchAll(PLANNED_STEP)].map(([, tool = '', rawArgs]) => ({ tool, rawArgs }));
}

export function mergedAnswer(
  results: Pick<SentMessage['results'][number], 'name' | 'text'>[],
): string {
  const sections = results.map(({ name, text }) => `### ${titleOf(name)}\n\n${text}`);
  return ['Here is what came back.', ...sections].join('\n\n');
}

/** What the stand-in says when no test has scripted it. */
export function demoReply({ system, messages, tools, callsAllowed }: Prompt): Reply {
  const results = currentTurn(messages).flatMap((message) => message.results);
  if (callsAllowed && tools.length > 0) {
    const next = plannedCalls(system)[results.length];
    if (next) {
      const reasoning = `Step ${results.length + 1} of the plan is ${titleOf(next.tool)}.`;
      return { reasoning, calls: [next] };
    }
    // Attached notes come before the user's own words.
    const said = messages.findLast(({ role }) => role === 'user')?.text ?? '';
    if (results.length === 0) return openingRound(tools, said.trim().split('\n').at(-1) ?? '');
  }
  return results.length > 0 ? mergedAnswer(results) : GREETING;
}
