import { expect, type Page } from '@playwright/test';

import { getComposer } from './chat';
import { getButton } from './controls';

export const PDF_FILE = {
  name: 'Lease.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(
    '%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n',
  ),
};

export const createTextFile = (name: string, content: string | Buffer) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(content),
});

/** A JPEG APP1 segment whose EXIF data has a GPS directory with one tag, GPSLatitudeRef = "N". */
const GPS_EXIF_SEGMENT = Buffer.from(
  [
    'ffe10034457869660000',
    '4d4d002a00000008',
    '000188250004000000010000001a00000000',
    '000100010002000000024e00000000000000',
  ].join(''),
  'hex',
);

/** Draws a landscape in the page, and encodes it as a JPEG that carries a location. */
export async function createPhotoFile(page: Page, width = 400, height = 300) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d')!;
      context.fillStyle = 'skyblue';
      context.fillRect(0, 0, size.width, size.height);
      context.fillStyle = 'seagreen';
      context.arc(size.width / 3, size.height * 1.3, size.height * 0.8, 0, 2 * Math.PI);
      context.fill();
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  const jpeg = Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), GPS_EXIF_SEGMENT, jpeg.subarray(2)]);
  return { name: 'Hill.jpg', mimeType: 'image/jpeg', buffer };
}

export async function attachFiles(
  page: Page,
  source: 'Photo library' | 'Take a photo' | 'PDF or text file',
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const attachButton = getButton(getComposer(page), 'Attach a photo or file');
  await attachButton.click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page.getByRole('dialog'), source).click();
  await (await fileChooser).setFiles(files);
  const lastName = files.at(-1)!.name;
  const rejection = page.getByRole('alert').filter({ hasText: lastName });
  await expect(getButton(page, `Remove ${lastName}`).or(rejection).first()).toBeVisible();
  await expect(attachButton).toBeVisible();
}
