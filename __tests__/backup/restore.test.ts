import { beforeEach, describe, expect, it } from 'vitest';

import { cancelTransfer, startBackup, useTransfer } from '@/features/backup/store';
import { getChat } from '@/features/chats';
import { chats } from '@/features/chats/store';
import { folders } from '@/features/folders/store';
import { createNote, notes } from '@/features/notes/store';
import { providerKeys, readKey } from '@/features/providers/model/keys';
import { servers } from '@/features/servers/model/records';
import { deleteAllData } from '@/services/lifecycle';
import { readSecret, saveSecret } from '@/services/secrets';
import { appendMessages, itemsOf, readMessages, readTranscript } from '@/services/storage';
import { getPreferences, setPreferences } from '@/stores/preferences';

import type { MemoryPhone } from '../../dev/memory';
import { fillDisk, startOfflineApp, STORES_ONLY } from '../support/app-state';
import { appendAttachment, appendTexts, seedChat } from '../support/chats';
import { createReply, getContents } from '../support/stored-messages';
import { createBackup, getOutcome, restoreFile } from '../support/transfers';

let phone: MemoryPhone;

beforeEach(async () => {
  phone = await startOfflineApp();
});

async function backUpAndWipe() {
  const backup = await createBackup(phone);
  await deleteAllData();
  return backup;
}

async function seedServer(baseUrl: string, id: string = crypto.randomUUID()) {
  const tokenRef = `server.${id}`;
  await saveSecret(tokenRef, baseUrl, 'secret-token');
  servers.put({
    id,
    name: 'Home',
    baseUrl,
    tokenRef,
    status: 'reachable',
    providers: [],
    lastCheckedAt: 1,
  });
  return id;
}

async function seedEndpoint(baseUrl: string) {
  const id = `custom:${crypto.randomUUID()}`;
  await saveSecret(`provider.${id}`, baseUrl, 'secret-key');
  providerKeys.put({
    id,
    label: 'Lab',
    baseUrl,
    keyRef: `provider.${id}`,
    last4: '-key',
    createdAt: 1,
    lastTestedOk: true,
  });
  return id;
}

function seedFolder(name: string, parentId: string | null = null, id = crypto.randomUUID()) {
  folders.put({ id, kind: 'notes', name, parentId, collapsed: false, updatedAt: 1 });
  return id;
}

describe('merging', () => {
  it('field case 8: restoring a backup twice creates no duplicates', async () => {
    notes.put(createNote({ title: 'Seed order' }));
    await seedChat('chat', ['Question', 'Answer']);
    const backup = await backUpAndWipe();

    await restoreFile(phone, backup);
    const { recordCounts } = await restoreFile(phone, backup);
    expect(recordCounts).toEqual({
      chats: { restored: 0, unchanged: 1 },
      notes: { restored: 0, unchanged: 1 },
    });
    expect(notes.all()).toHaveLength(1);
    expect(getContents(await readMessages('chat'))).toEqual(['Question', 'Answer']);
  });

  it.each([
    { localUpdatedAt: 3, expectedBody: 'Local' },
    { localUpdatedAt: 2, expectedBody: 'Local' },
    { localUpdatedAt: 1, expectedBody: 'Backed up' },
  ])(
    'keeps "$expectedBody" for a note backed up at 2 and edited at $localUpdatedAt',
    async ({ localUpdatedAt, expectedBody }) => {
      notes.put(createNote({ id: 'note', body: 'Backed up', updatedAt: 2 }));
      const backup = await createBackup(phone);
      notes.update('note', { body: 'Local', updatedAt: localUpdatedAt });

      await restoreFile(phone, backup);
      expect(notes.get('note')?.body).toBe(expectedBody);
    },
  );

  it('keeps messages that were sent after the backup', async () => {
    await seedChat('chat', ['Question', 'Answer']);
    const backup = await createBackup(phone);
    await appendTexts('chat', ['Later'], 2);

    await restoreFile(phone, backup);
    expect(getContents(await readMessages('chat'))).toEqual(['Question', 'Answer', 'Later']);
  });

  it('keeps a title that was changed after the backup', async () => {
    await seedChat('chat', ['Question']);
    const backup = await createBackup(phone);
    chats.update('chat', { title: 'Renamed' });

    await restoreFile(phone, backup);
    expect(getChat('chat')?.title).toBe('Renamed');
  });

  describe('a chat that was continued on two devices', () => {
    beforeEach(async () => {
      await seedChat('chat', ['Question', 'Answer']);
      await appendAttachment('chat', 'On the tablet', 2);
      const backup = await backUpAndWipe();
      await seedChat('chat', ['Question', 'Answer']);
      await appendAttachment('chat', 'On the phone', 3);
      await restoreFile(phone, backup);
      await phone.restart();
    });

    it('shows the newer continuation', async () => {
      expect(getContents(await readMessages('chat'))).toEqual([
        'Question',
        'Answer',
        'On the phone',
      ]);
    });

    it('keeps the older continuation as a version', async () => {
      expect(getContents(itemsOf(await readTranscript('chat')))).toContain('On the tablet');
    });

    it('keeps the attachments of both', () => {
      expect(phone.files.size).toBe(2);
    });
  });

  it('marks a reply that was streaming during the backup as interrupted', async () => {
    await seedChat('chat', ['Question']);
    await appendMessages('chat', [createReply('chat', 'Partial', { status: 'streaming' })]);

    await restoreFile(phone, await backUpAndWipe());
    expect((await readMessages('chat'))[1]).toMatchObject({
      content: 'Partial',
      endReason: 'interrupted',
    });
  });

  it('restores only the preferences that the user has not changed', async () => {
    setPreferences({ theme: 'dark', stepsExpanded: true });
    const backup = await backUpAndWipe();
    setPreferences({ theme: 'light' });

    await restoreFile(phone, backup);
    expect(getPreferences()).toMatchObject({ theme: 'light', stepsExpanded: true });
  });

  it('replaces an unreadable record with its backed-up copy', async () => {
    notes.put(createNote({ id: 'note', body: 'Intact' }));
    const backup = await createBackup(phone);
    phone.records.set('1/records/notes/0', '{"id":"note",%%');
    await phone.restart();

    await restoreFile(phone, backup);
    expect(notes.get('note')?.body).toBe('Intact');
  });

  it('puts notes into existing folders that have the same path', async () => {
    const parentId = crypto.randomUUID();
    // The child precedes its parent in the backup.
    notes.put(createNote({ id: 'note', folderId: seedFolder('Seeds', parentId) }));
    seedFolder('Garden', null, parentId);
    const backup = await backUpAndWipe();
    const localFolderId = seedFolder('seeds', seedFolder('Garden'));

    await restoreFile(phone, backup);
    expect(folders.all()).toHaveLength(2);
    expect(notes.get('note')?.folderId).toBe(localFolderId);
  });

  it('links chats to a server that was added again before the restore', async () => {
    const serverId = await seedServer('https://home.example');
    await seedChat('chat', ['Question'], {
      participants: [{ kind: 'agent', serverId, id: 'planner' }],
    });
    const backup = await backUpAndWipe();
    const localServerId = await seedServer('https://home.example');

    await restoreFile(phone, backup);
    expect(servers.all()).toMatchObject([{ id: localServerId }]);
    expect(getChat('chat')?.participants[0]?.serverId).toBe(localServerId);
  });

  it('links chats to an endpoint that was added again before the restore', async () => {
    const provider = await seedEndpoint('https://llm.example/v1');
    await seedChat('chat', ['Question'], { model: { provider, modelId: 'local' } });
    const backup = await backUpAndWipe();
    const localProvider = await seedEndpoint('https://llm.example/v1');

    await restoreFile(phone, backup);
    expect(providerKeys.all()).toHaveLength(1);
    expect(getChat('chat')?.model?.provider).toBe(localProvider);
  });
});

