import type { Message } from '@consort/engine/transcript';
import { useTranslation } from 'react-i18next';

import { useChat } from '@/features/chats';
import { Divider } from '@/features/transcript';

import { useChatContext } from '../../hooks/use-chat-context';

const SOURCE_NAMES = { chatgpt: 'ChatGPT', claude: 'Claude' };

export function ImportDivider() {
  const { t } = useTranslation('conversation');
  const origin = useChat(useChatContext().chatId)?.importedFrom;
  if (!origin) return null;
  const label = t('origin.imported', { source: SOURCE_NAMES[origin.source] });
  return <Divider label={origin.modelLabel ? `${label} · ${origin.modelLabel}` : label} />;
}

export function ForkDivider({ message }: { message: Message }) {
  const { t } = useTranslation('conversation');
  const origin = useChat(message.ownerId)?.forkedFrom;
  if (origin?.messageId !== message.id) return null;
  return <Divider label={t('origin.forked', { title: origin.title })} />;
}
