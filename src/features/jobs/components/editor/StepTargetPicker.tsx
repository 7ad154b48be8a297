import { router } from 'expo-router';
import Bot from 'lucide-react-native/icons/bot';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createMatcher } from '@/services/text-search';
import { EmptyState, NoMatches, Row, SearchField, Sheet, SheetList } from '@/ui';

import { joinLabels } from '../../model/runs/run-text';
import type { StepTarget } from '../../model/step-targets';
import { SideEffectMark } from './SideEffectMark';

interface Props {
  open: boolean;
  onClose: () => void;
  targets: StepTarget[];
  onChoose: (target: StepTarget) => void;
}

export function StepTargetPicker(props: Props) {
  const { t } = useTranslation('jobs');
  return (
    <Sheet tall open={props.open} onClose={props.onClose} title={t('picker.title')}>
      <TargetList {...props} />
    </Sheet>
  );
}

function TargetList({ onClose, targets, onChoose }: Props) {
  const { t } = useTranslation('jobs');
  const [query, setQuery] = useState('');
  const matcher = createMatcher(query);
  const spansServers = new Set(targets.map(({ participant }) => participant.serverId)).size > 1;

  function openServers() {
    onClose();
    router.navigate('/settings/servers');
  }

  function handlePress(target: StepTarget) {
    onClose();
    onChoose(target);
  }

  return (
    <SheetList
      pinned={targets.length > 0 && <SearchField label={t('picker.search')} onSearch={setQuery} />}
      data={targets.filter(
        ({ name, sourceName, description }) =>
          !matcher || matcher.test(`${name}\n${sourceName}\n${description}`),
      )}
      keyExtractor={({ id }) => id}
      renderItem={({ item: target }) => (
        <Row
          icon={target.kind === 'agent' ? Bot : Wrench}
          title={target.name}
          detail={joinLabels([
            spansServers && target.kind === 'tool' && target.participant.serverName,
            target.sourceName,
            target.description,
          ])}
          lines={2}
          onPress={() => handlePress(target)}
        >
          <SideEffectMark target={target} />
        </Row>
      )}
      ListEmptyComponent={
        matcher ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={Wrench}
            title={t('picker.empty')}
            hint={t('picker.emptyHint')}
            actions={[{ label: t('picker.openServers'), onPress: openServers }]}
          />
        )
      }
    />
  );
}