describe('secrets', () => {
  beforeEach(async () => {
    phone = await startOfflineApp(STORES_ONLY);
  });

  it('lists the keys and tokens to enter again', async () => {
    await seedEndpoint('https://llm.example/v1');
    await seedServer('https://home.example');

    const { missingSecrets } = await restoreFile(phone, await backUpAndWipe());
    expect(missingSecrets).toEqual([
      { collectionName: 'providerKeys', label: 'Lab' },
      { collectionName: 'servers', label: 'Home' },
    ]);
  });

  it('does not move a saved server to the address in a backup', async () => {
    const id = await seedServer('https://other.example');
    const backup = await backUpAndWipe();
    await seedServer('https://home.example', id);

    await restoreFile(phone, backup);
    expect(servers.all()).toMatchObject([{ id, baseUrl: 'https://home.example' }]);
  });

  it('does not give a restored server the token that was saved for another address', async () => {
    const id = await seedServer('https://other.example');
    const backup = await backUpAndWipe();
    await saveSecret(`server.${id}`, 'https://home.example', 'secret-token');

    await restoreFile(phone, backup);
    const { tokenRef, baseUrl } = servers.get(id)!;
    expect(await readSecret(tokenRef, baseUrl)).toBeNull();
  });

  it('does not give a restored endpoint the key of another endpoint', async () => {
    const id = await seedEndpoint('https://other.example/v1');
    const backup = (await backUpAndWipe()).toString();
    const localId = await seedEndpoint('https://llm.example/v1');

    await restoreFile(phone, backup.replace(`provider.${id}`, `provider.${localId}`));
    expect(await readKey(providerKeys.get(id)!)).toBeNull();
  });
});

describe('progress and failures', () => {
  it('reports the progress of checking, then of restoring', async () => {
    notes.put(createNote({ body: 'x'.repeat(600_000) }));
    const backup = await createBackup(phone);
    const updates: string[] = [];
    const unsubscribe = useTransfer.subscribe(({ progress }) => {
      if (progress) updates.push(`${progress.phase} ${progress.percent}`);
    });

    await restoreFile(phone, backup);
    unsubscribe();
    const percents = [0, 43, 87, 100];
    expect(updates).toEqual(
      ['checking', 'restoring'].flatMap((phase) =>
        percents.map((percent) => `${phase} ${percent}`),
      ),
    );
  });

  it('reports a failed share', async () => {
    phone.faults.beforeShare = () => expect.unreachable('Simulated share failure');
    await startBackup();
    expect(getOutcome()).toMatchObject({ type: 'failed', phase: 'backingUp' });
  });

  it('shares nothing if a transcript cannot be read', async () => {
    await seedChat('chat', ['Question']);
    phone.faults.beforeRead = () => expect.unreachable('Simulated read failure');
    await startBackup();
    expect(getOutcome()).toMatchObject({ type: 'failed', phase: 'backingUp' });
    expect(phone.shared).toEqual([]);
  });

  it('shares nothing after Cancel', async () => {
    await seedChat('chat', ['Question']);
    await Promise.all([startBackup(), cancelTransfer()]);
    expect(phone.shared).toEqual([]);
    expect(useTransfer.getState()).toEqual({});
  });

  it('reports a restore that runs out of disk space', async () => {
    await seedChat('chat', ['Question']);
    const backup = await backUpAndWipe();
    fillDisk(phone);

    await expect(restoreFile(phone, backup)).rejects.toMatchObject({ code: 'storage' });
    expect(getOutcome()).toMatchObject({ phase: 'restoring' });
  });
});
