import type { Page } from '@playwright/test';

import { attachFiles, createPhotoFile, createTextFile, PDF_FILE } from './support/attachments';
import {
  chooseModel,
  getMessageInput,
  getSendButton,
  getThread,
  sendAndWait,
  startChat,
} from './support/chat';
import { getButton } from './support/controls';
import { expect, test } from './support/test';

function readImageSize(page: Page, bytes: Buffer) {
  return page.evaluate(
    async (values) => {
      const { width, height } = await createImageBitmap(new Blob([new Uint8Array(values)]));
      return { width, height };
    },
    [...bytes],
  );
}

test.beforeEach(({ page }) => startChat(page, 'openrouter'));

test('a library photo is scaled down before it is sent', async ({ page, provider }) => {
  await attachFiles(page, 'Photo library', [await createPhotoFile(page, 3136, 800)]);

  await sendAndWait(page, 'What is this?');

  const sentBytes = Buffer.from(provider.requests[0]!.files[0]!.base64, 'base64');
  expect(await readImageSize(page, sentBytes)).toEqual({ width: 1568, height: 400 });
});

for (const source of ['Photo library', 'Take a photo', 'PDF or text file'] as const) {
  test(`a small photo from "${source}" is sent without its EXIF data`, async ({
    page,
    provider,
  }) => {
    const photo = await createPhotoFile(page);
    expect(photo.buffer.includes('Exif')).toBe(true);
    await attachFiles(page, source, [photo]);

    await sendAndWait(page, 'Where is this?');

    const sentFile = provider.requests[0]!.files[0]!;
    expect(sentFile.mediaType).toBe('image/jpeg');
    expect(Buffer.from(sentFile.base64, 'base64').includes('Exif')).toBe(false);
  });
}

test('a PDF and a text file survive a restart in the draft and reach the provider', async ({
  page,
  provider,
}) => {
  provider.script('Read both.');
  await attachFiles(page, 'PDF or text file', [
    PDF_FILE,
    createTextFile('Rent.txt', 'Rent is 900.'),
  ]);
  await page.reload();

  await sendAndWait(page, 'Compare these.');

  const [request] = provider.requests;
  expect(request?.files).toEqual([
    { mediaType: 'application/pdf', base64: PDF_FILE.buffer.toString('base64') },
  ]);
  expect(request?.messages[0]?.text).toContain('Rent is 900.');
  await expect(getThread(page)).toHaveText(/Lease\.pdf.*Rent\.txt/);
});

test('bad files are refused by name, and the draft stays', async ({ page }) => {
  await getMessageInput(page).fill('Look at these.');

  await attachFiles(page, 'PDF or text file', [
    createTextFile('Huge.txt', 'x'.repeat(2 * 1024 * 1024 + 1)),
    { name: 'Broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') },
    { name: 'Archive.zip', mimeType: 'application/zip', buffer: Buffer.from('PK\x03\x04\0\0') },
    PDF_FILE,
  ]);

  const banner = page.getByRole('alert');
  await expect(banner).toContainText('Huge.txt is over the limit of 2 MB');
  await expect(banner).toContainText('Broken.jpg is damaged or incomplete.');
  await expect(banner).toContainText('Archive.zip is not a photo, a PDF or a text file.');
  await expect(getButton(page, 'Remove Lease.pdf')).toBeVisible();
  await expect(getMessageInput(page)).toHaveValue('Look at these.');
});

test('a model that cannot read a photo says so before sending', async ({ page }) => {
  await getMessageInput(page).fill('What is this?');
  await attachFiles(page, 'Photo library', [await createPhotoFile(page)]);

  await chooseModel(page, 'Text Only');

  await expect(page.getByRole('alert')).toContainText("Text Only can't read Hill.jpg");
  await expect(getSendButton(page)).toBeDisabled();
  await getButton(page, 'Remove Hill.jpg').click();
  await expect(getSendButton(page)).toBeEnabled();
});
