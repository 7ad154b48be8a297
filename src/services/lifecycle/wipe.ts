import { platform } from '../platform/current';
import { removeAllSecrets } from '../secrets';

/** Exists from the start of a wipe to its end, so that launch can finish an interrupted one. */
const WIPE_MARKER_KEY = 'wipe-in-progress';

/** Deletes every secret, file and key-value entry. The database must be closed. */
export async function wipeDevice(): Promise<void> {
  const { keyValue, files } = platform();
  // A full disk rejects the marker, and must not prevent the deletion.
  await keyValue.set(WIPE_MARKER_KEY, 'true').catch(() => undefined);
  try {
    await removeAllSecrets();
    await keyValue.removeMany((await keyValue.keys()).filter((key) => key !== WIPE_MARKER_KEY));
    for (const id of await files.list()) await files.remove(id);
  } finally {
    // Also after a reported failure, or the next launch would delete what the user has made since.
    await keyValue.removeMany([WIPE_MARKER_KEY]);
  }
}

export async function resumeInterruptedWipe(): Promise<void> {
  const [marker] = await platform().keyValue.getMany([WIPE_MARKER_KEY]);
  if (marker) await wipeDevice();
}
