import {
  Role,
  TaskState,
  type Artifact,
  type Message,
  type StreamResponse,
  type Task,
  type TaskStatus,
} from '@a2a-js/sdk';

import type { OutputPart, ThreadStatus, TranscriptEvent } from '../../transcript';
import type { AgentContext, AgentReply, DelegationContext } from '../target';
import { eventsFromMetadata } from './event-metadata';
import { createMessageEvents, joinChunks, outputOf, textOf } from './parts';

const STATES: Partial<Record<TaskState, ThreadStatus['state']>> = {
  [TaskState.TASK_STATE_SUBMITTED]: 'submitted',
  [TaskState.TASK_STATE_INPUT_REQUIRED]: 'input_required',
  [TaskState.TASK_STATE_COMPLETED]: 'completed',
  [TaskState.TASK_STATE_CANCELED]: 'cancelled',
  [TaskState.TASK_STATE_FAILED]: 'failed',
  [TaskState.TASK_STATE_REJECTED]: 'failed',
  [TaskState.TASK_STATE_AUTH_REQUIRED]: 'failed',
};

const STATUS_TEXT_LENGTH = 200;

/** Messages and artifacts in one sub-thread. Further ones appear only in its status and result. */
const MESSAGE_LIMIT = 200;

/** Follows one task through updates and snapshots alike, and tells each new thing once. */
export class TaskReader {
  contextId?: string;
  taskId?: string;
  /** The agent has sent a first event, so it may have acted on the message. */
  isAccepted = false;
  private state: ThreadStatus['state'] = 'submitted';
  private statusText?: string;
  /** The agent sends its own transcript, so its artifacts would only repeat that. */
  private hosted = false;
  private readonly messages = new Map<string, OutputPart[]>();
  private readonly artifacts = new Map<string, OutputPart[]>();
  private readonly emittedKeys = new Set<string>();
  private lastWords: OutputPart[] = [];

  constructor(
    { contextId, taskId }: AgentContext,
    private readonly sentMessageId: string,
    private readonly listener: DelegationContext,
  ) {
    this.contextId = contextId;
    this.taskId = taskId;
  }

  read(payload: StreamResponse['payload']): void {
    this.isAccepted = true;
    if (!payload) return;
    this.contextId = payload.value.contextId || this.contextId;
    this.taskId =
      (payload.$case === 'task' ? payload.value.id : payload.value.taskId) || this.taskId;
    switch (payload.$case) {
      case 'message':
        this.lastWords = this.readMessage(payload.value);
        this.state = 'completed';
        return;
      case 'task':
        return this.readTask(payload.value);
      case 'statusUpdate':
        return this.readStatus(payload.value.status);
      case 'artifactUpdate':
        if (payload.value.artifact) this.readArtifact(payload.value.artifact, payload.value.append);
        return this.tellStatus();
    }
  }

  /** Undefined while the agent is still at work. */
  reply(): AgentReply | undefined {
    const { state, contextId, taskId } = this;
    if (state === 'submitted' || state === 'working') return undefined;
    const messageParts = this.removeArtifactText(this.lastWords);
    const output = [messageParts, ...this.artifacts.values()].flat();
    if (output.length === 0 && (state === 'completed' || state === 'input_required'))
      output.push(...([...this.messages.values()].findLast(({ length }) => length > 0) ?? []));
    else if (messageParts.length === 0 && (state === 'failed' || state === 'cancelled'))
      output.unshift({ type: 'text', text: `The agent's task ended as ${state}.` });
    return { state, contextId, taskId, output };
  }

  private readTask({ history, artifacts, status }: Task): void {
    const sent = history.findIndex(({ messageId }) => messageId === this.sentMessageId);
    const earlier = history.slice(0, sent + 1);
    if (sent >= 0) for (const message of history.slice(sent + 1)) this.readMessage(message);
    for (const artifact of artifacts) this.readArtifact(artifact, false);
    // A task that was just answered may still show its question.
    if (!earlier.some(({ messageId }) => messageId === status?.message?.messageId))
      this.readStatus(status);
  }

  private readStatus(status: TaskStatus | undefined): void {
    if (!status) return;
    this.state = STATES[status.state] ?? 'working';
    this.lastWords = status.message ? this.readMessage(status.message) : [];
    this.tellStatus();
  }

  private tellStatus(): void {
    const { state, statusText, contextId, taskId } = this;
    if (state === 'submitted' || state === 'working')
      this.listener.onStatus({ state, statusText, contextId, taskId });
  }

  private emitEvent(messageKey: string, event: TranscriptEvent): void {
    if (this.emittedKeys.size < MESSAGE_LIMIT) this.emittedKeys.add(messageKey);
    if (this.emittedKeys.has(messageKey)) this.listener.onEvent(messageKey, event);
  }

  private readMessage({ messageId, role, parts }: Message): OutputPart[] {
    const output = outputOf(parts);
    const text = textOf(output);
    // Some agents give all their messages one id.
    const key = `message:${messageId}:${text}`;
    const known = this.messages.get(key);
    if (known || role === Role.ROLE_USER) return known ?? [];
    this.statusText = text.slice(0, STATUS_TEXT_LENGTH) || this.statusText;

    const carried = parts.map(({ metadata }) => eventsFromMetadata(metadata));
    if (carried.some(Boolean)) {
      this.hosted = true;
      this.messages.set(key, []);
      for (const event of carried.flat()) if (event) this.emitEvent('transcript', event);
      return [];
    }
    this.messages.set(key, output);
    if (!this.hosted)
      for (const event of createMessageEvents(this.removeArtifactText(output)))
        this.emitEvent(key, event);
    return output;
  }

  /** Many agents give their answer as an artifact, and then again as their last message. */
  private removeArtifactText(messageParts: OutputPart[]): OutputPart[] {
    const artifactText = textOf([...this.artifacts.values()].flat());
    return messageParts.filter((part) => part.type !== 'text' || part.text !== artifactText);
  }

  private readArtifact({ artifactId, parts }: Artifact, append: boolean): void {
    const before = this.artifacts.get(artifactId) ?? [];
    const chunk = joinChunks(outputOf(parts));
    this.artifacts.set(artifactId, append ? joinChunks([...before, ...chunk]) : chunk);
    if (this.hosted) return;

    const key = `artifact:${artifactId}`;
    const text = textOf(chunk);
    const told = append ? '' : textOf(before);
    const grew = text.startsWith(told);
    const fresh = grew ? text.slice(told.length) : text;
    if (!fresh) return;
    // Starting its one round again empties a message, which is how an artifact is replaced.
    if (!grew || !before.some(({ type }) => type === 'text'))
      this.emitEvent(key, { type: 'round-start', round: 0 });
    this.emitEvent(key, { type: 'text', text: fresh });
  }
}
