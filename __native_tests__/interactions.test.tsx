import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { FlatList } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { askToConfirm } from '@/ui';

import { seedRecords } from './seed-records';

const WAIT_OPTIONS = { timeout: 20_000 };

const openUrl = (initialUrl: string) => renderRouter('./src/app', { initialUrl });
const findText = (text: string) => screen.findByText(text, {}, WAIT_OPTIONS);
const showDialog = (title: string) => act(() => void askToConfirm({ title, confirmLabel: 'OK' }));

beforeAll(seedRecords);

test("a note's input holds the typed text as a prop, which iOS reapplies on a theme change", async () => {
  openUrl('/notes/note');
  const titleInput = await screen.findByDisplayValue('Seed order', {}, WAIT_OPTIONS);
  fireEvent.changeText(titleInput, 'Bulb order');
  expect(titleInput).toHaveProp('value', 'Bulb order');
});

test('pressing the selected tab scrolls its list to the top', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  openUrl('/chats');
  await findText('Plan my day');
  fireEvent.press(screen.getByRole('tab', { name: 'Chats' }));
  await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true }));
});

test('the return key of an address field focuses the next field', async () => {
  openUrl('/settings/servers/new');
  fireEvent(await screen.findByLabelText('Address', {}, WAIT_OPTIONS), 'submitEditing');
  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

describe('a dialog', () => {
  beforeEach(async () => {
    openUrl('/chats');
    await findText('Plan my day');
  });

  test('hides the screen from screen readers', () => {
    showDialog('First question');
    const chatTitle = screen.queryByText('Plan my day');
    fireEvent.press(screen.getByText('Cancel'));
    expect(chatTitle).toBeNull();
  });

  test("closes on VoiceOver's escape gesture", () => {
    showDialog('First question');
    fireEvent(screen.getByText('First question'), 'accessibilityEscape');
    expect(screen.queryByText('First question')).toBeNull();
  });
});
