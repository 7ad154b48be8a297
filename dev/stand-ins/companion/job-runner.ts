import { Readable } from 'node:stream';

import { conduct, directJournal, functionNamesOf } from '@consort/engine/conductor';
import { Fault } from '@consort/engine/core';
import { fillJob, isTimeZone, jobTurn, validateJob, type JobStep } from '@consort/engine/jobs';
import type { Target } from '@consort/engine/participants';
import type {
  ChatOptions,
  ModelEvent,
  ModelInfo,
  ModelMessage,
  Provider,
} from '@consort/engine/providers';
import type { TranscriptEvent } from '@consort/engine/transcript';
import type { TaskRequest } from '@consort/protocol';

import { mergedAnswer } from '../provider/demo';
import { MODELS, PROVIDER_IDS } from '../provider/models';

const USAGE_OF_A_ROUND = { input: 400, output: 50, cachedInput: 0, reasoning: 0 };

/** The stand-in provider's models, so that any chat can become a server job. */
export const SERVER_MODELS: ModelInfo[] = PROVIDER_IDS.flatMap((provider) =>
  MODELS[provider].map(({ id, name, has }) => ({
    provider,
    modelId: id,
    displayName: name,
    supportsTools: !has('no-tools'),
    fetchedAt: Date.now(),
  })),
);

/** A model that makes the planned calls one after another, and then merges their results. */
function planFollower(steps: JobStep[], targets: Target[]): Provider {
  const names = functionNamesOf(targets);
  function* round(messages: ModelMessage[], { forbidCalls }: ChatOptions): Iterable<ModelEvent> {
    const results = messages.flatMap((message) => (message.role === 'tool' ? message.results : []));
    const next = forbidCalls ? undefined : steps[results.length];
    if (next) {
      const name = names.get(next.targetId) ?? next.targetId;
      yield { type: 'call', call: { id: `call-${results.length}`, name, args: next.args } };
    } else {
      yield {
        type: 'text',
        text: results.length > 0 ? mergedAnswer(results) : 'This reply is scripted.',
      };
    }
    yield { type: 'done', finish: next ? 'calls' : 'answered', usage: USAGE_OF_A_ROUND };
  }
  return {
    listModels: () => Promise.resolve(SERVER_MODELS),
    streamChat: (messages, _tools, _signal, options) => Readable.from(round(messages, options)),
  };
}

/** Refuses a job that cannot run, and fills in the placeholders of one that can. */
export function prepareRun(request: TaskRequest, targets: Target[], startedAt: number) {
  const { job, inputs = {}, timeZone = 'UTC', lastSuccessAt = startedAt } = request;
  if (!isTimeZone(timeZone)) throw new Fault('invalid', `"${timeZone}" is not a time zone.`);
  const notes = (request.notes ?? []).map((note, index) => ({ id: `note-${index}`, ...note }));
  const values = { now: startedAt, timeZone, lastSuccessAt, inputs };
  const [problem] = validateJob(job, {
    providers: PROVIDER_IDS,
    models: SERVER_MODELS,
    targets,
    notes,
    values,
  });
  if (problem) {
    const code = problem.code === 'key_missing' ? problem.code : 'invalid';
    throw new Fault(code, `The job's ${problem.field} is not valid: ${problem.code}.`);
  }

  const ran = { job: fillJob(job, values, targets), notes };
  function start(runId: string, signal: AbortSignal, onEvent: (event: TranscriptEvent) => void) {
    const turn = jobTurn(ran.job, { runId, startedAt, timeZone, notes, targets });
    return conduct({
      ...turn,
      provider: planFollower(ran.job.steps, turn.targets),
      options: { model: { provider: job.provider, modelId: job.modelId } },
      journal: directJournal,
      signal,
      onEvent,
    });
  }
  return { ran, start };
}
