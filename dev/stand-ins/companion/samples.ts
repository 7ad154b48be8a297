import type { Bundle } from '@consort/protocol';

import { cityIn } from '../city';
import { pause } from '../pacing';
import type { AgentHandler } from './agent-script';
import { RUNS_UNASKED, type ToolServerScript } from './tool-servers';

/** How many words' time a piece of pretended work takes. */
const WORK_IN_WORDS = 60;

export interface CatalogEntry extends Bundle {
  handler?: AgentHandler;
  /** The older version that is there from the start. */
  installedVersion?: string;
}

export const WEATHER: ToolServerScript = {
  id: 'weather',
  name: 'Weather',
  tools: [
    {
      name: 'get_forecast',
      description: "Gives today's forecast for a city.",
      inputSchema: {
        type: 'object',
        properties: { city: { type: 'string', description: 'The name of the city.' } },
        required: ['city'],
      },
      annotations: RUNS_UNASKED,
      handler: ({ city }) => `${city as string}: sunny and 21 °C, with a light breeze after 4 pm.`,
    },
  ],
};

function planTrip(workMs: number): AgentHandler {
  return async ({ text, step }) => {
    const city = cityIn(text);
    await step({
      name: 'search_places',
      source: 'Places',
      status: `Looking for places in ${city}`,
      input: { city },
      output: pause(workMs).then(() => 'Covered market, botanical garden, riverside walk'),
    });
    return `A day in ${city}:

- **Morning:** breakfast at the covered market
- **Afternoon:** the botanical garden
- **Evening:** a walk along the river`;
  };
}

export function sampleCatalog(paceMs = 0): CatalogEntry[] {
  return [
    {
      id: 'trip-planner',
      name: 'Trip Planner',
      version: '1.1.0',
      installedVersion: '1.0.0',
      description: 'Finds places worth seeing in a city and fits them into one day.',
      toolServers: [{ name: 'Places', tools: ['search_places'] }],
      skills: [{ name: 'Day plans', description: 'Plans a morning, an afternoon and an evening.' }],
      handler: planTrip(paceMs * WORK_IN_WORDS),
    },
    {
      id: 'proofreader',
      name: 'Proofreader',
      version: '2.0.1',
      description: 'Corrects spelling and grammar, and leaves your voice alone.',
      toolServers: [],
      skills: [],
    },
    {
      id: 'fact-checker',
      name: 'Fact Checker',
      version: '0.9.0',
      description: 'Lists the claims in a text and says which of them need a source.',
      toolServers: [{ name: 'Encyclopedia', tools: null }],
      skills: [],
    },
  ];
}
