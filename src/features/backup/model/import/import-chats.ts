import { isJsonObject } from '@consort/engine/core';

import type { PickedFile } from '@/services/files';

import { HEADER } from '../backup/format';
import { FileProblem } from '../file-problem';
import { trackProgress, type Work } from '../work';
import { readChatGpt } from './chatgpt';
import { readClaude } from './claude';
import { gather, unpack } from './export-files';
import { jsonItems, UNUSABLE } from './json-items';
import type { Source } from './source';
import {
  hasNewTurns,
  planChat,
  storeChat,
  type ChatStore,
  type PlannedChat,
} from './store-conversation';

/** A list that starts with this many things that are no conversation is some other file. */
const STRANGERS_LIMIT = 1_000;

const noCounts = () => ({ imported: 0, alreadyHere: 0, empty: 0, failed: 0, unknownParts: 0 });

type Counts = ReturnType<typeof noCounts>;

export interface ImportResult extends Counts {
  /** Nothing is imported from a file that has a problem. */
  problems: { file: string; problem: FileProblem }[];
  missingShards: string[];
  cancelled: boolean;
}

interface Run {
  chats: ChatStore;
  assets: Map<string, Source>;
  signal: AbortSignal;
  advance: (bytes: number) => Promise<void>;
}

/** Both apps name their file alike, so only its content tells them apart. */
function readerFor(item: unknown) {
  if (!isJsonObject(item)) return undefined;
  if ('data_files' in item) throw new FileProblem('links_only');
  if (item.app === HEADER.app) throw new FileProblem('is_backup');
  if ('chat_messages' in item) return readClaude;
  return 'mapping' in item || 'current_node' in item ? readChatGpt : undefined;
}

function tryToPlan(item: unknown, read = readChatGpt): PlannedChat | undefined {
  try {
    return item === UNUSABLE ? undefined : planChat(read(item));
  } catch {
    return undefined;
  }
}

/** Each conversation of a list, or undefined for one that cannot be read. */
async function* conversationsIn(list: Source, advance: Run['advance']) {
  async function* chunks() {
    for await (const chunk of list.chunks()) {
      yield chunk;
      await advance(chunk.length);
    }
  }
  let [count, recognised] = [0, false];
  for await (const item of jsonItems(chunks())) {
    const read = readerFor(item);
    recognised ||= read !== undefined;
    if (++count > STRANGERS_LIMIT && !recognised) break;
    yield tryToPlan(item, read);
  }
  if (!recognised) throw new FileProblem(count === 0 ? 'no_chats' : 'not_export');
}

/** Commits one conversation at a time, and takes them all back if the list turns out to be bad. */
async function importList(list: Source, { chats, assets, signal, advance }: Run): Promise<Counts> {
  const counts = noCounts();
  const added = [];
  // A change to a chat that is already here cannot be taken back, so it waits for the list's end.
  const grown = [];
  try {
    for await (const chat of conversationsIn(list, advance)) {
      if (!chat) counts.failed++;
      else if (chat.turns.length === 0) counts.empty++;
      else if (!chats.getChat(chat.id)) {
        await store(chat);
        added.push(chat.id);
      } else if (await hasNewTurns(chat)) grown.push(chat);
      else counts.alreadyHere++;
      await advance(0);
    }
    for (const chat of grown) await store(chat);
  } catch (error) {
    if (signal.aborted) return counts;
    if (error instanceof FileProblem) chats.removeChats(...added);
    throw error;
  }
  return counts;

  async function store(chat: PlannedChat) {
    await storeChat(chat, assets, chats);
    counts.imported++;
    counts.unknownParts += chat.conversation.unknownParts;
  }
}

/** Imports ChatGPT's and Claude's exports. Cancelling keeps the chats that are already in. */
export async function importChats(
  files: PickedFile[],
  chats: ChatStore,
  work: Work,
): Promise<ImportResult> {
  const problems: ImportResult['problems'] = [];
  const noteProblem = (file: string) => (problem: unknown) => {
    if (!(problem instanceof FileProblem)) throw problem;
    problems.push({ file, problem });
    return undefined;
  };

  const unpacked = await Promise.all(
    files.map((file) => unpack(file).catch(noteProblem(file.name))),
  );
  const { lists, assets, missingShards } = await gather(
    unpacked.flatMap((file) => file?.all ?? []),
    unpacked.flatMap((file) => file?.lists ?? []),
  );
  const advance = trackProgress(
    work,
    lists.reduce((sum, { size }) => sum + size, 0),
  );
  const run = { chats, assets, signal: work.signal, advance };

  const totals = noCounts();
  let anyRead = false;
  for (const list of lists) {
    if (work.signal.aborted) break;
    const counts = await importList(list, run).catch(noteProblem(list.name));
    anyRead ||= counts !== undefined;
    for (const key of Object.keys(totals) as (keyof Counts)[]) totals[key] += counts?.[key] ?? 0;
  }

  // An export has other files beside its conversations, which matter only if nothing else does.
  const telling = problems.filter(({ problem }) => problem.reason !== 'not_export');
  const shown = telling.filter(({ problem }) => !anyRead || problem.reason !== 'no_chats');
  const cancelled = work.signal.aborted;
  if (!anyRead && !cancelled && shown.length === 0) {
    const file = files.map(({ name }) => name).join(', ');
    shown.push({ file, problem: new FileProblem('not_export') });
  }
  return { ...totals, problems: shown, missingShards, cancelled };
}
