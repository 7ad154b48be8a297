import { useQuery } from '@tanstack/react-query';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { chatTitle, useChat } from '@/features/chats';
import { modelsQuery } from '@/features/providers';
import { Icon, space, Tappable, Text } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useChatModel } from '../../hooks/use-chat-model';

/** Keeps the two-line header from taking the transcript's room at the largest text sizes. */
const MAX_FONT_SCALE = 1.5;

/** The header's title: the chat's name above its model, which opens the model picker. */
export function ModelButton() {
  const { t } = useTranslation('conversation');
  const { chatId, openSheet } = useChatContext();
  const chat = useChat(chatId);
  const { model, hasKey } = useChatModel(chatId);
  // Fetches the model's name and limits only if no list is cached, as after a restore.
  useQuery({ ...modelsQuery(model?.provider ?? ''), enabled: hasKey, staleTime: 'static' });
  const title = chat ? chatTitle(chat) : t('newChat');
  return (
    <Tappable
      aria-label={model ? t('model.label', { name: model.displayName }) : t('model.none')}
      accessibilityHint={title}
      onPress={() => openSheet('model')}
    >
      <Text strong numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.title}>
        {title}
      </Text>
      <View style={styles.model}>
        <Text
          variant="detail"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.modelName}
        >
          {model?.displayName ?? t('model.choose')}
        </Text>
        <Icon icon={ChevronDown} size={14} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  title: { lineHeight: 22 },
  model: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  modelName: { flexShrink: 1 },
});
