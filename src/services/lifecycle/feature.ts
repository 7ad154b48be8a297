import type { Records } from '../storage';
import type { SavedMessageListener } from '../storage/messages/edits';
import type { Excerpt, Matcher } from '../text-search';

/** Something that the user is about to remove. */
export interface Subject {
  kind: 'provider' | 'server' | 'agent' | 'toolServer' | 'note';
  id: string;
  /** For an agent or a tool server, whose id is unique only on its server. */
  serverId?: string;
}

export interface Dependant {
  kind: 'chat' | 'job';
  name: string;
}

/** Something of this phone's that could not be taken off a server. */
export interface Leftover {
  kind: 'schedule';
  name: string;
  serverId: string;
}

export interface FoundNote {
  id: string;
  title: string;
  /** Null when only the title matched. */
  excerpt: Excerpt | null;
  updatedAt: number;
  href: string;
}

/** What a feature stores, and how it takes part in what concerns the whole app. */
export interface Feature {
  records?: Records[];
  /** Launch waits for it, so it repairs records and does not wait for the network. */
  afterLoad?(): void | Promise<void>;
  afterRestore?(): void;
  onForeground?(): void;
  onBackground?(): void;
  onMessageSaved?: SavedMessageListener;
  /** Stops one chat's or run's work, or all work. Resolves once that will write no more. */
  stopWork?(ownerId?: string): void | Promise<void>;
  dependantsOf?(subject: Subject): Dependant[];
  /** Cleans up on a server, or on all, that the phone is about to forget. */
  leaveServer?(serverId?: string): Promise<Leftover[]>;
  /** The deletion of a chat can no longer be undone. */
  onChatDeleted?(chatId: string): void;
  /** The user deleted a job's schedule on its server's own screen. */
  onScheduleRemoved?(serverId: string, jobId: string): void;
  search?(matcher: Matcher): FoundNote[];
}

let features: Feature[] = [];

export const launchedFeatures = (): Feature[] => features;

export function setFeatures(all: Feature[]): void {
  features = all;
}

export function dependantsOf(subject: Subject): Dependant[] {
  return features.flatMap((feature) => feature.dependantsOf?.(subject) ?? []);
}

export const getSearchableFeatures = () => features.filter((feature) => 'search' in feature);

export async function stopWork(ownerId?: string): Promise<void> {
  await Promise.allSettled(features.map(async (feature) => feature.stopWork?.(ownerId)));
}

export async function leaveServer(serverId?: string): Promise<Leftover[]> {
  const left = features.map(async (feature) => (await feature.leaveServer?.(serverId)) ?? []);
  return (await Promise.all(left)).flat();
}

export function announce(moment: 'afterRestore' | 'onForeground' | 'onBackground'): void {
  for (const feature of features) feature[moment]?.();
}

export function announceChatDeleted(chatId: string): void {
  for (const feature of features) feature.onChatDeleted?.(chatId);
}

export function announceScheduleRemoved(serverId: string, jobId: string): void {
  for (const feature of features) feature.onScheduleRemoved?.(serverId, jobId);
}
