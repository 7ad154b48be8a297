import { TOOL_TIME_LIMIT_MS } from '@consort/engine/conductor';
import { useTranslation } from 'react-i18next';

import { Button, Card, ChoiceRow, FieldNote, Page, Screen, Section, SwitchRow } from '@/ui';

import { useLeaveAfter } from '../../hooks/use-leave-after';
import { scopedId } from '../../model/ids';
import { toolsOf } from '../../model/participants';
import { toolServers, type Server, type StoredToolServer } from '../../model/records';
import { askToRemoveToolServer } from '../../model/removals';
import { ApprovalRow } from '../ApprovalRow';
import { ServerStatusBanner } from '../server/ServerStatusBanner';
import { MissingItemScreen, ServerRoute, type ServerRouteProps } from '../ServerRoute';
import { ToolServerRow } from './ToolServerRow';

const MINUTE_MS = 60_000;
const TIMEOUT_OPTIONS_MINUTES = [1, 2, 5, 15, 30];

export const ToolServerScreen = () => <ServerRoute screen={ToolServerRoute} />;

function ToolServerRoute({ server, item }: ServerRouteProps) {
  const toolServer = toolServers.useOne(scopedId(server.id, item));
  return toolServer ? (
    <ToolServerDetails server={server} toolServer={toolServer} />
  ) : (
    <MissingItemScreen />
  );
}

function ToolServerDetails({
  server,
  toolServer,
}: {
  server: Server;
  toolServer: StoredToolServer;
}) {
  const { t } = useTranslation('servers');
  const { id, origin, enabled, timeLimitMs } = toolServer;
  const handleRemove = useLeaveAfter(() => askToRemoveToolServer(toolServer));
  const tools = toolsOf(toolServer);

  return (
    <Screen title={t('tools.title')}>
      <Page>
        <ServerStatusBanner server={server} />
        <Card>
          <ToolServerRow toolServer={toolServer} />
        </Card>
        <Section title={t('tools.onThisDevice')}>
          <SwitchRow
            title={t('tools.enabled')}
            checked={enabled}
            onChange={(checked) => toolServers.update(id, { enabled: checked })}
          />
          <ChoiceRow
            title={t('tools.timeLimit')}
            options={TIMEOUT_OPTIONS_MINUTES.map((count) => ({
              value: count * MINUTE_MS,
              label: t('tools.minutes', { count }),
            }))}
            value={timeLimitMs ?? TOOL_TIME_LIMIT_MS}
            onChange={(timeoutMs) => toolServers.update(id, { timeLimitMs: timeoutMs })}
          />
        </Section>
        {tools.length > 0 && (
          <Section title={t('tools.heading')} hint={t('approval.hint')}>
            {tools.map(({ name, title, description, targetId, needsApproval }) => (
              <ApprovalRow
                key={name}
                title={title || name}
                detail={description}
                targetId={targetId}
                needsApproval={needsApproval}
              />
            ))}
          </Section>
        )}
        {origin === 'api' ? (
          <Button variant="danger" label={t('tools.remove')} onPress={handleRemove} />
        ) : (
          <FieldNote hint={t(`tools.removeHint.${origin}`)} />
        )}
      </Page>
    </Screen>
  );
}
