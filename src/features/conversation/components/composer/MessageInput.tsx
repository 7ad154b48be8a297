import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Input, space } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { updateDraftContent, useDraft } from '../../model/draft-store';

export function MessageInput({ readOnly }: { readOnly: boolean }) {
  const { t } = useTranslation('conversation');
  const { chatId } = useChatContext();
  const text = useDraft(chatId, ({ content }) => content.text);
  return (
    <Input
      multiline
      label={t('composer.input')}
      placeholder={t('composer.placeholder')}
      readOnly={readOnly}
      value={text}
      onChangeText={(nextText) => updateDraftContent(chatId, { text: nextText })}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 160, paddingHorizontal: space.lg, paddingTop: 14, paddingBottom: space.xs },
});
