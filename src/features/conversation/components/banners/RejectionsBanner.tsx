import { useTranslation } from 'react-i18next';

import { formatBytes } from '@/i18n';
import { Banner } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { clearRejections } from '../../model/attachments/attach-files';
import { MAX_ATTACHMENT_COUNT, type Rejection } from '../../model/attachments/attachment-rules';

export function RejectionsBanner({ rejections }: { rejections: Rejection[] }) {
  const { t } = useTranslation('conversation');
  const { chatId } = useChatContext();
  const lines = rejections.map((rejection) =>
    t(`attach.rejection.${rejection.reason}`, {
      name: rejection.name,
      limit: 'limitBytes' in rejection ? formatBytes(rejection.limitBytes) : MAX_ATTACHMENT_COUNT,
    }),
  );
  return (
    <Banner
      title={t('attach.rejected', { count: rejections.length })}
      detail={lines.join('\n')}
      onDismiss={() => clearRejections(chatId)}
    />
  );
}
