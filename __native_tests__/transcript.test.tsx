import { createMessage } from '@consort/engine/transcript';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, StyleSheet } from 'react-native';
import { ClipPath, SvgXml } from 'react-native-svg';

import { Markdown } from '@/features/transcript';
import { useAnnouncements } from '@/features/transcript/hooks/use-announcements';
import { typeset } from '@/features/transcript/model/markdown/typeset';

test('a finished reply is announced to the screen reader', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const reply = createMessage({
    id: 'reply',
    ownerId: 'chat',
    role: 'assistant',
    status: 'streaming',
    content: 'Sunny.',
    createdAt: 1,
  });
  const { rerender } = renderHook(useAnnouncements, { initialProps: reply });
  rerender({ ...reply, status: 'done' });
  expect(announce.mock.calls).toEqual([['Reply finished. Sunny.']]);
});

test.each(['Sample', '# Sample', '- Sample', '| Sample |\n|---|', '```\nSample\n```'])(
  '%j renders as selectable native text',
  (source) => {
    render(<Markdown text={source} />);
    expect(screen.getByText('Sample')).toHaveProp('selectable', true);
  },
);

test("the native SVG parser keeps a stretched arrow's clip path", () => {
  render(<SvgXml xml={typeset('\\overrightarrow{ABCD}', true)?.svg ?? null} />);
  expect(screen.UNSAFE_getAllByType(ClipPath)).toHaveLength(1);
});

test('table columns widen with the system font scale', () => {
  render(<Markdown text={'| Sample |\n|---|'} />);
  function getColumnWidth(fontScale: number) {
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
    return StyleSheet.flatten(screen.getByText('Sample').props.style).width;
  }
  expect(getColumnWidth(2)).toBe(2 * getColumnWidth(1));
});
