import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import type { DraftError } from '../../model/draft-validation';

export function DraftErrorBanner({ error, modelName }: { error: DraftError; modelName: string }) {
  const { t } = useTranslation('conversation');
  const { openSheet } = useChatContext();
  if (error.type === 'notesTooLong') {
    return <Banner tone="warning" title={t('banner.notesTooLong')} detail={error.message} />;
  }
  return (
    <Banner
      tone="warning"
      title={t('banner.unsupportedFiles', { model: modelName, names: error.fileNames.join(', ') })}
      detail={t('banner.unsupportedFilesHint')}
      actions={[{ label: t('remedy.changeModel'), onPress: () => openSheet('model') }]}
    />
  );
}
