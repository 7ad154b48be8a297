import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Input, space } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { updateDraftContent, useDraft } from '../../model/draft-store';
import { completeMention, findMentionQuery } from '../../model/mentions';
import { MentionList } from './MentionList';

export function MessageInput({ readOnly }: { readOnly: boolean }) {
  const { t } = useTranslation('conversation');
  const { chatId, inputRef } = useChatContext();
  const text = useDraft(chatId, ({ content }) => content.text);
  const [cursorIndex, setCursorIndex] = useState(0);
  const mention = findMentionQuery(text, cursorIndex);
  const setText = (nextText: string) => updateDraftContent(chatId, { text: nextText });

  return (
    <>
      {mention && (
        <MentionList
          query={mention.query}
          onSelect={(name) => {
            setText(completeMention(text, mention, name));
            inputRef.current?.focus();
          }}
        />
      )}
      <Input
        ref={inputRef}
        multiline
        label={t('composer.input')}
        placeholder={t(readOnly ? 'composer.needsKey' : 'composer.placeholder')}
        readOnly={readOnly}
        value={text}
        onChangeText={setText}
        onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flexShrink: 1,
    maxHeight: 160,
    paddingHorizontal: space.lg,
    paddingTop: 14,
    paddingBottom: space.xs,
  },
});
