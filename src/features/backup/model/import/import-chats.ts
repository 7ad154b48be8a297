import { getChat, removeChats, type Chat } from '@/features/chats';
import type { PickedFile } from '@/services/files';
import { saved } from '@/services/storage';

import { FileError } from '../file-error';
import { trackProgress, type AdvanceProgress, type TaskOptions } from '../progress';
import type { ByteSource } from './byte-source';
import {
  findMissingShards,
  indexAssets,
  listExportFiles,
  type AssetIndex,
  type ExportFiles,
} from './export-files';
import { readConversations, type ParsedChat } from './read-conversations';
import { findNewTurns, saveChat } from './save-chat';

/** `unknownParts` counts message parts. The other fields count conversations. */
const ZERO_COUNTS = { imported: 0, duplicate: 0, empty: 0, failed: 0, unknownParts: 0 };

type ImportCounts = typeof ZERO_COUNTS;

interface RejectedFile {
  fileName: string;
  error: FileError;
}

export interface ImportResult {
  counts: ImportCounts;
  /** Nothing is imported from a rejected file. */
  rejectedFiles: RejectedFile[];
  missingShards: string[];
  isCancelled: boolean;
}

interface ImportContext {
  assets: AssetIndex;
  signal: AbortSignal;
  advanceProgress: AdvanceProgress;
}

/** Removes the chats in `createdChats`, except those that the user has changed in the meantime. */
async function rollBackChats(createdChats: Chat[]): Promise<void> {
  removeChats(...createdChats.filter((chat) => getChat(chat.id) === chat).map(({ id }) => id));
  await saved();
}

/** Commits one conversation at a time, and rolls them back if `file` turns out to be invalid. */
async function importFile(
  file: ByteSource,
  { assets, signal, advanceProgress }: ImportContext,
): Promise<ImportCounts> {
  const counts = { ...ZERO_COUNTS };
  const createdChats = [];
  // An update of an existing chat cannot be rolled back, so it waits until the file is validated.
  const deferredUpdates = [];

  async function commitChat(chat: ParsedChat): Promise<Chat> {
    const savedChat = await saveChat(chat, assets);
    counts.imported++;
    counts.unknownParts += chat.conversation.unknownPartCount;
    return savedChat;
  }

  try {
    for await (const chat of readConversations(file, advanceProgress)) {
      if (!chat) {
        counts.failed++;
      } else if (chat.turns.length === 0) {
        counts.empty++;
      } else if (!getChat(chat.id)) {
        createdChats.push(await commitChat(chat));
      } else if ((await findNewTurns(chat)).length > 0) {
        deferredUpdates.push(chat);
      } else {
        counts.duplicate++;
      }
      await advanceProgress(0);
    }
    for (const chat of deferredUpdates) await commitChat(chat);
  } catch (error) {
    if (signal.aborted) return counts;
    if (error instanceof FileError) await rollBackChats(createdChats);
    throw error;
  }
  return counts;
}

function sumCounts(countsByFile: ImportCounts[]): ImportCounts {
  const total = { ...ZERO_COUNTS };
  for (const counts of countsByFile) {
    for (const field of Object.keys(total) as (keyof ImportCounts)[]) total[field] += counts[field];
  }
  return total;
}

/** An export includes JSON files without conversations. Those are reported only as a last resort. */
function selectReportedFiles(
  rejectedFiles: RejectedFile[],
  hasValidFile: boolean,
  pickedFiles: PickedFile[],
): RejectedFile[] {
  const ignoredCodes = hasValidFile ? ['not_export', 'no_chats'] : ['not_export'];
  const reportedFiles = rejectedFiles.filter(({ error }) => !ignoredCodes.includes(error.code));
  if (hasValidFile || reportedFiles.length > 0) return reportedFiles;
  const fileName = pickedFiles.map(({ name }) => name).join(', ');
  return [{ fileName, error: new FileError('not_export') }];
}

/** Imports ChatGPT and Claude exports. Aborting keeps the chats that were already committed. */
export async function importChats(
  pickedFiles: PickedFile[],
  options: TaskOptions,
): Promise<ImportResult> {
  const { signal } = options;
  const rejectedFiles: RejectedFile[] = [];

  function rejectFile(fileName: string, error: unknown): void {
    if (!(error instanceof FileError)) throw error;
    rejectedFiles.push({ fileName, error });
  }

  const listings: ExportFiles[] = [];
  for (const file of pickedFiles) {
    try {
      listings.push(await listExportFiles(file));
    } catch (error) {
      rejectFile(file.name, error);
    }
  }
  const allFiles = listings.flatMap((listing) => listing.allFiles);
  const candidateFiles = listings.flatMap((listing) => listing.candidateFiles);
  const totalBytes = candidateFiles.reduce((sum, { size }) => sum + size, 0);
  const context = {
    assets: await indexAssets(allFiles),
    signal,
    advanceProgress: trackProgress(options, totalBytes),
  };

  const countsByFile: ImportCounts[] = [];
  for (const file of candidateFiles) {
    try {
      countsByFile.push(await importFile(file, context));
    } catch (error) {
      rejectFile(file.name, error);
    }
    if (signal.aborted) break;
  }

  return {
    counts: sumCounts(countsByFile),
    rejectedFiles: selectReportedFiles(rejectedFiles, countsByFile.length > 0, pickedFiles),
    missingShards: await findMissingShards(allFiles),
    isCancelled: signal.aborted,
  };
}
