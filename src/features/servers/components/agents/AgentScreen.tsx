import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, Page, Row, Screen } from '@/ui';

import { useLeaveAfter } from '../../hooks/use-leave-after';
import { canUpdate, changeAgent, updateAgent } from '../../model/administration';
import { serverPageHref } from '../../model/hrefs';
import { scopedId } from '../../model/ids';
import { agents, type Server, type StoredAgent } from '../../model/records';
import { askToUninstall } from '../../model/removals';
import { promptForToken } from '../../model/token-dialog';
import { formatUpdateLabel } from '../../model/labels';
import { ApprovalRow } from '../ApprovalRow';
import { ServerStatusBanner } from '../server/ServerStatusBanner';
import { MissingItemScreen, ServerRoute, type ServerRouteProps } from '../ServerRoute';
import { AgentRow } from './AgentRow';
import { Skills } from './Skills';

export const AgentScreen = () => <ServerRoute screen={AgentRoute} />;

function AgentRoute({ server, item }: ServerRouteProps) {
  const agent = agents.useOne(scopedId(server.id, item));
  return agent ? <AgentDetails server={server} agent={agent} /> : <MissingItemScreen />;
}

function AgentDetails({ server, agent }: { server: Server; agent: StoredAgent }) {
  const { t } = useTranslation('servers');
  const uninstallAgent = useLeaveAfter(() => askToUninstall(agent));
  const openEditor = () =>
    router.navigate(serverPageHref(server.id, 'custom-agent', agent.idOnServer));
  const replaceToken = () =>
    promptForToken({ title: t('remote.replaceToken'), message: t('relay.tokenHint') }, (token) =>
      changeAgent(agent, { token }),
    );

  return (
    <Screen title={t('agent.title')}>
      <Page>
        <ServerStatusBanner server={server} />
        <Card>
          <AgentRow agent={agent} />
        </Card>
        {canUpdate(agent) && (
          <Button
            variant="primary"
            label={formatUpdateLabel(agent)}
            onPress={() => updateAgent(agent)}
          />
        )}
        <Card>
          <Row title={t('runsOn')} detail={agent.remoteHost ?? server.name} />
          <ApprovalRow
            title={t('agent.inChats')}
            targetId={agent.id}
            needsApproval={agent.needsApproval}
          />
          {agent.kind === 'a2a' && (
            <Row title={t('remote.replaceToken')} chevron onPress={replaceToken} />
          )}
          {agent.kind === 'custom' && !agent.bundleId && (
            <Row title={t('custom.edit')} chevron onPress={openEditor} />
          )}
        </Card>
        <Skills skills={agent.skills} />
        <Button variant="danger" label={t('agent.uninstall')} onPress={uninstallAgent} />
      </Page>
    </Screen>
  );
}
