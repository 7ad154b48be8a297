import { TARGET_LIMIT } from '@consort/engine/conductor';
import type { ModelInfo } from '@consort/engine/providers';
import { useTranslation } from 'react-i18next';

import { askForToken, checkServer, targetsFor, useServers } from '@/features/servers';
import { Banner } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useEnabledParticipants } from '../../hooks/use-enabled-participants';
import { useChatSettings } from '../../model/chat-settings';

/** Warns when `model` will not be able to use the chat's agents and tools. */
export function ParticipantsBanner({ model }: { model: ModelInfo }) {
  const { t } = useTranslation('conversation');
  const { chatId, openSheet } = useChatContext();
  const participants = useEnabledParticipants(chatId);
  const targetCount = targetsFor(useChatSettings(chatId).participants).length;
  const failedServer = useServers().find(
    ({ id, status }) =>
      (status === 'unreachable' || status === 'unauthorized') &&
      participants.some(({ serverId }) => serverId === id),
  );

  if (targetCount > 0 && !model.supportsTools) {
    return (
      <Banner
        tone="warning"
        title={t('banner.noTools', { model: model.displayName })}
        actions={[{ label: t('remedy.changeModel'), onPress: () => openSheet('model') }]}
      />
    );
  }
  if (targetCount > TARGET_LIMIT) {
    return (
      <Banner
        tone="warning"
        title={t('banner.tooManyTargets', { total: targetCount, limit: TARGET_LIMIT })}
        actions={[{ label: t('remedy.switchOff'), onPress: () => openSheet('participants') }]}
      />
    );
  }
  if (!failedServer) return null;

  const { id, name, status } = failedServer;
  const isUnauthorized = status === 'unauthorized';
  return (
    <Banner
      tone="warning"
      title={t(isUnauthorized ? 'banner.serverUnauthorized' : 'banner.serverUnreachable', { name })}
      detail={t('banner.serverHint')}
      actions={[
        isUnauthorized
          ? { label: t('remedy.enterToken'), onPress: () => askForToken(id) }
          : { label: t('remedy.checkAgain'), onPress: () => checkServer(id) },
      ]}
    />
  );
}
