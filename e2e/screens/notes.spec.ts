import { openNewChat, startChat } from '../support/chat';
import { addFolder, chooseRowAction, importNoteFiles } from '../support/notes';
import { expect, test } from '../support/test';

const LONG_NAME = 'Everything that the allotment committee decided at its spring meeting';
const STYLE_NOTE =
  '## Voice\n\nWrite **short** sentences.\n\n- [x] No jargon\n- [ ] One idea a paragraph\n\n> Cut what the reader would skip.';

test('notes screens', async ({ page, look }) => {
  await page.goto('/notes');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await look('notes-empty');

  await importNoteFiles(page, {
    'Writing style.md': STYLE_NOTE,
    'Seed order.md': 'Runner beans, chard and two kinds of squash. Order before March.',
    [`${LONG_NAME}.md`]: 'The water is turned on in April. '.repeat(20),
    'Scan.pdf': '%PDF-1.7',
  });
  await expect(page.getByText('1 file was not imported')).toBeVisible();
  await look('notes-import-error');
  await page.reload();

  await addFolder(page, 'Home');
  await addFolder(page, 'Garden', 'Home');
  await chooseRowAction(page, 'Seed order', 'Move to folder');
  await expect(page.getByRole('radio', { name: 'Garden' })).toBeVisible();
  await look('notes-folder-picker');
  await page.reload();
  await chooseRowAction(page, 'Seed order', 'Move to folder');
  await page.getByRole('radio', { name: 'Garden' }).click();
  await look('notes-list');

  await page.getByLabel('Search notes').fill('squash');
  await expect(page.getByText('Writing style')).toBeHidden();
  await look('notes-search');
  await page.getByLabel('Search notes').clear();

  await page.getByText('Writing style').click();
  await expect(page.getByLabel('Note text')).toBeVisible();
  await look('notes-editor');
  await page.getByRole('radio', { name: 'Preview' }).click();
  await look('notes-preview');
});

test('the note picker', async ({ page, look }) => {
  await startChat(page);
  await page.getByRole('button', { name: 'Attach a note' }).click();
  await expect(page.getByText('No notes yet')).toBeVisible();
  await look('notes-picker-empty');

  await page.goto('/notes');
  await importNoteFiles(page, {
    'Writing style.md': STYLE_NOTE,
    'Seed order.md': 'Runner beans and chard.',
    [`${LONG_NAME}.md`]: 'Water. '.repeat(8000),
  });
  await addFolder(page, 'Garden');
  await chooseRowAction(page, 'Seed order', 'Move to folder');
  await page.getByRole('radio', { name: 'Garden' }).click();
  await openNewChat(page);
  await page.getByRole('button', { name: 'Attach a note' }).click();
  await page.getByRole('checkbox', { name: 'Writing style' }).click();
  await look('notes-picker');
  await page.getByRole('checkbox', { name: LONG_NAME }).click();
  await expect(page.getByText('Too much text to attach')).toBeVisible();
  await look('notes-picker-over-limit');
});
