import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createMatcher } from '@/services/text-search';
import { EmptyState, NoMatches, Row, SearchField, Sheet, SheetList, SwitchRow } from '@/ui';

import { onServer, toolServers } from '../../model/records';

interface Props {
  serverId: string;
  /** Each is `<toolServerId>/<toolName>`. */
  value: string[];
  onChange: (tools: string[]) => void;
}

export function AgentToolsRow(props: Props) {
  const { t } = useTranslation('servers');
  const [open, setOpen] = useState(false);
  const selectionSummary = t('tools.count', { count: props.value.length });
  return (
    <>
      <Row
        title={t('tools.heading')}
        value={selectionSummary}
        chevron
        onPress={() => setOpen(true)}
      />
      <Sheet
        tall
        open={open}
        onClose={() => setOpen(false)}
        title={t('custom.chooseTools')}
        subtitle={selectionSummary}
      >
        <ToolChoices {...props} />
      </Sheet>
    </>
  );
}

function ToolChoices({ serverId, value, onChange }: Props) {
  const { t } = useTranslation('servers');
  const [search, setSearch] = useState('');
  const availableTools = onServer(toolServers.useAll(), serverId).flatMap(
    ({ idOnServer, name: source, tools }) =>
      tools.map(({ name, description }) => ({
        id: `${idOnServer}/${name}`,
        title: name,
        detail: description ? `${source} · ${description}` : source,
      })),
  );
  const missingTools = value
    .filter((id) => !availableTools.some((tool) => tool.id === id))
    .map((id) => ({ id, title: id, detail: t('custom.toolGone') }));
  const matcher = createMatcher(search);

  return (
    <SheetList
      pinned={
        availableTools.length > 0 && (
          <SearchField label={t('custom.searchTools')} onSearch={setSearch} />
        )
      }
      data={[...missingTools, ...availableTools].filter(
        ({ title, detail }) => matcher?.test(`${title} ${detail}`) ?? true,
      )}
      renderItem={({ item: { id, ...labels } }) => (
        <SwitchRow
          {...labels}
          lines={2}
          checked={value.includes(id)}
          onChange={(checked) =>
            onChange(checked ? [...value, id] : value.filter((otherId) => otherId !== id))
          }
        />
      )}
      ListEmptyComponent={
        matcher ? (
          <NoMatches />
        ) : (
          <EmptyState icon={Wrench} title={t('tools.empty')} hint={t('tools.emptyHint')} />
        )
      }
    />
  );
}
